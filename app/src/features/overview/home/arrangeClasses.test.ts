import type { ChildClass } from '@attendance/contract';
import { expect, test } from 'vitest';
import { arrangeClasses } from './arrangeClasses';

const now = { instant: '2027-01-07T12:00:00.000Z', date: '2027-01-07', time: '13:00' };

function buildClass(date: string, values: Partial<ChildClass> = {}) {
  return {
    childId: 'zosia',
    date,
    endsAt: `${date}T17:00:00.000Z`,
    status: 'scheduled' as const,
    isAbsenceReported: false,
    ...values,
  };
}

test("a cache from yesterday yields today's classes only", () => {
  const todayClass = buildClass('2027-01-07');

  expect(arrangeClasses([buildClass('2027-01-06'), todayClass], now).todayClasses).toEqual([todayClass]);
});

test('each child has one upcoming class', () => {
  const classes = [
    buildClass('2027-01-08'),
    buildClass('2027-01-09'),
    buildClass('2027-01-10', { childId: 'jan' }),
  ];

  expect(arrangeClasses(classes, now).upcomingClasses).toEqual([classes[0], classes[2]]);
});

test('a cancelled upcoming class is listed with the class after it', () => {
  const classes = [buildClass('2027-01-08', { status: 'cancelled' }), buildClass('2027-01-11')];

  expect(arrangeClasses(classes, now).upcomingClasses).toEqual(classes);
});

test.each<[string, Partial<ChildClass>]>([
  ['has ended', { endsAt: '2027-01-07T10:00:00.000Z' }],
  ['is cancelled', { status: 'cancelled' }],
  ['has a reported absence', { isAbsenceReported: true }],
])('a class that %s is not featured', (_description, values) => {
  const nextClass = buildClass('2027-01-08');

  expect(arrangeClasses([buildClass('2027-01-07', values), nextClass], now).featuredClass).toBe(nextClass);
});
