import { routes } from '@attendance/contract';
import { authorizeGuardian } from '../../core/access/objectRules';
import { recordAuditEvent } from '../../core/audit';
import { implementMemberRoute } from '../../core/http/implementRoute';

export const overviewRoutes = [
  implementMemberRoute(routes.startGuardianPreview, {
    authorize: authorizeGuardian,
    handle: (context, guardian) =>
      recordAuditEvent(context, { action: 'guardian_previewed', guardianId: guardian.id }),
  }),
];
