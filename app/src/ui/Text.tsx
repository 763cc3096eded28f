import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './theme/colors';
import { mapStyles } from './theme/mapStyles';
import { fontFamily, maxFontScale, typography } from './theme/tokens';
import { createThemedStyles } from './theme/useTheme';

/** Lowers the limit of the system's font scale for all text inside. */
export const MaxFontScaleContext = createContext(maxFontScale.body);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
  isStrong?: boolean;
  /** Uses figures of equal width, for times and amounts. */
  isTabular?: boolean;
  isStruckThrough?: boolean;
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isStrong,
  isTabular,
  isStruckThrough,
  headingLevel,
  style,
  ...props
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  const inheritedMaxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      maxFontSizeMultiplier={Math.min(maxFontScale[variant], inheritedMaxFontScale)}
      {...props}
      style={[
        styles.base,
        styles[variant],
        align && styles[align],
        isStrong && styles.strong,
        isTabular && styles.tabular,
        isStruckThrough && styles.struckThrough,
        colorStyles[color],
        style,
      ]}
    />
  );
}

const useColorStyles = createThemedStyles((colors) => mapStyles(colors, (color) => ({ color })));

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  strong: { fontFamily: fontFamily.strong },
  tabular: { fontVariant: ['tabular-nums'] },
  struckThrough: { textDecorationLine: 'line-through' },
});
