import { routes } from '@attendance/contract';
import { allowRole, authorizeChild, authorizeGroup } from '../../core/access/objectRules';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { getChildAttendance } from './getChildAttendance';
import { getGroupHistory } from './getGroupHistory';
import { getRoster, listTeacherRosters, loadRoster } from './rosters';
import { lockMarkedClasses, saveMarks } from './saveMarks';

export const attendanceRoutes = [
  implementMemberRoute(routes.getRoster, {
    authorize: (context) => loadRoster(context, context.params.classId),
    handle: getRoster,
  }),

  implementMemberRoute(routes.listTeacherRosters, { authorize: allowRole, handle: listTeacherRosters }),

  implementMemberRoute(routes.markAttendanceBulk, {
    authorize: (context) => lockMarkedClasses(context, context.input.marks),
    handle: async (context, classIds) => ({ outcomes: await saveMarks(context, context.input, classIds) }),
  }),

  implementMemberRoute(routes.getGroupHistory, {
    authorize: authorizeGroup,
    handle: (context, group) => getGroupHistory(context, group, context.input),
  }),

  implementMemberRoute(routes.getChildAttendance, {
    authorize: authorizeChild,
    handle: (context, child) => getChildAttendance(context, child.id),
  }),
];
