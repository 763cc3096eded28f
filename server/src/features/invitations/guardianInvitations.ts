import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import { enqueueJobs } from '../../core/jobs/job';
import { getRenewalColumns, sendInvitationJob } from './invitationMail';

/**
 * Queues invitations, voiding earlier links, and returns their count.
 * Guardians who have a login, have no e-mail address or are archived are skipped.
 */
export async function inviteGuardians(
  { db, now }: SchoolScope,
  guardianIds: readonly string[],
): Promise<number> {
  const renewalColumns = getRenewalColumns(now);
  const invitations = await db
    .insertInto('invitations')
    .columns(['guardianId', 'email', 'role', 'expiresAt'])
    .expression(
      db
        .selectFrom('guardians')
        .select([
          'id',
          'email',
          sql.lit('guardian').as('role'),
          sql`${renewalColumns.expiresAt}::timestamptz`.as('expiresAt'),
        ])
        .where(isAnyId('id', guardianIds))
        .where('userId', 'is', null)
        .where('email', 'is not', null)
        .where('archivedAt', 'is', null)
        .orderBy('id'),
    )
    .onConflict((conflict) =>
      conflict
        .column('guardianId')
        .doUpdateSet((eb) => ({ ...renewalColumns, email: eb.ref('excluded.email') })),
    )
    .returning(['id', 'revision'])
    .execute();
  await enqueueJobs(db, sendInvitationJob, invitations);
  return invitations.length;
}

/**
 * Lists the guardians without a login or a valid invitation to their current address.
 * Those whose access was revoked are omitted, so that a bulk invitation cannot readmit them.
 */
export async function listUninvitedGuardianIds({ db, now }: SchoolScope): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select g.id from guardians g
    where g.user_id is null
      and not exists (
        select from invitations i
        where i.guardian_id = g.id and i.email = g.email and (i.expires_at > ${now} or i.accepted_at is not null))
      and not exists (
        select from memberships m join users u on u.id = m.user_id
        where u.email = g.email and m.role = 'guardian' and m.ended_at is not null)`.execute(db);
  return rows.map(({ id }) => id);
}
