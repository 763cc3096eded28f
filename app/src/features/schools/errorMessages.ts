import type { schoolsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const schoolsErrorMessages: Record<keyof typeof schoolsErrors, Message> = {
  time_zone_locked: {
    en: 'The time zone cannot change once classes are planned',
    pl: 'Po zaplanowaniu zajęć nie można zmienić strefy czasowej',
  },
};
