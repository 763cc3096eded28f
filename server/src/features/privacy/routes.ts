import { routes } from '@attendance/contract';
import { authorizeGuardian } from '../../core/access/objectRules';
import { implementMemberRoute, implementUserRoute } from '../../core/http/implementRoute';
import { confirmPassword } from '../auth';
import { exportAccount } from './exportAccount';
import { exportFamily } from './exportFamily';

export const privacyRoutes = [
  implementUserRoute(routes.exportOwnData, async (context) => {
    await confirmPassword(context.unscopedDb, context.user.id, context.input.password);
    return exportAccount(context);
  }),

  implementMemberRoute(routes.exportFamily, { authorize: authorizeGuardian, handle: exportFamily }),
];
