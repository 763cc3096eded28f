import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toTime } from '../times';
import { assignLanes, getVerticalOffset, listHourRows } from './gridLayout';

function parseTimes(...ranges: string[]) {
  return ranges.map((range) => ({ startTime: range.slice(0, 5), endTime: range.slice(6) }));
}

test('only overlapping classes share the width of a day', () => {
  const placements = assignLanes(parseTimes('16:00-17:00', '16:30-18:00', '17:00-18:00', '18:00-19:00'));

  expect(placements.map(({ laneIndex, laneCount }) => `${laneIndex}/${laneCount}`)).toEqual([
    '0/2',
    '1/2',
    '0/2',
    '0/1',
  ]);
});

test('no class covers another', () => {
  const classArbitrary = fc
    .record({ start: fc.integer({ min: 480, max: 1200 }), duration: fc.integer({ min: 5, max: 180 }) })
    .map(({ start, duration }) => ({ startTime: toTime(start), endTime: toTime(start + duration) }));

  fc.assert(
    fc.property(fc.array(classArbitrary), (classes) => {
      const placements = assignLanes(
        classes.sort((first, second) => first.startTime.localeCompare(second.startTime)),
      );
      for (const [index, earlier] of placements.entries()) {
        const overlapping = placements
          .slice(index + 1)
          .filter(({ item }) => item.startTime < earlier.item.endTime);
        for (const later of overlapping) {
          expect(later.laneCount).toBe(earlier.laneCount);
          expect(later.laneIndex).not.toBe(earlier.laneIndex);
        }
      }
    }),
    { seed: 2027 },
  );
});

test('hours without a class are compressed', () => {
  const rows = listHourRows(parseTimes('10:00-10:45', '13:30-14:00'));

  expect(rows.map(({ height }) => height)).toEqual([92, 20, 20, 92]);
  expect(getVerticalOffset(rows, 13.5 * 60)).toBe(178);
});
