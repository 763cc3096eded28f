import { routes } from '@attendance/contract';
import { allowRole } from '../../core/access/objectRules';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { listAuditEvents } from './listAuditEvents';

export const auditRoutes = [
  implementMemberRoute(routes.listAuditEvents, {
    authorize: allowRole,
    handle: (context) => listAuditEvents(context, context.input),
  }),
];
