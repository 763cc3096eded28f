import { expect, test } from 'vitest';
import { getNextSchoolYear, suggestGroupName } from './seasonDefaults';

test.each([
  ['2027-06-15', '2027-09-01', '2028-06-30'],
  ['2027-09-10', '2027-09-10', '2028-06-30'],
  ['2027-10-01', '2028-09-01', '2029-06-30'],
])('on %s the suggested season is %s to %s', (today, firstDate, lastDate) => {
  expect(getNextSchoolYear(today)).toEqual({ firstDate, lastDate });
});

test.each(['Balet', 'Balet 2026/27', 'Balet 2026/2027'])(
  'the copy of "%s" is named for its school year',
  (name) => {
    expect(suggestGroupName(name, { firstDate: '2027-09-01', lastDate: '2028-06-30' })).toBe('Balet 2027/28');
  },
);
