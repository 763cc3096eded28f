export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export type Spacing = keyof typeof spacing;

export const radius = { field: 8, card: 12, sheet: 20, pill: 999 } as const;

export const size = {
  target: 48,
  row: 56,
  icon: 20,
  column: 600,
  wide: 1120,
  rail: 88,
  sidebar: 240,
} as const;

export const breakpoint = { rail: 800, sidebar: 1200 } as const;

export const fontFamily = { regular: 'Onest_400Regular', strong: 'Onest_600SemiBold' } as const;

export const typography = {
  tab: { fontSize: 11, lineHeight: 14, fontFamily: fontFamily.strong },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamily.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: fontFamily.regular },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fontFamily.regular },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: fontFamily.strong, letterSpacing: -0.2 },
  title: { fontSize: 24, lineHeight: 30, fontFamily: fontFamily.strong, letterSpacing: -0.4 },
  figure: { fontSize: 32, lineHeight: 38, fontFamily: fontFamily.strong, letterSpacing: -0.6 },
} as const;

/** Large type grows less than body text, as in the system's own apps, so that its words still fit a line. */
export const maxFontScale: Record<keyof typeof typography, number> = {
  tab: 2,
  caption: 2,
  secondary: 2,
  body: 2,
  heading: 1.6,
  title: 1.4,
  figure: 1.25,
};

/** The limit for text in an area that cannot scroll or reflow: a pinned bar, a chart or a grid. */
export const MAX_FIXED_AREA_FONT_SCALE = 1.3;
