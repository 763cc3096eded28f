import { useWindowDimensions } from 'react-native';
import { breakpoint, size, spacing } from './tokens';

// A column up to this width, divided by the font scale, fits only a word or two a line.
const MAX_LARGE_TEXT_WIDTH = 300;

interface Layout {
  /** True from the width at which side navigation replaces the bottom tabs. */
  isWide: boolean;
  hasSidebar: boolean;
  /** True when enlarged text needs the whole width of the column. */
  isTextLarge: boolean;
  gutter: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= breakpoint.rail;
  return {
    isWide,
    hasSidebar: width >= breakpoint.sidebar,
    isTextLarge: Math.min(width, size.column) / fontScale <= MAX_LARGE_TEXT_WIDTH,
    gutter: isWide ? spacing.xl : spacing.lg,
  };
}
