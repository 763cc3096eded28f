import { routes } from '@attendance/contract';
import { enterSchoolScope } from '../../core/access/schoolScope';
import { implementMemberRoute, implementUserRoute } from '../../core/http/implementRoute';
import { findSchoolIdByCode, redeemJoinCode } from '../../features/joinCodes';
import { loadMembership, loadUserMemberships } from '../../features/members';
import { acceptInvitation } from './acceptInvitation';
import { grantRole, revokeMemberships } from './roles';

export const membershipChangeRoutes = [
  implementUserRoute(routes.joinSchool, async (context) => {
    const { unscopedDb, user, input, now } = context;
    const scope = await enterSchoolScope(context, await findSchoolIdByCode(unscopedDb, input.code, now));
    const { role, groupId } = await redeemJoinCode(scope, input.code, user.id);
    return grantRole(scope, { userId: user.id, role, groupIds: groupId ? [groupId] : [] });
  }),

  implementUserRoute(routes.acceptInvitation, (context) => acceptInvitation(context, context.input.token)),

  implementMemberRoute(routes.grantRole, {
    authorize: (context) => loadUserMemberships(context, context.params.userId),
    handle: (context) => {
      const { params, input } = context;
      return grantRole(context, { userId: params.userId, role: input.role, groupIds: input.groupIds ?? [] });
    },
  }),

  implementMemberRoute(routes.revokeRole, {
    authorize: (context) => loadMembership(context, context.params.membershipId),
    handle: (context, membership) => revokeMemberships(context, [membership.id]),
  }),

  implementMemberRoute(routes.removeMember, {
    authorize: (context) => loadUserMemberships(context, context.params.userId),
    handle: (context, memberships) =>
      revokeMemberships(
        context,
        memberships.map(({ id }) => id),
      ),
  }),
];
