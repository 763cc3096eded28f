import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../ui/theme/tokens';
import { useIdentityColors, useTheme } from '../../ui/theme/useTheme';

export function GroupStripe({ groupId, isMuted }: { groupId: string; isMuted?: boolean }): ReactElement {
  const { colors } = useTheme();
  const { vivid } = useIdentityColors(groupId);
  return <View style={[styles.stripe, { backgroundColor: isMuted ? colors.divider : vivid }]} />;
}

const styles = StyleSheet.create({ stripe: { alignSelf: 'stretch', width: 4, borderRadius: radius.pill } });
