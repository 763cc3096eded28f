import { useWindowDimensions } from 'react-native';
import { breakpoint, spacing } from './tokens';

interface Layout {
  /** True from the width at which side navigation replaces the bottom tabs. */
  isWide: boolean;
  hasSidebar: boolean;
  gutter: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const isWide = width >= breakpoint.rail;
  return { isWide, hasSidebar: width >= breakpoint.sidebar, gutter: isWide ? spacing.xl : spacing.lg };
}
