import type { Infer, StaffInvitation, staffInvitationInput } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { isAnyId } from '../../core/db/queryHelpers';
import { ApiError } from '../../core/errors';
import { enqueueJobs } from '../../core/jobs/job';
import { toLocalInstant } from '../../core/timeZone';
import { getRenewalColumns, sendInvitationJob } from './invitationMail';
import { reserveOneInvitationMail } from './invitationQuota';

const MAX_OPEN_STAFF_INVITATIONS = 100;

export async function listStaffInvitations({ db, now, school }: SchoolScope): Promise<StaffInvitation[]> {
  const invitations = await db
    .selectFrom('invitations')
    .select(['id', 'email', 'role', 'expiresAt'])
    .where('guardianId', 'is', null)
    .where('acceptedAt', 'is', null)
    .orderBy('email')
    .orderBy('role')
    .execute();
  return invitations.map(({ expiresAt, ...invitation }) => ({
    ...invitation,
    expiresAt: toLocalInstant(expiresAt, school.timeZone),
    isExpired: expiresAt <= now,
  }));
}

/** Never reads `users`, so neither the response nor its timing shows whether `email` has an account. */
export async function inviteStaff(
  scope: SchoolScope,
  { email, role, groupIds }: Infer<typeof staffInvitationInput>,
): Promise<void> {
  const { db, now } = scope;
  await reserveOneInvitationMail(scope);
  const renewalColumns = { ...getRenewalColumns(now), groupIds: groupIds ?? [] };
  const invitations = await db
    .insertInto('invitations')
    .values({ email, role, groupIds: renewalColumns.groupIds, expiresAt: renewalColumns.expiresAt })
    .onConflict((conflict) =>
      conflict
        .columns(['schoolId', 'email', 'role'])
        .where('guardianId', 'is', null)
        .doUpdateSet(renewalColumns),
    )
    .returning(['id', 'revision'])
    .execute();
  if ((await listStaffInvitations(scope)).length > MAX_OPEN_STAFF_INVITATIONS) {
    throw new ApiError(
      'too_many_invitations',
      `A school can have at most ${MAX_OPEN_STAFF_INVITATIONS} open staff invitations`,
      { details: { max: MAX_OPEN_STAFF_INVITATIONS } },
    );
  }
  await enqueueJobs(db, sendInvitationJob, invitations);
  await recordAuditEvent(scope, { action: 'staff_invited', role });
}

export async function resendInvitation(scope: SchoolScope, invitationId: string): Promise<void> {
  const { db, now } = scope;
  await reserveOneInvitationMail(scope);
  const invitations = await db
    .updateTable('invitations')
    .set(getRenewalColumns(now))
    .where('id', '=', invitationId)
    .where('acceptedAt', 'is', null)
    .returning(['id', 'revision'])
    .execute();
  await enqueueJobs(db, sendInvitationJob, invitations);
}

/** Deletes the invitations that would restore `membershipIds`, matched by role and account address. */
export async function revokeStaffInvitations(
  { db }: SchoolScope,
  membershipIds: readonly string[],
): Promise<void> {
  await db
    .deleteFrom('invitations')
    .using('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .where(isAnyId('memberships.id', membershipIds))
    .whereRef('invitations.email', '=', 'users.email')
    .whereRef('invitations.role', '=', 'memberships.role')
    .where('invitations.guardianId', 'is', null)
    .execute();
}
