import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import { isAnyId } from '../../core/db/queryHelpers';
import { enqueueJobs } from '../../core/jobs/job';
import { resumeGuardianMail } from '../families';
import { getRenewalColumns, sendInvitationJob } from './invitationMail';
import { reserveInvitationMails } from './invitationQuota';

interface BulkInvitationResult {
  invitedCount: number;
  /** The guardians who were not invited because the school reached `dailyLimit`. */
  overLimitCount: number;
  dailyLimit: number;
}

/**
 * Queues as many invitations as fit in the school's daily limit, and voids their earlier links.
 * Guardians who have a login, have no e-mail address or are archived are skipped.
 */
export async function inviteGuardians(
  scope: SchoolScope,
  guardianIds: readonly string[],
): Promise<BulkInvitationResult> {
  const { db, now } = scope;
  await lockSchool(scope);
  const eligibleGuardians = await db
    .selectFrom('guardians')
    .select('id')
    .where(isAnyId('id', guardianIds))
    .where('userId', 'is', null)
    .where('email', 'is not', null)
    .where('archivedAt', 'is', null)
    .orderBy('name')
    .execute();
  const { reservedCount, dailyLimit } = await reserveInvitationMails(scope, eligibleGuardians.length);
  const invitedIds = eligibleGuardians.slice(0, reservedCount).map(({ id }) => id);

  const renewalColumns = getRenewalColumns(now);
  const invitations = await db
    .insertInto('invitations')
    .columns(['guardianId', 'email', 'role', 'expiresAt'])
    .expression(
      sql`select id, email, 'guardian', ${renewalColumns.expiresAt} from guardians
        where ${isAnyId('id', invitedIds)} and email is not null`,
    )
    .onConflict((conflict) =>
      conflict
        .column('guardianId')
        .doUpdateSet((eb) => ({ ...renewalColumns, email: eb.ref('excluded.email') })),
    )
    .returning(['id', 'revision'])
    .execute();
  await enqueueJobs(db, sendInvitationJob, invitations);
  await resumeGuardianMail(scope, invitedIds);
  return {
    invitedCount: invitations.length,
    overLimitCount: eligibleGuardians.length - reservedCount,
    dailyLimit,
  };
}

/**
 * Lists the guardians without a login or a valid invitation to their current address.
 * Those whose access was revoked are omitted, so that a bulk invitation cannot readmit them.
 */
export async function listUninvitedGuardianIds({ db, now }: SchoolScope): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select g.id from guardians g
    where g.user_id is null and not g.is_access_ended
      and not exists (
        select from invitations i
        where i.guardian_id = g.id and i.email = g.email and (i.expires_at > ${now} or i.accepted_at is not null))
      and not exists (
        select from memberships m join users u on u.id = m.user_id
        where u.email = g.email and m.role = 'guardian' and m.ended_at is not null)`.execute(db);
  return rows.map(({ id }) => id);
}
