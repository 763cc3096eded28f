import { normalizeSearchText, type OpenGroup } from '@attendance/contract';
import { formatWeeklyRooms } from '../../groups/useWeeklyTimesText';

export const MAX_GROUPS_WITHOUT_SEARCH = 10;

export function searchGroups(groups: readonly OpenGroup[], search: string): OpenGroup[] {
  const words = normalizeSearchText(search).split(' ');
  return groups.filter(({ name, category, weeklyTimes }) => {
    const text = normalizeSearchText([name, category, formatWeeklyRooms(weeklyTimes)].join(' '));
    return words.every((word) => text.includes(word));
  });
}
