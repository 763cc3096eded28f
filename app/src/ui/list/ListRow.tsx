import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from '../Icon';
import { Row } from '../layout/Stack';
import { Text } from '../Text';
import { size, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Touchable } from '../Touchable';
import { useAsyncAction, type PressHandler } from '../useAsyncAction';
import { RowBody } from './RowBody';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconSource;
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
  const { run } = useAsyncAction(() => onPress?.());
  const content = (
    <>
      {icon ? <Icon source={icon} color="accent" /> : leading}
      <RowBody
        title={
          <Text isStrong isStruckThrough={isStruckThrough} color={isStruckThrough ? 'muted' : 'text'}>
            {title}
          </Text>
        }
        description={subtitle}
      >
        {children}
      </RowBody>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {onPress && !actions && <Icon source={ChevronRight} color="outline" />}
    </>
  );
  return (
    <Row gap="none" style={isSelected && styles.selected}>
      {onPress ? (
        <Touchable onPress={run} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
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
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  trailing: { alignItems: 'flex-end', maxWidth: '45%' },
  actions: { marginLeft: -spacing.sm, paddingRight: spacing.xs },
  selected: { backgroundColor: colors.accentTint },
}));
