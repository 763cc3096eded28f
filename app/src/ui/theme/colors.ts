export const lightColors = {
  background: '#F5F6F8',
  surface: '#FFFFFF',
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

/** Dark and light shades that tell groups and people apart. They carry no status. */
export const IDENTITY_COLORS = [
  { dark: '#5B2FA8', light: '#EDE4FC' },
  { dark: '#0B5C6B', light: '#D9F1F5' },
  { dark: '#8F1F5E', light: '#FBE3F0' },
  { dark: '#7F3D0B', light: '#FCE8D6' },
  { dark: '#17508F', light: '#DEECFB' },
  { dark: '#435A10', light: '#E9F2D3' },
] as const;
