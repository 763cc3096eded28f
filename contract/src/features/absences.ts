import { object } from 'yup';
import { createDateRangeRule, field } from '../core/field';
import { defineRoute } from '../core/route';
import { localInstantShape, shape, type Infer } from '../core/shape';
import { attendanceStatusShape } from './attendance';
import { makeupShape } from './makeups';
import { classSummaryFields } from './timetable';

export const absencesErrors = {
  absence_class_started: 409,
  absence_class_cancelled: 409,
  absence_seat_taken: 409,
  absence_range_empty: 409,
} as const;

const MAX_ABSENCE_RANGE_DAYS = 90;

export const absenceRangeInput = object({ firstDate: field.date, lastDate: field.date }).test(
  createDateRangeRule('firstDate', 'lastDate', MAX_ABSENCE_RANGE_DAYS),
);

const classParticipationShape = shape.object({
  childId: shape.id,
  childName: shape.string,
  status: shape.nullable(attendanceStatusShape),
  isReported: shape.boolean,
  isReportLate: shape.boolean,
  /** The make-up for missing this class. */
  makeup: shape.nullable(makeupShape),
  /** The make-up that is booked in this class, when the child is a guest. */
  booking: shape.nullable(makeupShape),
});
export type ClassParticipation = Infer<typeof classParticipationShape>;

const familyClassShape = shape.object({
  ...classSummaryFields,
  /** The last instant at which a report earns a make-up. */
  makeupDeadline: localInstantShape,
  participations: shape.array(classParticipationShape),
});
export type FamilyClass = Infer<typeof familyClassShape>;

const absenceReportShape = shape.object({ classCount: shape.integer, makeupCount: shape.integer });
export type AbsenceReport = Infer<typeof absenceReportShape>;

export const absencesRoutes = {
  getFamilyClass: defineRoute({
    method: 'GET',
    path: '/api/classes/:classId/absences',
    summary: "Get a class with the reports and make-ups of the caller's children, or of one child",
    access: ['guardian', 'admin'],
    input: object({ childId: field.optional(field.id) }),
    output: familyClassShape,
  }),
  reportAbsence: defineRoute({
    method: 'POST',
    path: '/api/classes/:classId/absences',
    summary: "Report a child's absence from a class that has not started",
    access: ['guardian', 'admin'],
    input: object({ childId: field.id }),
    output: absenceReportShape,
    isAllowedAfterTrial: true,
  }),
  undoAbsence: defineRoute({
    method: 'DELETE',
    path: '/api/classes/:classId/absences/:childId',
    summary: 'Undo an absence report and cancel the make-up that it earned',
    access: ['guardian', 'admin'],
    isAllowedAfterTrial: true,
  }),
  reportAbsenceRange: defineRoute({
    method: 'POST',
    path: '/api/children/:childId/absences',
    summary: "Report a child's absence from every upcoming class in a range of dates",
    access: ['guardian', 'admin'],
    input: absenceRangeInput,
    output: absenceReportShape,
    isAllowedAfterTrial: true,
  }),
};
