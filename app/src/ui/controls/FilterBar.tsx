import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';

/** One line of filter chips that scrolls sideways, on a phone from edge to edge. */
export function FilterBar({ children }: { children: ReactNode }): ReactElement {
  const { isWide, gutter } = useLayout();
  const inset = isWide ? 0 : gutter;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -inset }}
      contentContainerStyle={{ paddingHorizontal: inset, gap: spacing.sm }}
    >
      {children}
    </ScrollView>
  );
}
