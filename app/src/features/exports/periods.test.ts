import { expect, test } from 'vitest';
import { getPeriods } from './periods';

test('the month before January is in the previous year', () => {
  expect(getPeriods('2027-01-07').previousMonth).toEqual({ firstDate: '2026-12-01', lastDate: '2026-12-31' });
});

test.each([
  ['2027-08-31', '2026-09-01', '2027-08-31'],
  ['2027-09-01', '2027-09-01', '2028-08-31'],
])('on %s the school year runs from %s to %s', (today, firstDate, lastDate) => {
  expect(getPeriods(today).schoolYear).toEqual({ firstDate, lastDate });
});
