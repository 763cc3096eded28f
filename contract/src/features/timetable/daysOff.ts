import { object } from 'yup';
import { createDateRangeRule, field } from '../../core/field';
import { LANGUAGES } from '../../core/language';
import { defineRoute } from '../../core/route';
import { shape, type Infer } from '../../core/shape';
import { clashOverrideInput } from './clashes';
import { classCountShape } from './classSummary';

const MAX_DAY_OFF_DAYS = 100;
const MAX_DAYS_OFF_PER_REQUEST = 20;

export const dayOffRangeInput = object({
  firstDate: field.date,
  lastDate: field.date,
  /** Null closes the whole school. */
  locationId: field.optional(field.id),
}).test(createDateRangeRule('firstDate', 'lastDate', MAX_DAY_OFF_DAYS));
export type DayOffRange = Infer<typeof dayOffRangeInput>;

export const dayOffInput = dayOffRangeInput.shape({ name: field.name });
export type DayOffInput = Infer<typeof dayOffInput>;

export const dayOffShape = shape.object({
  id: shape.id,
  name: shape.string,
  firstDate: shape.date,
  lastDate: shape.date,
  /** Null when the whole school is closed. */
  locationName: shape.nullable(shape.string),
});
export type DayOff = Infer<typeof dayOffShape>;

const publicHolidayShape = shape.object({
  date: shape.date,
  name: shape.string,
  /** True when a day off already closes the whole school. */
  isClosed: shape.boolean,
  classCount: shape.integer,
});
export type PublicHoliday = Infer<typeof publicHolidayShape>;

export const dayOffRoutes = {
  listDaysOff: defineRoute({
    method: 'GET',
    path: '/api/days-off',
    summary: 'List the days off that have not ended',
    access: ['admin'],
    input: object({ offset: field.offset }),
    output: shape.page(dayOffShape),
  }),
  previewDayOff: defineRoute({
    method: 'GET',
    path: '/api/days-off/preview',
    summary: 'Count the classes that a day off would cancel',
    access: ['admin'],
    input: dayOffRangeInput,
    output: classCountShape,
  }),
  createDaysOff: defineRoute({
    method: 'POST',
    path: '/api/days-off',
    summary: 'Close date ranges and cancel their upcoming classes, with one notification a person',
    access: ['admin'],
    input: object({ daysOff: field.list(dayOffInput.required(), 1, MAX_DAYS_OFF_PER_REQUEST) }),
    output: classCountShape,
  }),
  deleteDayOff: defineRoute({
    method: 'DELETE',
    path: '/api/days-off/:dayOffId',
    summary: 'Delete a day off and restore the upcoming classes that it cancelled or skipped',
    access: ['admin'],
    input: clashOverrideInput,
  }),
  listPublicHolidays: defineRoute({
    method: 'GET',
    path: '/api/public-holidays',
    summary: "List Poland's public holidays of the next 12 months",
    access: ['admin'],
    input: object({ language: field.enum(LANGUAGES) }),
    output: shape.array(publicHolidayShape),
  }),
};
