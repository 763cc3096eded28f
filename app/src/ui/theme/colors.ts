export const lightColors = {
  background: '#F5F6F8',
  surface: '#FFFFFF',
  /** The selected segment of a control. */
  raised: '#FFFFFF',
  text: '#161B26',
  muted: '#525C6E',
  outline: '#7A8496',
  divider: '#E3E6EC',
  neutral: '#525C6E',
  neutralTint: '#EAECF1',
  accent: '#3B4FD0',
  accentTint: '#E9ECFD',
  positive: '#14703F',
  positiveTint: '#E1F4E8',
  warning: '#875200',
  warningTint: '#FDF0D5',
  negative: '#B42323',
  negativeTint: '#FDE8E7',
  /** Text on a surface filled with a tone's main colour. */
  onFill: '#FFFFFF',
  /** The panel that carries a screen's most important fact. */
  hero: '#1F2A7A',
  onHero: '#FFFFFF',
  onHeroMuted: '#C5CCFA',
  highlight: '#FFD45E',
  onHighlight: '#161B26',
  backdrop: '#0B0E1499',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#12161F',
  surface: '#1C2230',
  raised: '#454F68',
  text: '#EEF1F6',
  muted: '#A5AFC0',
  outline: '#737F94',
  divider: '#2C3446',
  neutral: '#A5AFC0',
  neutralTint: '#2A3142',
  accent: '#9DABFF',
  accentTint: '#252D55',
  positive: '#6BD49A',
  positiveTint: '#16362A',
  warning: '#F2BE5C',
  warningTint: '#3B2F14',
  negative: '#FF9A94',
  negativeTint: '#442124',
  onFill: '#12161F',
  hero: '#28348C',
  onHero: '#FFFFFF',
  onHeroMuted: '#C5CCFA',
  highlight: '#FFD45E',
  onHighlight: '#161B26',
  backdrop: '#000000B3',
};

/** A tone names a text colour and, with the suffix `Tint`, its background. */
export type Tone = 'neutral' | 'accent' | 'positive' | 'warning' | 'negative';

/** Shades that tell groups and people apart. They carry no status. `vivid` is visible in both themes. */
export const IDENTITY_COLORS = [
  { dark: '#5B2FA8', vivid: '#8F63E8', light: '#EDE4FC' },
  { dark: '#0B5C6B', vivid: '#1496AB', light: '#D9F1F5' },
  { dark: '#8F1F5E', vivid: '#DB4D9B', light: '#FBE3F0' },
  { dark: '#7F3D0B', vivid: '#D9731F', light: '#FCE8D6' },
  { dark: '#17508F', vivid: '#3B86E0', light: '#DEECFB' },
  { dark: '#435A10', vivid: '#6B961B', light: '#E9F2D3' },
] as const;
