import { routes } from '@attendance/contract';
import { allowRole } from '../../core/access/objectRules';
import { implementMemberRoute, implementPublicRoute } from '../../core/http/implementRoute';
import { assertRowsExist, loadInvitation } from './access';
import { inviteGuardians, listUninvitedGuardianIds } from './guardianInvitations';
import { createQuotaError } from './invitationQuota';
import { findInvitation } from './redeemInvitation';
import { inviteStaff, listStaffInvitations, resendInvitation } from './staffInvitations';

export const invitationsRoutes = [
  implementMemberRoute(routes.inviteGuardians, {
    authorize: (context) => assertRowsExist(context, 'guardians', context.input.guardianIds ?? []),
    handle: async (context) => {
      const guardianIds = context.input.guardianIds ?? (await listUninvitedGuardianIds(context));
      const result = await inviteGuardians(context, guardianIds);
      if (result.invitedCount === 0 && result.overLimitCount > 0) {
        throw createQuotaError(result.dailyLimit);
      }
      return result;
    },
  }),

  implementMemberRoute(routes.inviteStaff, {
    authorize: (context) => assertRowsExist(context, 'groups', context.input.groupIds ?? []),
    handle: (context) => inviteStaff(context, context.input),
  }),

  implementMemberRoute(routes.listStaffInvitations, { authorize: allowRole, handle: listStaffInvitations }),

  implementMemberRoute(routes.resendInvitation, {
    authorize: (context) => loadInvitation(context, context.params.invitationId),
    handle: (context, invitation) => resendInvitation(context, invitation.id),
  }),

  implementMemberRoute(routes.revokeInvitation, {
    authorize: (context) => loadInvitation(context, context.params.invitationId),
    handle: async ({ db }, invitation) => {
      await db.deleteFrom('invitations').where('id', '=', invitation.id).execute();
    },
  }),

  implementPublicRoute(routes.previewInvitation, ({ input }, { unscopedDb, clock }) =>
    findInvitation(unscopedDb, input.token, clock.now()),
  ),
];
