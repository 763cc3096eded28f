import type { AttendanceStatus, GroupHistory } from '@attendance/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercent, joinDetails, useFormatters } from '../../../i18n/useFormatters';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/layout/Stack';
import { Text } from '../../../ui/Text';
import { radius, size, spacing } from '../../../ui/theme/tokens';
import { useTheme } from '../../../ui/theme/useTheme';
import { Touchable } from '../../../ui/Touchable';
import { STATUS_APPEARANCES, useStatusMessages } from '../attendanceStatus';
import { useHistoryMessages } from './messages';

export const DATE_COLUMN_WIDTH = size.target;

type HistoryClasses = GroupHistory['classes'];

function StatusCell({
  status,
  dateText,
}: {
  status: AttendanceStatus | null;
  dateText: string;
}): ReactElement {
  const t = useStatusMessages();
  const { colors } = useTheme();
  const appearance = status && STATUS_APPEARANCES[status];
  return (
    <View accessible role="img" aria-label={`${dateText}: ${t(status ?? 'unmarked')}`} style={styles.column}>
      {appearance ? (
        <View style={[styles.mark, { backgroundColor: colors[`${appearance.tone}Tint`] }]}>
          <Icon source={appearance.icon} color={appearance.tone} size={16} />
        </View>
      ) : (
        <Text color="muted">·</Text>
      )}
    </View>
  );
}

/** The dates above the grid. Each opens that class's roster. */
export function HistoryHeader({ classes }: { classes: HistoryClasses }): ReactElement {
  const t = useHistoryMessages();
  const { formatDate, formatDateTime } = useFormatters();
  const { openScreen } = useScreenNavigation();
  return (
    <Row gap="none" style={styles.header}>
      <Stack fills>
        <Text variant="caption" color="muted">
          {t('participant')}
        </Text>
      </Stack>
      {classes.map(({ id, date, startTime }) => (
        <Touchable
          key={id}
          aria-label={t('openClass', { date: formatDateTime({ date, time: startTime }) })}
          onPress={() => openScreen('Attendance', { classId: id })}
          style={styles.column}
        >
          <Text isStrong color="accent" maxFontSizeMultiplier={1.5}>
            {Number(date.slice(-2))}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
            {formatDate(date, 'monthAbbreviation')}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

interface HistoryRowProps {
  participant: GroupHistory['participants'][number];
  classes: HistoryClasses;
}

export function HistoryRow({ participant, classes }: HistoryRowProps): ReactElement {
  const t = useHistoryMessages();
  const { formatDate } = useFormatters();
  return (
    <Row gap="none" style={[styles.header, styles.row]}>
      <Stack fills gap="none">
        <Text variant="secondary" isStrong>
          {participant.name}
        </Text>
        <Text variant="caption" color="muted" isTabular>
          {joinDetails(formatPercent(participant.percent), participant.isGuest && t('guest'))}
        </Text>
      </Stack>
      {classes.map(({ id, date }, index) => (
        <StatusCell
          key={id}
          status={participant.statuses[index] ?? null}
          dateText={formatDate(date, 'short')}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  row: { paddingVertical: spacing.xs },
  column: {
    width: DATE_COLUMN_WIDTH,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: { padding: spacing.sm, borderRadius: radius.field },
});
