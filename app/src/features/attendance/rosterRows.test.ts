import type { Mark, Roster, RosterEntry } from '@attendance/contract';
import { expect, test } from 'vitest';
import { buildRosterRows, createAllPresentMarks, createMark, findChange } from './rosterRows';

const NOW = new Date('2027-01-19T16:05:00Z');
const LATER = { instant: '2027-01-19T16:30:00Z', date: '2027-01-19', time: '17:30' };
const EARLIER = { instant: '2027-01-19T13:00:00Z', date: '2027-01-19', time: '14:00' };
const REPORT = { status: 'excused', isReported: true, markedAt: EARLIER } as const;
const PRESENT_MARK: Mark = {
  classId: 'class',
  childId: 'child',
  status: 'present',
  markedAt: NOW.toISOString(),
  isAllPresent: false,
};

function buildRow(entryValues: Partial<RosterEntry>, unsentMarks: Mark[] = []) {
  const entry: RosterEntry = {
    childId: 'child',
    isGuest: false,
    isReported: false,
    status: null,
    markedByName: null,
    markedAt: null,
    ...entryValues,
  };
  const child = { id: 'child', name: 'Zosia', safetyNote: null, guardians: [] };
  return buildRosterRows({ id: 'class', entries: [entry] } as Roster, [child], unsentMarks)[0]!;
}

test("an unsent mark overlays the server's older record", () => {
  expect(buildRow(REPORT, [PRESENT_MARK])).toMatchObject({ status: 'present', isUnsent: true });
});

test("an unsent mark does not hide the server's newer record", () => {
  expect(buildRow({ status: 'absent', markedAt: LATER }, [PRESENT_MARK])).toMatchObject({ status: 'absent' });
});

test("an unsent mark of the child's other class is ignored", () => {
  expect(buildRow({}, [{ ...PRESENT_MARK, classId: 'other' }])).toMatchObject({ status: null });
});

test('an unsent "All present" does not hide a report', () => {
  expect(buildRow(REPORT, [{ ...PRESENT_MARK, isAllPresent: true }])).toMatchObject({ status: 'excused' });
});

test('"All present" marks only the rows that are neither reported nor present', () => {
  const rows = [buildRow(REPORT), buildRow({ status: 'makeup', isGuest: true }), buildRow({})];

  expect(createAllPresentMarks(rows, undefined, NOW)).toEqual([{ ...PRESENT_MARK, isAllPresent: true }]);
});

test('a tap on the saved status is not a change', () => {
  expect(
    findChange(buildRow({ status: 'present', markedAt: EARLIER }), { child: PRESENT_MARK }),
  ).toBeUndefined();
});

test('a tap changes the record on screen even when the device clock is behind it', () => {
  const row = buildRow({ status: 'absent', markedAt: LATER });

  expect(findChange(row, { child: createMark(row, 'present', NOW) })).toMatchObject({ status: 'present' });
});
