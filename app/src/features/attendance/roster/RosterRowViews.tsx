import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Avatar } from '../../../ui/Avatar';
import { Badge } from '../../../ui/Badge';
import { Icon } from '../../../ui/Icon';
import { estimateMinTextWidth } from '../../../ui/layout/estimateMinTextWidth';
import { Row, Stack } from '../../../ui/layout/Stack';
import { Text } from '../../../ui/Text';
import { size, spacing, typography } from '../../../ui/theme/tokens';
import { useLayout } from '../../../ui/theme/useLayout';
import { Touchable } from '../../../ui/Touchable';
import { STATUS_APPEARANCES } from '../attendanceStatus';
import type { RosterRow } from '../rosterRows';
import { StatusBadge } from '../StatusBadge';
import { useRosterMessages } from './messages';
import { StatusSegments } from './StatusSegments';
import { useMarkAuthorText } from './useMarkAuthorText';

const MIN_NAME_WIDTH = 96;
const NARROW_SCREEN_WIDTH = 350;

interface RosterRowViewProps {
  row: RosterRow;
  showsAuthor: boolean;
  onOpenChild: (childId: string) => void;
}

function RowNotes({ row, showsAuthor }: Pick<RosterRowViewProps, 'row' | 'showsAuthor'>): ReactElement {
  const t = useRosterMessages();
  const authorText = useMarkAuthorText(row);
  const { isGuest, isReported } = row.entry;
  return (
    <>
      {(isGuest || isReported) && (
        <Row wraps gap="xs">
          {isGuest && <Badge {...STATUS_APPEARANCES.makeup} label={t('guest')} />}
          {isReported && <StatusBadge status="reported" />}
        </Row>
      )}
      {row.child.safetyNote ? (
        <Row gap="xs">
          <Icon source={HeartPulse} color="negative" size={16} />
          <Text variant="caption" color="negative" numberOfLines={2}>
            {row.child.safetyNote}
          </Text>
        </Row>
      ) : null}
      {showsAuthor && authorText !== null && (
        <Text variant="caption" color="muted">
          {authorText}
        </Text>
      )}
    </>
  );
}

export function ReadOnlyRosterRow({ row, showsAuthor, onOpenChild }: RosterRowViewProps): ReactElement {
  const { isTextLarge } = useLayout();
  return (
    <Touchable onPress={() => onOpenChild(row.child.id)}>
      <Row gap="md" style={styles.readOnlyRow}>
        {!isTextLarge && <Avatar name={row.child.name} />}
        <Stack gap="xs" fills>
          <Text isStrong>{row.child.name}</Text>
          <RowNotes row={row} showsAuthor={showsAuthor} />
        </Stack>
        <Icon source={ChevronRight} color="outline" />
      </Row>
    </Touchable>
  );
}

export const EditableRosterRow = memo(function EditableRosterRow({
  row,
  showsAuthor,
  onOpenChild,
}: RosterRowViewProps): ReactElement {
  const t = useRosterMessages();
  const { width, fontScale } = useWindowDimensions();
  const { id, name } = row.child;
  const variant = width < NARROW_SCREEN_WIDTH ? 'secondary' : 'body';
  const minNameWidth = Math.max(MIN_NAME_WIDTH, estimateMinTextWidth(name, typography[variant].fontSize));
  return (
    <Stack gap="xs" style={styles.row}>
      <Row wraps gap="xs" justify="flex-end">
        <Touchable
          aria-label={t('openChild', { name })}
          onPress={() => onOpenChild(id)}
          style={[styles.name, { flexBasis: minNameWidth * fontScale }]}
        >
          <Text variant={variant} isStrong>
            {name}
          </Text>
        </Touchable>
        <StatusSegments row={row} />
      </Row>
      <RowNotes row={row} showsAuthor={showsAuthor} />
    </Stack>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.xs },
  readOnlyRow: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  name: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', minHeight: size.target },
});
