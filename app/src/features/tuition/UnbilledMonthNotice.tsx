import { getMonth } from '@attendance/contract';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';
import { useApiPagedQuery } from '../../api/useApiQuery';
import { useFormatters } from '../../i18n/useFormatters';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useSchoolTime } from '../../session/useSchoolTime';
import { Notice } from '../../ui/Notice';
import { useTuitionMessages } from './messages';

export function UnbilledMonthNotice(): ReactElement | null {
  const t = useTuitionMessages();
  const { formatAmount, formatDate } = useFormatters();
  const { openScreen } = useScreenNavigation();
  const month = getMonth(useSchoolTime().date);
  const { data: preview } = useApiPagedQuery('previewMonthlyBilling', { month, groupId: null });
  if (!preview || preview.chargeCount === 0) {
    return null;
  }
  return (
    <Notice
      icon={CalendarSync}
      title={t('unbilledMonth', {
        month: formatDate(month, 'month'),
        amount: formatAmount(preview.totalAmount),
      })}
      action={{ label: t('billMonth'), onPress: () => openScreen('MonthlyBilling') }}
    />
  );
}
