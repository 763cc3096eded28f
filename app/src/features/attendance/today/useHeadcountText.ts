import type { TeacherClass } from '@attendance/contract';
import { useTodayMessages } from './messages';

/** For example "10 expected, 1 away, 1 guest". The expected count includes the guests. */
export function useHeadcountText({ enrolledCount, awayCount, guestCount }: TeacherClass): string {
  const t = useTodayMessages();
  return [
    t('expectedCount', { count: enrolledCount + guestCount - awayCount }),
    awayCount > 0 && t('awayCount', { count: awayCount }),
    guestCount > 0 && t('guestCount', { count: guestCount }),
  ]
    .filter(Boolean)
    .join(', ');
}
