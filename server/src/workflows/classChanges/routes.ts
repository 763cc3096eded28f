import { routes } from '@attendance/contract';
import type { MemberScope } from '../../core/access/memberScope';
import { allowRole, loadGroup } from '../../core/access/objectRules';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { loadRoom } from '../../features/locations';
import { lockClass, lockDayOff, lockSeries, type ClassRow } from '../../features/timetable';
import { cancelClass, createClass, restoreClass, setSubstitute, updateClass } from './changeClass';
import { createDaysOff, deleteDayOff } from './changeDaysOff';
import { createSeries, setSeriesEnd, updateFollowingClasses } from './changeSeries';
import { deleteClass, deleteSeries } from './removeClasses';

function authorizeClassChange(context: MemberScope & { params: { classId: string } }): Promise<ClassRow> {
  return lockClass(context, context.params.classId);
}

async function authorizeGroupAndRoom(
  context: MemberScope & { input: { groupId: string; roomId: string } },
): Promise<void> {
  await loadGroup(context, context.input.groupId);
  await loadRoom(context, context.input.roomId);
}

export const classChangesRoutes = [
  implementMemberRoute(routes.createClass, {
    authorize: authorizeGroupAndRoom,
    handle: (context) => createClass(context, context.input),
  }),

  implementMemberRoute(routes.updateClass, {
    authorize: authorizeClassChange,
    handle: (context, current) => updateClass(context, current, context.input),
  }),

  implementMemberRoute(routes.updateFollowingClasses, {
    authorize: authorizeClassChange,
    handle: (context, firstClass) => updateFollowingClasses(context, firstClass, context.input),
  }),

  implementMemberRoute(routes.setSubstitute, {
    authorize: authorizeClassChange,
    handle: (context, firstClass) => setSubstitute(context, firstClass, context.input),
  }),

  implementMemberRoute(routes.cancelClass, {
    authorize: authorizeClassChange,
    handle: (context, current) => cancelClass(context, current.id, context.input.reason),
  }),

  implementMemberRoute(routes.restoreClass, {
    authorize: authorizeClassChange,
    handle: (context, current) => restoreClass(context, current, context.input),
  }),

  implementMemberRoute(routes.deleteClass, { authorize: authorizeClassChange, handle: deleteClass }),

  implementMemberRoute(routes.createSeries, {
    authorize: authorizeGroupAndRoom,
    handle: (context) => createSeries(context, context.input),
  }),

  implementMemberRoute(routes.setSeriesEnd, {
    authorize: (context) => lockSeries(context, context.params.seriesId),
    handle: (context, series) => setSeriesEnd(context, series, context.input),
  }),

  implementMemberRoute(routes.deleteSeries, {
    authorize: (context) => lockSeries(context, context.params.seriesId),
    handle: deleteSeries,
  }),

  implementMemberRoute(routes.createDaysOff, {
    authorize: allowRole,
    handle: (context) => createDaysOff(context, context.input.daysOff),
  }),

  implementMemberRoute(routes.deleteDayOff, {
    authorize: (context) => lockDayOff(context, context.params.dayOffId),
    handle: (context, dayOff) => deleteDayOff(context, dayOff, context.input),
  }),
];
