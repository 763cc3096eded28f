import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Row } from './layout/Stack';
import { Text } from './Text';
import type { Tone } from './theme/colors';
import { radius, spacing } from './theme/tokens';
import { useTheme } from './theme/useTheme';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon source={icon} color={tone} size={14} />}
      <Text variant="caption" isStrong color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', borderRadius: radius.card, paddingHorizontal: spacing.sm, paddingVertical: 2 },
});
