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
  [7, 11, 64],
  [1, 8, 13],
  [0, 5, 0],
  [0, 0, null],
])('%i of %i is %s percent, rounded half up', (count, totalCount, expected) => {
  expect(calculatePercent(count, totalCount)).toBe(expected);
});
