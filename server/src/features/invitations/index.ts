import type { Feature } from '../../core/feature';
import { sendInvitationJob } from './invitationMail';
import { invitationsRoutes } from './routes';

export { inviteGuardians, listUninvitedGuardianIds } from './guardianInvitations';
export { findInvitation, redeemInvitation } from './redeemInvitation';
export { revokeStaffInvitations } from './staffInvitations';

export const invitationsFeature: Feature = { routes: invitationsRoutes, jobs: [sendInvitationJob] };
