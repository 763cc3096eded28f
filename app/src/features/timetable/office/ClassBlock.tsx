import type { ClassSummary } from '@attendance/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails, useFormatters } from '../../../i18n/useFormatters';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout/Stack';
import { Text } from '../../../ui/Text';
import { radius, spacing, typography } from '../../../ui/theme/tokens';
import { useIdentityColors, useTheme } from '../../../ui/theme/useTheme';
import { Touchable } from '../../../ui/Touchable';
import { useClassStatusMessages } from '../ClassStatusBadges';
import { formatTimeRange } from '../times';

const STATUS_ICONS = { cancelled: CalendarX, changed: CalendarClock, covered: UserRound };

function getStatusKey({ status, hasSubstitute }: ClassSummary): keyof typeof STATUS_ICONS | null {
  if (status !== 'scheduled') {
    return status;
  }
  return hasSubstitute ? 'covered' : null;
}

/** After the time and the name, lines go to the status, the room, a longer name and the teacher. */
function allocateLines(
  height: number | undefined,
  hasStatus: boolean,
): { nameLineCount: number; detailLineCount: number } {
  const essentialDetailCount = hasStatus ? 2 : 1;
  if (height === undefined) {
    return { nameLineCount: 2, detailLineCount: essentialDetailCount };
  }
  const freeLineCount = Math.floor(Math.round(height - spacing.sm) / typography.caption.lineHeight) - 2;
  return freeLineCount > essentialDetailCount
    ? { nameLineCount: 2, detailLineCount: freeLineCount - 1 }
    : { nameLineCount: 1, detailLineCount: freeLineCount };
}

/** A class in the week grid. With `height`, it shows as many lines as fit. */
export function ClassBlock({ item, height }: { item: ClassSummary; height?: number }): ReactElement {
  const t = useClassStatusMessages();
  const { formatDate } = useFormatters();
  const { openScreen } = useScreenNavigation();
  const { colors } = useTheme();
  const groupColors = useIdentityColors(item.groupId);
  const isCancelled = item.status === 'cancelled';
  const { foreground, background } = isCancelled
    ? { foreground: colors.outline, background: colors.neutralTint }
    : groupColors;
  const statusKey = getStatusKey(item);
  const statusText = statusKey && t(statusKey);
  const textColor = isCancelled ? 'muted' : 'text';
  const statusColor = isCancelled ? 'negative' : 'text';
  const { nameLineCount, detailLineCount } = allocateLines(height, statusText !== null);
  const detailLines = [statusText, item.roomName, item.teacherName].filter(Boolean).slice(0, detailLineCount);
  const dateText = formatDate(item.date, 'weekdayLong');
  return (
    <Touchable
      aria-label={joinDetails(
        item.groupName,
        dateText,
        formatTimeRange(item),
        item.roomName,
        item.teacherName,
        statusText,
      )}
      onPress={() => openScreen('ManageClass', { classId: item.id })}
      style={[styles.block, { height, backgroundColor: background, borderLeftColor: foreground }]}
    >
      <Row gap="xs" justify="space-between">
        <Text variant="caption" color={textColor} isStruckThrough={isCancelled} numberOfLines={1}>
          {formatTimeRange(item)}
        </Text>
        {statusKey && <Icon source={STATUS_ICONS[statusKey]} color={statusColor} size={14} />}
      </Row>
      <Text
        variant="caption"
        color={textColor}
        isStrong
        isStruckThrough={isCancelled}
        numberOfLines={nameLineCount}
      >
        {item.groupName}
      </Text>
      {detailLines.map((line, index) => {
        const isStatus = line === statusText;
        return (
          <Text
            key={index}
            variant="caption"
            color={isStatus ? statusColor : textColor}
            isStrong={isStatus}
            numberOfLines={1}
          >
            {line}
          </Text>
        );
      })}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: { padding: spacing.xs, borderLeftWidth: 3, borderRadius: radius.field, overflow: 'hidden' },
});
