import type { Makeup } from '@attendance/contract';
import { useFormatters } from '../../i18n/useFormatters';
import { useMakeupsMessages } from './messages';

export function useMissedClassText(): (makeup: Makeup) => string {
  const t = useMakeupsMessages();
  const { formatDate } = useFormatters();
  return ({ missedClass }) =>
    t('missedClass', { group: missedClass.groupName, date: formatDate(missedClass.date, 'short') });
}
