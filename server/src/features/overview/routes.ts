import { routes } from '@attendance/contract';
import { requireGuardianId } from '../../core/access/memberScope';
import { allowRole, authorizeGuardian } from '../../core/access/objectRules';
import { recordAuditEvent } from '../../core/audit';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { listAbsentees } from './absentees';
import { getDashboard } from './getDashboard';
import { getHome } from './getHome';
import { listGroupAttendance } from './listGroupAttendance';
import { listUnmarkedClasses } from './unmarkedClasses';

export const overviewRoutes = [
  implementMemberRoute(routes.getHome, { authorize: requireGuardianId, handle: getHome }),

  implementMemberRoute(routes.getDashboard, { authorize: allowRole, handle: getDashboard }),

  implementMemberRoute(routes.listGroupAttendance, {
    authorize: allowRole,
    handle: (context) => listGroupAttendance(context, context.input.offset),
  }),

  implementMemberRoute(routes.listUnmarkedClasses, {
    authorize: allowRole,
    handle: (context) => listUnmarkedClasses(context, context.input.offset),
  }),

  implementMemberRoute(routes.listAbsentees, {
    authorize: allowRole,
    handle: (context) => listAbsentees(context, context.input.offset),
  }),

  implementMemberRoute(routes.startGuardianPreview, {
    authorize: authorizeGuardian,
    handle: (context, guardian) =>
      recordAuditEvent(context, { action: 'guardian_previewed', guardianId: guardian.id }),
  }),
];
