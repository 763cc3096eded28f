import { expect, test } from 'vitest';
import { isValidDate } from './dates';

test.each(['2027-01-31', '2028-02-29', '1999-12-01'])('%s is a date', (value) => {
  expect(isValidDate(value)).toBe(true);
});

test.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-00-10', '2027-01-00', '2027-01-32', '2027-1-1'])(
  '%s is not a date',
  (value) => {
    expect(isValidDate(value)).toBe(false);
  },
);
