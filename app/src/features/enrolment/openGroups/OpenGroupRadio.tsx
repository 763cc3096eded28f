import type { OpenGroup } from '@attendance/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { joinLines, useFormatters } from '../../../i18n/useFormatters';
import { Badge } from '../../../ui/Badge';
import { CheckRow } from '../../../ui/controls/CheckRow';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/tokens';
import { useWeeklyTimesText } from '../../groups/useWeeklyTimesText';
import { useOpenGroupsMessages } from './messages';
import { useMonthlyPriceText } from './useMonthlyPriceText';

interface OpenGroupRadioProps {
  group: OpenGroup;
  isChecked: boolean;
  onSelect: (groupId: string) => void;
}

export function OpenGroupRadio({ group, isChecked, onSelect }: OpenGroupRadioProps): ReactElement {
  const t = useOpenGroupsMessages();
  const { formatDate } = useFormatters();
  const getWeeklyTimesText = useWeeklyTimesText();
  const getPriceText = useMonthlyPriceText();
  const details = joinLines(
    group.upcomingFirstDate && t('startsOn', { date: formatDate(group.upcomingFirstDate) }),
    getWeeklyTimesText(group.weeklyTimes),
    ...new Set(group.weeklyTimes.map(({ locationName, address }) => `${locationName}, ${address}`)),
  );
  // An import creates groups with neither a price nor classes. They must not be advertised as free.
  const isPriceKnown = group.monthlyPrice > 0 || group.weeklyTimes.length > 0;
  return (
    <CheckRow
      role="radio"
      label={group.name}
      description={details}
      isChecked={isChecked}
      onChange={() => onSelect(group.id)}
    >
      {isPriceKnown && (
        <Text variant="secondary" isStrong style={{ marginRight: spacing.xs }}>
          {getPriceText(group.monthlyPrice)}
        </Text>
      )}
      {group.availableCount > 0 ? (
        <Badge
          tone="positive"
          icon={CircleCheck}
          label={t('availablePlaces', { count: group.availableCount })}
        />
      ) : (
        <Badge tone="warning" icon={Hourglass} label={t('waitingList')} />
      )}
    </CheckRow>
  );
}
