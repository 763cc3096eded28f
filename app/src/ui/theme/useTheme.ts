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

/** Builds a style sheet for each theme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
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
