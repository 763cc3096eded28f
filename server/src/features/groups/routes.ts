import { routes } from '@attendance/contract';
import { allowRole, authorizeGroup } from '../../core/access/objectRules';
import { requireFound } from '../../core/errors';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { deleteGroup, restoreGroup } from './archiveGroup';
import { createGroups } from './createGroups';
import { getGroup } from './getGroup';
import { listActiveGroups, listArchivedGroups } from './listGroups';
import { listParticipants } from './listParticipants';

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

  implementMemberRoute(routes.getGroup, {
    authorize: authorizeGroup,
    handle: (context, group) => getGroup(context, group.id),
  }),

  implementMemberRoute(routes.restoreGroup, {
    authorize: authorizeGroup,
    handle: (context, group) => restoreGroup(context, group.id),
  }),

  implementMemberRoute(routes.deleteGroup, {
    authorize: authorizeGroup,
    handle: (context, group) => deleteGroup(context, group.id),
  }),

  implementMemberRoute(routes.listTeacherGroups, { authorize: allowRole, handle: listActiveGroups }),

  implementMemberRoute(routes.getParticipants, {
    authorize: authorizeGroup,
    handle: async (context, group) => ({
      groupName: group.name,
      participants: await listParticipants(context, group.id),
    }),
  }),
];
