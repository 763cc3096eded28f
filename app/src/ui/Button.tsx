import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { radius, size, spacing } from './theme/tokens';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';
import { useAsyncAction, type PressHandler } from './useAsyncAction';

const VARIANTS = {
  filled: { background: 'accent', foreground: 'onFill' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  plain: { background: null, foreground: 'accent' },
  destructive: { background: 'negativeTint', foreground: 'negative' },
  highlight: { background: 'highlight', foreground: 'onHighlight' },
  onHero: { background: 'onHeroMuted', foreground: 'hero' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  /** If this returns a promise, the button shows progress and a rejection appears as a toast. */
  onPress: PressHandler;
  /** A screen has one 'filled' button. */
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
}

interface BaseButtonProps extends ButtonProps {
  isLabelHidden?: boolean;
  color?: ColorName;
}

function BaseButton({
  label,
  onPress,
  variant = 'tinted',
  icon,
  isDisabled,
  accessibilityLabel,
  isLabelHidden,
  color,
}: BaseButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isPending, run } = useAsyncAction(onPress);
  const { background } = VARIANTS[variant];
  const foreground = color ?? VARIANTS[variant].foreground;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={run}
      style={[
        styles.button,
        !isLabelHidden && { paddingHorizontal: background ? spacing.lg : spacing.sm },
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isPending && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
      {icon && !isPending && <Icon source={icon} color={foreground} />}
      {!isLabelHidden && (
        <Text isStrong color={foreground} align="center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function Button(props: ButtonProps): ReactElement {
  return <BaseButton {...props} />;
}

export function IconButton(props: ButtonProps & { icon: IconSource; color?: ColorName }): ReactElement {
  return <BaseButton variant="plain" {...props} isLabelHidden />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
});
