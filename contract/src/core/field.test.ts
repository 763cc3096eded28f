import { expect, test } from 'vitest';
import { field } from './field';

test.each([
  ['email', ' Anna.Nowak@Example.COM ', 'anna.nowak@example.com'],
  ['phone', '+48 601-234-567', '601234567'],
  ['phone', '0048 (22) 123 45 67', '221234567'],
  ['phone', '+380 50 123 4567', '+380501234567'],
  ['phone', '48 123 45 67', '481234567'],
  ['code', 'acde-fghj ', 'ACDEFGHJ'],
  ['name', '  Zosia \n Nowak ', 'Zosia Nowak'],
] as const)('%s "%s" is normalized to "%s"', (name, text, expected) => {
  expect(field[name].validateSync(text)).toBe(expected);
});

test.each([
  ['email', 'a@b'],
  ['email', 'a@example.com, b@example.com'],
  ['phone', '12345678'],
  ['phone', '1234567890123456'],
  ['date', '2027-02-29'],
  ['date', '2027-13-01'],
  ['time', '24:00'],
  ['capacity', 0],
  ['capacity', 201],
  ['price', -1],
  ['price', 1_000_001],
  ['name', '   '],
] as const)('%s "%s" is refused', (name, value) => {
  expect(field[name].isValidSync(value)).toBe(false);
});

test.each([undefined, null, '', '  '])('an optional field maps %j to null', (value) => {
  expect(field.optional(field.phone).validateSync(value)).toBeNull();
});
