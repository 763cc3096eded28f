import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type Spacing } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. On a phone, it adds nothing to a parent sized by its content. */
  fills?: boolean;
}

export function Stack({ gap = 'md', align, justify, fills, style, ...props }: StackProps): ReactElement {
  return (
    <View
      {...props}
      style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify }, fills && styles.fill, style]}
    />
  );
}

export function Row({ wraps, style, ...props }: StackProps & { wraps?: boolean }): ReactElement {
  return <Stack gap="sm" align="center" {...props} style={[styles.row, wraps && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
});
