import type { TeacherClass } from '@attendance/contract';
import { expect, test } from 'vitest';
import { planDay } from './planDay';

const NOW = { instant: '2027-01-19T17:30:00.000Z', date: '2027-01-19', time: '17:30' };

/** An unmarked class of ten children that lasts one hour, in a school whose time zone is UTC. */
function buildClass(date: string, startHour: number, values: Partial<TeacherClass> = {}) {
  const counts = { enrolledCount: 10, guestCount: 0, awayCount: 0, markedCount: 0 };
  return {
    date,
    endsAt: `${date}T${startHour + 1}:00:00Z`,
    status: 'scheduled',
    ...counts,
    ...values,
  } as TeacherClass;
}

test('the class in progress is the current one', () => {
  const classes = [15, 17, 19].map((startHour) => buildClass(NOW.date, startHour));

  expect(planDay(classes, NOW).currentClass).toBe(classes[1]);
});

test('a cancelled class is never the current one', () => {
  const classes = [buildClass(NOW.date, 17, { status: 'cancelled' }), buildClass('2027-01-21', 17)];

  expect(planDay(classes, NOW).currentClass).toBe(classes[1]);
});

test.each([
  ['2027-01-12', {}, true],
  ['2027-01-11', {}, false],
  ['2027-01-18', { markedCount: 10, guestCount: 1 }, true],
  ['2027-01-18', { markedCount: 9, awayCount: 1 }, false],
  ['2027-01-18', { status: 'cancelled' }, false],
] as const)('for a class on %s with %j, overdue is %s', (date, values, isOverdue) => {
  const item = buildClass(date, 17, values);

  expect(planDay([item], NOW).overdueClasses.includes(item)).toBe(isOverdue);
});
