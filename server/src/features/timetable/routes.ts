import { routes } from '@attendance/contract';
import { requireGuardianId } from '../../core/access/memberScope';
import { allowRole, authorizeGroup } from '../../core/access/objectRules';
import { fetchPage } from '../../core/db/queryHelpers';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { selectDaysOff } from './dayOffSummaries';
import { countClosedClasses } from './daysOff';
import { getManagedClass } from './getManagedClass';
import { listGroupSeries } from './listGroupSeries';
import { listPublicHolidays } from './publicHolidays';
import { getGuardianSchedule, getTeacherSchedule, getTimetableWeek, resolveScheduleRange } from './schedules';

export const timetableRoutes = [
  implementMemberRoute(routes.getGuardianSchedule, {
    authorize: requireGuardianId,
    handle: (context, guardianId) =>
      getGuardianSchedule(context, guardianId, resolveScheduleRange(context.today, context.input)),
  }),

  implementMemberRoute(routes.getTeacherSchedule, {
    authorize: allowRole,
    handle: (context) =>
      getTeacherSchedule(context, context.member.id, resolveScheduleRange(context.today, context.input)),
  }),

  implementMemberRoute(routes.getTimetableWeek, {
    authorize: allowRole,
    handle: (context) => getTimetableWeek(context, context.input),
  }),

  implementMemberRoute(routes.getManagedClass, {
    authorize: (context) => getManagedClass(context, context.params.classId),
    handle: (_context, managedClass) => Promise.resolve(managedClass),
  }),

  implementMemberRoute(routes.listGroupSeries, {
    authorize: authorizeGroup,
    handle: (context, group) => listGroupSeries(context, group.id),
  }),

  implementMemberRoute(routes.listDaysOff, {
    authorize: allowRole,
    handle: (context) =>
      fetchPage(selectDaysOff(context).where('lastDate', '>=', context.today), context.input.offset),
  }),

  implementMemberRoute(routes.previewDayOff, {
    authorize: allowRole,
    handle: (context) => countClosedClasses(context, context.input),
  }),

  implementMemberRoute(routes.listPublicHolidays, {
    authorize: allowRole,
    handle: (context) => listPublicHolidays(context, context.input.language),
  }),
];
