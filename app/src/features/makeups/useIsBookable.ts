import type { Makeup } from '@attendance/contract';
import { useSchoolTime } from '../../session/useSchoolTime';

/** True while a make-up can be booked, or its booking changed. */
export function useIsBookable({ status, changeDeadline }: Makeup): boolean {
  const now = useSchoolTime();
  if (status === 'booked' && changeDeadline) {
    return Date.parse(now.instant) <= Date.parse(changeDeadline.instant);
  }
  return status === 'available';
}
