import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { radius, size, spacing } from '../ui/theme/tokens';
import { createThemedStyles } from '../ui/theme/useTheme';
import { Touchable } from '../ui/Touchable';
import { SECTION_ICONS, useSectionLabel, type SectionName } from './sectionLabels';

interface NavigationItemProps {
  section: SectionName;
  /** 'stacked' puts the label under the icon, as in the tab bar and the rail. */
  layout: 'stacked' | 'inline';
  isSelected: boolean;
  onPress: () => void;
}

export function NavigationItem({ section, layout, isSelected, onPress }: NavigationItemProps): ReactElement {
  const styles = useStyles();
  const label = useSectionLabel()(section);
  const color = isSelected ? 'accent' : 'muted';
  const icon = <Icon source={SECTION_ICONS[section]} color={color} size={22} />;
  if (layout === 'inline') {
    return (
      <Touchable
        role="tab"
        aria-selected={isSelected}
        onPress={onPress}
        style={[styles.inline, isSelected && styles.selected]}
      >
        {icon}
        <Text variant="secondary" isStrong color={isSelected ? 'accent' : 'text'}>
          {label}
        </Text>
      </Touchable>
    );
  }
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.stacked}>
      <View style={[styles.indicator, isSelected && styles.selected]}>{icon}</View>
      <Text variant="tab" color={color} align="center" maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 44,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  stacked: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: size.row,
    paddingVertical: spacing.xs,
  },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.accentTint },
}));
