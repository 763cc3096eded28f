import { describe, expect, test } from 'vitest';
import { darkColors, IDENTITY_COLORS, lightColors, type ColorName } from './colors';

const TONES = ['neutral', 'accent', 'positive', 'warning', 'negative'] as const;

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['text', 'surface'],
  ['text', 'raised'],
  ['onHero', 'hero'],
  ['onHeroMuted', 'hero'],
  ['highlight', 'hero'],
  ['onHighlight', 'highlight'],
  ...TONES.flatMap((tone): [ColorName, ColorName][] => [
    [tone, 'background'],
    [tone, 'surface'],
    [tone, `${tone}Tint`],
    ['muted', `${tone}Tint`],
    ['onFill', tone],
  ]),
];

function calculateLuminance(color: string) {
  const [red, green, blue] = color.match(/\w\w/g)!.map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of 4.5', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'] as const)('outlines on %s have a contrast of 3', (background) => {
    expect(calculateContrast(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });

  test.each(IDENTITY_COLORS)('a group stripe in $vivid has a contrast of 3', ({ vivid }) => {
    expect(calculateContrast(vivid, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

test.each(IDENTITY_COLORS)('initials in $dark and $light have a contrast of 4.5', ({ dark, light }) => {
  expect(calculateContrast(dark, light)).toBeGreaterThanOrEqual(4.5);
});
