import { routes } from '@attendance/contract';
import { requireGuardianId } from '../../core/access/memberScope';
import { allowRole } from '../../core/access/objectRules';
import { implementMemberRoute } from '../../core/http/implementRoute';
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
];
