import { routes } from '@attendance/contract';
import { authorizeGroup } from '../../core/access/objectRules';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { updateGroup } from '../../features/groups';

export const groupChangesRoutes = [
  implementMemberRoute(routes.updateGroup, {
    authorize: authorizeGroup,
    handle: (context, group) => updateGroup(context, group.id, context.input),
  }),
];
