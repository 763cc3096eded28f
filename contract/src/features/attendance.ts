import { object, type Schema, type TestContext, type ValidationError } from 'yup';
import { isValidDate } from '../core/dates';
import { field, UUID_PATTERN } from '../core/field';
import { defineRoute } from '../core/route';
import { localInstantShape, shape, toYupSchema, type Infer } from '../core/shape';
import { createIssue } from '../core/validationIssue';
import { makeupShape } from './makeups';
import { classSummaryFields } from './timetable';

export const ATTENDANCE_LIMITS = {
  marksPerBatch: 500,
  historyClassCount: 30,
  prefetchedPastDays: 7,
  prefetchedFutureDays: 14,
} as const;

/** What staff can choose. The server stores a guest's 'present' as 'makeup'. */
export const MARK_STATUSES = ['present', 'absent', 'excused'] as const;
export type MarkStatus = (typeof MARK_STATUSES)[number];

export const attendanceStatusShape = shape.enum([...MARK_STATUSES, 'makeup']);
export type AttendanceStatus = Infer<typeof attendanceStatusShape>;

/** An accepted mark is stored unless a newer record exists or "All present" meets a report. */
const markOutcomeShape = shape.enum([
  'accepted',
  'class_not_found',
  'class_cancelled',
  'class_in_future',
  'not_on_roster',
]);
export type MarkOutcome = Infer<typeof markOutcomeShape>;

function isValidInstant(value: string): boolean {
  return (
    isValidDate(value.slice(0, 10)) && /^T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{1,3})?Z$/.test(value.slice(10))
  );
}

const markShape = shape.object({
  classId: shape.id,
  childId: shape.id,
  status: shape.enum(MARK_STATUSES),
  /** The time of the tap by the server's clock, in ISO 8601 UTC. */
  markedAt: shape.instant,
  /** True when "All present" set the mark, and false for a tap on the child's row. */
  isAllPresent: shape.boolean,
});
export type Mark = Infer<typeof markShape>;

const MARK_VALIDATORS: Record<keyof Mark, (mark: Partial<Mark>) => boolean> = {
  classId: ({ classId }) => UUID_PATTERN.test(classId ?? ''),
  childId: ({ childId }) => UUID_PATTERN.test(childId ?? ''),
  status: ({ status }) => MARK_STATUSES.some((markStatus) => markStatus === status),
  markedAt: ({ markedAt }) => isValidInstant(markedAt ?? ''),
  isAllPresent: ({ isAllPresent }) => typeof isAllPresent === 'boolean',
};

function validateMarks(
  marks: (Partial<Mark> | null)[],
  { path, createError }: TestContext,
): true | ValidationError {
  const validators = Object.entries(MARK_VALIDATORS);
  for (const [index, mark] of marks.entries()) {
    const property = validators.find(([, isValid]) => !isValid(mark ?? {}))?.[0];
    if (property) {
      return createError({ path: `${path}[${index}].${property}`, message: createIssue('invalid') });
    }
  }
  return true;
}

// One test for the whole list: yup's validation of each property costs more than storing the marks.
const marksInput: Schema<Mark[]> = toYupSchema(
  field.list(toYupSchema(markShape), 1, ATTENDANCE_LIMITS.marksPerBatch),
)
  .clone({ strict: true, recursive: false })
  .test('marks', validateMarks);

const rosterEntryShape = shape.object({
  childId: shape.id,
  isGuest: shape.boolean,
  isReported: shape.boolean,
  status: shape.nullable(attendanceStatusShape),
  markedByName: shape.nullable(shape.string),
  markedAt: shape.nullable(localInstantShape),
});
export type RosterEntry = Infer<typeof rosterEntryShape>;

const rosterShape = shape.object({ ...classSummaryFields, entries: shape.array(rosterEntryShape) });
export type Roster = Infer<typeof rosterShape>;

const rosterChildShape = shape.object({
  id: shape.id,
  name: shape.string,
  safetyNote: shape.nullable(shape.string),
  guardians: shape.array(
    shape.object({
      name: shape.string,
      phone: shape.nullable(shape.string),
      email: shape.nullable(shape.string),
    }),
  ),
});
export type RosterChild = Infer<typeof rosterChildShape>;

const percentShape = shape.nullable(shape.integer);

const groupHistoryShape = shape.object({
  groupName: shape.string,
  /** The group's and the participants' percentages cover every class, not only those returned. */
  percent: percentShape,
  hasEarlierClasses: shape.boolean,
  classes: shape.array(
    shape.object({ id: shape.id, date: shape.date, startTime: shape.time, percent: percentShape }),
  ),
  participants: shape.array(
    shape.object({
      childId: shape.id,
      name: shape.string,
      isGuest: shape.boolean,
      percent: percentShape,
      /** One item for each of `classes`. */
      statuses: shape.array(shape.nullable(attendanceStatusShape)),
    }),
  ),
});
export type GroupHistory = Infer<typeof groupHistoryShape>;

const childRecordShape = shape.object({ ...classSummaryFields, attendanceStatus: attendanceStatusShape });
export type ChildAttendanceRecord = Infer<typeof childRecordShape>;

const childAttendanceShape = shape.object({
  percent: percentShape,
  attendedCount: shape.integer,
  markedCount: shape.integer,
  latestRecords: shape.array(childRecordShape),
  upcomingAbsences: shape.array(childRecordShape),
  makeups: shape.array(makeupShape),
});
export type ChildAttendance = Infer<typeof childAttendanceShape>;

export const attendanceRoutes = {
  getRoster: defineRoute({
    method: 'GET',
    path: '/api/classes/:classId/roster',
    summary: "Get a class's roster with its marks and the guardians' contacts",
    access: ['teacher', 'admin'],
    output: shape.object({ roster: rosterShape, children: shape.array(rosterChildShape) }),
  }),
  listTeacherRosters: defineRoute({
    method: 'GET',
    path: '/api/attendance/rosters',
    summary: "List the caller's classes of the past 7 and next 14 days with their rosters, for offline use",
    access: ['teacher'],
    output: shape.object({
      lastDate: shape.date,
      rosters: shape.array(rosterShape),
      children: shape.array(rosterChildShape),
    }),
  }),
  markAttendanceBulk: defineRoute({
    method: 'POST',
    path: '/api/attendance/mark_attendance_bulk',
    summary: 'Save a batch of marks and answer for each; a repeated batchId gets the first answer',
    access: ['teacher', 'admin'],
    input: object({ batchId: field.id, marks: marksInput }),
    output: shape.object({ outcomes: shape.array(markOutcomeShape) }),
    isAllowedAfterTrial: true,
    isRepeatable: true,
  }),
  getGroupHistory: defineRoute({
    method: 'GET',
    path: '/api/groups/:groupId/attendance',
    summary: "Get a group's attendance grid; offset counts classes back from today",
    access: ['teacher', 'admin'],
    input: object({
      offset: field.offset,
      classCount: field.integer(1, ATTENDANCE_LIMITS.historyClassCount).default(12),
    }),
    output: groupHistoryShape,
  }),
  getChildAttendance: defineRoute({
    method: 'GET',
    path: '/api/children/:childId/attendance',
    summary: "Get a child's attendance summary, reported absences and open make-ups",
    access: ['guardian', 'admin'],
    output: childAttendanceShape,
  }),
};
