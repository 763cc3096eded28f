import type { GroupSummary } from '@attendance/contract';
import { useGroupsMessages } from './messages';

export type Occupancy = Pick<GroupSummary, 'enrolledCount' | 'capacity' | 'waitingCount'>;

/** Returns a function that formats a group's counts as "11 of 12, 3 waiting". */
export function useOccupancyText(): (occupancy: Occupancy) => string {
  const t = useGroupsMessages();
  return ({ enrolledCount, capacity, waitingCount }) =>
    t(waitingCount > 0 ? 'occupancyWithWaiting' : 'occupancy', { enrolledCount, capacity, waitingCount });
}
