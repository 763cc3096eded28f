import { object } from 'yup';
import { addDays, getWeekStart } from '../../core/dates';
import { createDateRangeRule, field } from '../../core/field';
import { defineRoute } from '../../core/route';
import { shape, type Infer, type Shape } from '../../core/shape';
import { headcountFields, classSummaryFields, classSummaryShape } from './classSummary';
import { dayOffShape, type DayOff } from './daysOff';

/** Both dates are inclusive. */
export interface ScheduleRange {
  firstDate: string;
  lastDate: string;
}

export function getWeekRange(date: string): ScheduleRange {
  const firstDate = getWeekStart(date);
  return { firstDate, lastDate: addDays(firstDate, 6) };
}

export interface Schedule<Item> extends ScheduleRange {
  classes: Item[];
  daysOff: DayOff[];
}

function createScheduleShape<Item>(item: Shape<Item>): Shape<Schedule<Item>> {
  return shape.object({
    firstDate: shape.date,
    lastDate: shape.date,
    classes: shape.array(item),
    daysOff: shape.array(dayOffShape),
  });
}

/** One child's class. Siblings in one class give two items with the same `id`. */
export const childClassShape = shape.object({
  ...classSummaryFields,
  childId: shape.id,
  childName: shape.string,
  /** True when the child attends as a make-up. */
  isGuest: shape.boolean,
  attendanceStatus: shape.nullable(shape.enum(['present', 'absent', 'excused', 'makeup'])),
  isAbsenceReported: shape.boolean,
});
export type ChildClass = Infer<typeof childClassShape>;

const teacherClassShape = shape.object({
  ...classSummaryFields,
  ...headcountFields,
});
export type TeacherClass = Infer<typeof teacherClassShape>;

const scheduleRangeInput = object({
  firstDate: field.optional(field.date),
  lastDate: field.optional(field.date),
}).test(createDateRangeRule('firstDate', 'lastDate'));

export const scheduleRoutes = {
  getGuardianSchedule: defineRoute({
    method: 'GET',
    path: '/api/schedules/guardian',
    summary: "List the classes of the caller's children; without both dates, from 2 weeks back to 8 ahead",
    access: ['guardian'],
    input: scheduleRangeInput,
    output: createScheduleShape(childClassShape),
  }),
  getTeacherSchedule: defineRoute({
    method: 'GET',
    path: '/api/schedules/teacher',
    summary: "List the caller's own and covered classes; without both dates, from 2 weeks back to 8 ahead",
    access: ['teacher'],
    input: scheduleRangeInput,
    output: createScheduleShape(teacherClassShape),
  }),
  getTimetableWeek: defineRoute({
    method: 'GET',
    path: '/api/schedules/school',
    summary: "List the school's classes in the week that contains a date",
    access: ['admin'],
    input: object({
      date: field.date,
      locationId: field.optional(field.id),
      roomId: field.optional(field.id),
      teacherId: field.optional(field.id),
      groupId: field.optional(field.id),
    }),
    output: createScheduleShape(classSummaryShape),
  }),
};
