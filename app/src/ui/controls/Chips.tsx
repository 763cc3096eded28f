import type { ReactElement } from 'react';
import { View, type PressableProps } from 'react-native';
import { Icon, type IconSource } from '../Icon';
import { Row } from '../layout/Stack';
import { Text } from '../Text';
import { radius, size, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Touchable } from '../Touchable';
import type { ChoiceProps } from './option';

interface ChipProps extends Omit<PressableProps, 'style'> {
  label: string;
  isSelected: boolean;
  trailingIcon?: IconSource;
}

export function Chip({ label, isSelected, trailingIcon, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'muted';
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="secondary" isStrong color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon source={trailingIcon} color={color} size={16} />}
      </View>
    </Touchable>
  );
}

/** A single choice among a few short options, such as a filter. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <Row wraps role="radiogroup" aria-label={label} style={{ rowGap: 0 }}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accent },
}));
