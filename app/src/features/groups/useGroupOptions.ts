import { useApiQuery } from '../../api/useApiQuery';
import { joinDetails } from '../../i18n/useFormatters';
import type { Option } from '../../ui/controls/option';
import { useOccupancyText } from './useOccupancyText';
import { useWeeklyTimesText } from './useWeeklyTimesText';

/** The active groups, for a SelectField or a FilterSelect. Admins only. */
export function useGroupOptions(): Option<string>[] {
  const getWeeklyTimesText = useWeeklyTimesText();
  const getOccupancyText = useOccupancyText();
  const { data: groups = [] } = useApiQuery('listGroups', {});
  return groups.map((group) => ({
    value: group.id,
    label: group.name,
    description: joinDetails(getWeeklyTimesText(group.weeklyTimes), getOccupancyText(group)),
  }));
}
