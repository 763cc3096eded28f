import type { ClassSummary } from '@attendance/contract';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { capitalizeText, joinDetails, joinLines, useFormatters } from '../../i18n/useFormatters';
import { Row, Stack } from '../../ui/layout/Stack';
import { ListRow } from '../../ui/list/ListRow';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/theme/useLayout';
import type { PressHandler } from '../../ui/useAsyncAction';
import { GroupStripe } from '../groups/GroupStripe';
import { ClassStatusBadges, hasStatusBadges } from './ClassStatusBadges';
import { formatTimeRange } from './times';

interface ClassRowProps {
  item: ClassSummary;
  childName?: string;
  /** For a list that has no date headings. */
  showsDate?: boolean;
  /** An extra line under the location. */
  details?: string | null;
  /** Buttons on the right, outside the tappable area. */
  actions?: ReactNode;
  /** Badges, shown after those of the class's status. */
  children?: ReactNode;
  onPress?: PressHandler;
}

function ClassTime({ item }: { item: ClassSummary }): ReactElement {
  const isCancelled = item.status === 'cancelled';
  return (
    <Row gap="md" style={styles.leading}>
      <Stack gap="none" align="flex-end" style={styles.times}>
        <Text isStrong isTabular isStruckThrough={isCancelled} color={isCancelled ? 'muted' : 'text'}>
          {item.startTime}
        </Text>
        <Text variant="caption" color="muted" isTabular isStruckThrough={isCancelled}>
          {item.endTime}
        </Text>
      </Stack>
      <GroupStripe groupId={item.groupId} isMuted={isCancelled} />
    </Row>
  );
}

export function ClassRow({
  item,
  childName,
  showsDate,
  details,
  actions,
  children,
  onPress,
}: ClassRowProps): ReactElement {
  const { formatDate } = useFormatters();
  const { isTextLarge } = useLayout();
  const subtitle = joinLines(
    joinDetails(showsDate && capitalizeText(formatDate(item.date, 'weekdayShort')), childName),
    item.cancellationReason ?? joinDetails(item.locationName, item.roomName),
    details,
  );
  const hasBadges = hasStatusBadges(item) || Children.toArray(children).length > 0;
  return (
    <ListRow
      leading={<ClassTime item={item} />}
      title={joinLines(isTextLarge && formatTimeRange(item), item.groupName)}
      subtitle={subtitle}
      isStruckThrough={item.status === 'cancelled'}
      actions={actions}
      onPress={onPress}
    >
      {hasBadges && (
        <>
          <ClassStatusBadges item={item} />
          {children}
        </>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  leading: { alignSelf: 'stretch' },
  times: { minWidth: 44 },
});
