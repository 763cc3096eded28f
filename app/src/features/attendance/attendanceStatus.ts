import type { AttendanceStatus } from '@attendance/contract';
import Check from 'lucide-react-native/icons/check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import { defineMessages } from '../../i18n/defineMessages';
import type { IconSource } from '../../ui/Icon';
import type { Tone } from '../../ui/theme/colors';

export const STATUS_APPEARANCES: Record<AttendanceStatus, { icon: IconSource; tone: Tone }> = {
  present: { icon: Check, tone: 'positive' },
  absent: { icon: X, tone: 'negative' },
  excused: { icon: MessageSquareText, tone: 'warning' },
  makeup: { icon: Repeat, tone: 'accent' },
};

export const useStatusMessages = defineMessages('attendanceStatus', {
  present: { en: 'Present', pl: 'Obecność' },
  absent: { en: 'Absent', pl: 'Nieobecność' },
  excused: { en: 'Excused', pl: 'Usprawiedliwiono' },
  makeup: { en: 'Make-up', pl: 'Odrabianie' },
  unmarked: { en: 'Not marked', pl: 'Nie sprawdzono' },
  reported: { en: 'Absence reported', pl: 'Zgłoszona nieobecność' },
});
