import { object } from 'yup';
import { createDateRangeRule, field } from '../core/field';
import { LANGUAGES } from '../core/language';
import { defineRoute } from '../core/route';
import type { Infer } from '../core/shape';

export const exportsErrors = { export_too_large: 422 } as const;

export const MAX_EXPORT_ROW_COUNT = 100_000;

export const TABLE_FORMATS = ['xlsx', 'csv'] as const;
export type TableFormat = (typeof TABLE_FORMATS)[number];

export const exportInput = object({
  format: field.enum(TABLE_FORMATS),
  /** The language of the headings, the statuses and the file name. */
  language: field.enum(LANGUAGES),
});
export type ExportInput = Infer<typeof exportInput>;

const periodExportInput = exportInput
  .shape({ firstDate: field.date, lastDate: field.date })
  .test(createDateRangeRule('firstDate', 'lastDate'));
export type PeriodExportInput = Infer<typeof periodExportInput>;

export const attendanceExportInput = periodExportInput.shape({ groupId: field.optional(field.id) });
export const monthExportInput = exportInput.shape({ month: field.month });
export const surveyExportInput = exportInput.shape({ postId: field.id });

// POST, because each export records an audit event.
const EXPORT_ROUTE = {
  method: 'POST',
  access: ['admin'],
  output: 'file',
  isAllowedAfterTrial: true,
} as const;

export const exportsRoutes = {
  exportFamilies: defineRoute({
    ...EXPORT_ROUTE,
    path: '/api/exports/families',
    summary: 'Export current children with their guardians, groups and balances, as the import reads them',
    input: exportInput,
  }),
  exportAttendance: defineRoute({
    ...EXPORT_ROUTE,
    path: '/api/exports/attendance',
    summary: 'Export the attendance records of a period',
    input: attendanceExportInput,
  }),
  exportCharges: defineRoute({
    ...EXPORT_ROUTE,
    path: '/api/exports/charges',
    summary: 'Export the charges of the months that a period touches',
    input: periodExportInput,
  }),
  exportPayments: defineRoute({
    ...EXPORT_ROUTE,
    path: '/api/exports/payments',
    summary: 'Export the payments and refunds of a period',
    input: periodExportInput,
  }),
  exportArrears: defineRoute({
    ...EXPORT_ROUTE,
    path: '/api/exports/arrears',
    summary: "Export today's arrears by family",
    input: exportInput,
  }),
  exportSurveyAnswers: defineRoute({
    ...EXPORT_ROUTE,
    path: '/api/exports/survey-answers',
    summary: "Export each respondent's answers to a survey",
    input: surveyExportInput,
  }),
  exportTeacherHours: defineRoute({
    ...EXPORT_ROUTE,
    path: '/api/exports/teacher-hours',
    summary: "Export each teacher's classes and hours in a month",
    input: monthExportInput,
  }),
};
