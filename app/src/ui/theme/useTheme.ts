import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { usePreferences } from '../../preferences';
import { darkColors, IDENTITY_COLORS, lightColors, type Colors } from './colors';

interface Theme {
  isDark: boolean;
  colors: Colors;
}

const LIGHT_THEME: Theme = { isDark: false, colors: lightColors };
const DARK_THEME: Theme = { isDark: true, colors: darkColors };

function resolveTheme(): Theme {
  const { theme } = usePreferences.getState();
  return (theme === 'system' ? Appearance.getColorScheme() : theme) === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export const useTheme = create<Theme>((setTheme) => {
  const updateTheme = (): void => setTheme(resolveTheme(), true);
  Appearance.addChangeListener(updateTheme);
  usePreferences.subscribe(updateTheme);
  return resolveTheme();
});

/** Returns the hook for the current theme's style sheet, which is built on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets: { light?: Styles; dark?: Styles } = {};
  function getStyleSheet({ isDark, colors }: Theme): Styles {
    return (styleSheets[isDark ? 'dark' : 'light'] ??= StyleSheet.create(buildStyles(colors)));
  }
  return function useStyles(): Styles {
    return getStyleSheet(useTheme());
  };
}

/** Returns colours that are stable for `key`, such as the id of a group or a child. */
export function useIdentityColors(key: string): { foreground: string; background: string; vivid: string } {
  const { isDark } = useTheme();
  const checksum = [...key].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { dark, vivid, light } = IDENTITY_COLORS[checksum % IDENTITY_COLORS.length] ?? IDENTITY_COLORS[0];
  return isDark
    ? { foreground: light, background: dark, vivid }
    : { foreground: dark, background: light, vivid };
}
