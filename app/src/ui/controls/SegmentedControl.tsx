import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { radius, size, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Touchable } from '../Touchable';
import type { ChoiceProps } from './option';

/** Switches between two to four views or modes. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="secondary" isStrong align="center" color={isSelected ? 'text' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: size.column,
    backgroundColor: colors.neutralTint,
    borderRadius: radius.card,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: size.target,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.neutralTint,
  },
  selected: { backgroundColor: colors.raised },
}));
