import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from '../Icon';
import { Row } from '../layout/Stack';
import { size, spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { createThemedStyles } from '../theme/useTheme';
import { Touchable } from '../Touchable';
import { useAsyncAction, type PressHandler } from '../useAsyncAction';
import { RowBody } from './RowBody';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconSource;
  /** Decoration, such as an avatar. Like `icon`, it is omitted when large text needs its width. */
  leading?: ReactNode;
  /** A value on the right, inside the tappable area. */
  trailing?: ReactNode;
  /** Buttons on the right, outside the tappable area. */
  actions?: ReactNode;
  /** Extra content under the subtitle, such as badges. */
  children?: ReactNode;
  onPress?: PressHandler;
  isSelected?: boolean;
  isStruckThrough?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  children,
  onPress,
  isSelected,
  isStruckThrough,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { isWide, isTextLarge } = useLayout();
  const { run } = useAsyncAction(() => onPress?.());
  const decoration = icon ? <Icon source={icon} color="accent" /> : leading;
  const hasChevron = onPress !== undefined && !actions && (isWide || !trailing);
  const contentStyle = [styles.content, isTextLarge && styles.largeContent];
  const content = (
    <>
      {!isTextLarge && decoration}
      <RowBody
        title={title}
        titleProps={{ isStrong: true, isStruckThrough, color: isStruckThrough ? 'muted' : 'text' }}
        description={subtitle}
        trailing={trailing}
      >
        {children}
      </RowBody>
      {hasChevron && <Icon source={ChevronRight} color="outline" />}
    </>
  );
  return (
    <Row wraps gap="none" justify="flex-end" style={isSelected && styles.selected}>
      {onPress ? (
        <Touchable onPress={run} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {actions ? (
        <Row gap="none" style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The actions move to a line of their own when they would leave the content less than its `flexBasis`.
  content: {
    flexBasis: 190,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  largeContent: { flexBasis: 240 },
  actions: { maxWidth: '100%', marginLeft: -spacing.sm, paddingRight: spacing.xs },
  selected: { backgroundColor: colors.accentTint },
}));
