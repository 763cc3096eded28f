import { routes } from '@attendance/contract';
import { authorizeGroup } from '../../core/access/objectRules';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { archiveGroup, changeGroup } from './changeGroup';

export const groupChangesRoutes = [
  implementMemberRoute(routes.updateGroup, {
    authorize: authorizeGroup,
    handle: (context, group) => changeGroup(context, group.id, context.input),
  }),

  implementMemberRoute(routes.archiveGroup, {
    authorize: authorizeGroup,
    handle: (context, group) => archiveGroup(context, group.id),
  }),
];
