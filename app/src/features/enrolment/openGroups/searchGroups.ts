import type { OpenGroup } from '@attendance/contract';
import { matchesSearch } from '../../../ui/controls/matchesSearch';
import { formatWeeklyRooms } from '../../groups/useWeeklyTimesText';

export const MAX_GROUPS_WITHOUT_SEARCH = 10;

export function searchGroups(groups: readonly OpenGroup[], search: string): OpenGroup[] {
  return groups.filter(({ name, category, weeklyTimes }) =>
    matchesSearch(search, name, category, formatWeeklyRooms(weeklyTimes)),
  );
}
