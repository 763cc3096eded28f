import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../ui/theme/tokens';
import { useIdentityColors } from '../../ui/theme/useTheme';

export function GroupStripe({ groupId }: { groupId: string }): ReactElement {
  const { foreground } = useIdentityColors(groupId);
  return <View style={[styles.stripe, { backgroundColor: foreground }]} />;
}

const styles = StyleSheet.create({ stripe: { alignSelf: 'stretch', width: 4, borderRadius: radius.pill } });
