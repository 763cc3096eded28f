import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../ui/theme/tokens';
import { useIdentityColors, useTheme } from '../../ui/theme/useTheme';

export function GroupStripe({ groupId }: { groupId: string }): ReactElement {
  const { isDark } = useTheme();
  const { foreground, background } = useIdentityColors(groupId);
  return <View style={[styles.stripe, { backgroundColor: isDark ? background : foreground }]} />;
}

const styles = StyleSheet.create({ stripe: { alignSelf: 'stretch', width: 4, borderRadius: radius.pill } });
