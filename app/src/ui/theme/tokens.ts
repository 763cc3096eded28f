export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export type Spacing = keyof typeof spacing;

export const radius = { field: 8, card: 12, sheet: 20, pill: 999 } as const;

export const size = {
  target: 48,
  row: 56,
  icon: 20,
  column: 600,
  wide: 1120,
  rail: 80,
  sidebar: 240,
} as const;

export const breakpoint = { rail: 800, sidebar: 1300 } as const;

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
