import { routes } from '@attendance/contract';
import { allowRole } from '../../core/access/objectRules';
import { requireFound } from '../../core/errors';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { createGroups } from './createGroups';
import { listActiveGroups, listArchivedGroups } from './listGroups';

export const groupsRoutes = [
  implementMemberRoute(routes.listGroups, {
    authorize: allowRole,
    handle: (context) => (context.input.isArchived ? listArchivedGroups(context) : listActiveGroups(context)),
  }),

  implementMemberRoute(routes.createGroup, {
    authorize: allowRole,
    handle: async (context) => {
      const [groupId] = await createGroups(context, [context.input]);
      return { id: requireFound(groupId, 'Group') };
    },
  }),
];
