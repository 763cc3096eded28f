import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { mapStyles } from '../theme/mapStyles';
import { spacing, type Spacing } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the remaining space of its parent. On a phone, it adds nothing to a parent sized by its content. */
  fills?: boolean;
}

export function Stack({ gap = 'md', align, justify, fills, style, ...props }: StackProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        fills && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({ wraps, style, ...props }: StackProps & { wraps?: boolean }): ReactElement {
  return <Stack gap="sm" align="center" {...props} style={[styles.row, wraps && styles.wrap, style]} />;
}

// In a browser, a caller's `rowGap` could lose to the `gap` shorthand.
const gapStyles = StyleSheet.create(mapStyles(spacing, (gap) => ({ rowGap: gap, columnGap: gap })));

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
});
