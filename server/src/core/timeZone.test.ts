import { expect, test } from 'vitest';
import { toLocalDate } from './timeZone';

test('the local date changes exactly at midnight in each time zone', () => {
  const instants = ['2027-01-08T22:59:59.999Z', '2027-01-08T23:00:00.000Z'].map((text) => new Date(text));

  const dates = instants.map((instant) =>
    ['Europe/Warsaw', 'Europe/London'].map((zone) => toLocalDate(instant, zone)),
  );

  expect(dates).toEqual([
    ['2027-01-08', '2027-01-08'],
    ['2027-01-09', '2027-01-08'],
  ]);
});
