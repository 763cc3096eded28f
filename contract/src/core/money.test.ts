import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculatePercent, formatAmount, parseAmount } from './money';

test.each([
  ['128,20', 12_820],
  ['128.2', 12_820],
  ['200', 20_000],
  ['1 200,50 zł', 120_050],
  ['1\u00a0200,50 PLN', 120_050],
  ['1.200,50', 120_050],
  ['1,200.50', 120_050],
  ['200,-', 20_000],
  ['-45,50', -4550],
  ['+6600.00', 660_000],
])('"%s" is %i grosze', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each(['', 'zł', '1.200', '1,200', '12,345', '1e3', '20 EUR'])('"%s" is not an amount', (text) => {
  expect(parseAmount(text)).toBeNull();
});

test('a formatted amount parses back to the same grosze in both languages', () => {
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom('pl', 'en'), (grosze, language) => {
      expect(parseAmount(formatAmount(grosze, language))).toBe(grosze);
    }),
    { seed: 1 },
  );
});

test.each([
  ['pl', 'pl-PL', 'zł'],
  ['en', 'en-GB', 'PLN'],
] as const)('an amount in "%s" is written as in the locale %s', (language, locale, currency) => {
  const format = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  for (const grosze of [0, 5, 12_820, 99_999, 100_000, 999_999, 1_000_000, 123_456_789_012]) {
    expect(formatAmount(grosze, language)).toBe(`${format.format(grosze / 100)}\u00a0${currency}`);
  }
});

test.each([
  [7, 11, 64],
  [1, 8, 13],
  [0, 5, 0],
  [0, 0, null],
])('%i of %i is %s percent, rounded half up', (count, totalCount, expected) => {
  expect(calculatePercent(count, totalCount)).toBe(expected);
});
