import type { GroupSummary } from '@attendance/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails, joinLines, useFormatters } from '../../i18n/useFormatters';
import { useSchoolTime } from '../../session/useSchoolTime';
import { Badge } from '../../ui/Badge';
import { Stack } from '../../ui/layout/Stack';
import { ListRow } from '../../ui/list/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/theme/useLayout';
import { GroupStripe } from './GroupStripe';
import { useGroupsMessages } from './messages';
import { useOccupancyText } from './useOccupancyText';
import { useWeeklyTimesText } from './useWeeklyTimesText';

function OccupancyMeter({ group }: { group: GroupSummary }): ReactElement {
  const t = useGroupsMessages();
  const getOccupancyText = useOccupancyText();
  const { isWide, isTextLarge } = useLayout();
  return (
    <Stack gap="xs" style={isWide || isTextLarge ? styles.wideMeter : styles.meter}>
      <Text variant="caption" isStrong align="right" color={group.waitingCount > 0 ? 'warning' : 'text'}>
        {getOccupancyText(group)}
      </Text>
      <ProgressBar
        label={t('placesTaken')}
        value={group.enrolledCount}
        max={group.capacity}
        tone={group.enrolledCount >= group.capacity ? 'positive' : 'accent'}
      />
    </Stack>
  );
}

export function GroupRow({ group, onPress }: { group: GroupSummary; onPress: () => void }): ReactElement {
  const t = useGroupsMessages();
  const { formatDate } = useFormatters();
  const getWeeklyTimesText = useWeeklyTimesText();
  const today = useSchoolTime().date;
  const hasEnded = group.lastDate !== null && group.lastDate < today;
  const startText = t('startsOn', { date: formatDate(group.firstDate) });
  const subtitle = joinLines(
    hasEnded ? startText : getWeeklyTimesText(group.weeklyTimes) || t('noWeeklyTimes'),
    joinDetails(group.teacherName ?? t('noTeacher'), group.firstDate > today && startText),
  );
  return (
    <ListRow
      leading={<GroupStripe groupId={group.id} />}
      title={group.name}
      subtitle={subtitle}
      trailing={hasEnded ? <Badge label={t('ended')} /> : group.isActive && <OccupancyMeter group={group} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ meter: { minWidth: 52, maxWidth: 76 }, wideMeter: { width: 152 } });
