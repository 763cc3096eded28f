import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';

/** Collects a guardian's contacts and payments, without the payments created after `accessEndedAt`. */
export async function collectGuardianRecord(
  { db }: SchoolScope,
  guardianId: string,
  accessEndedAt?: Date,
): Promise<object> {
  const guardian = await db
    .selectFrom('guardians')
    .select(['name', 'email', 'phone', 'transferReference', 'createdAt', 'archivedAt'])
    .where('id', '=', guardianId)
    .executeTakeFirstOrThrow();
  const payments = await db
    .selectFrom('payments')
    .select(['amount', 'method', 'provider', 'isSandbox', 'status', 'createdAt', 'paidAt'])
    .select(['note', 'voidReason'])
    .where('guardianId', '=', guardianId)
    .where((eb) => (accessEndedAt ? eb('createdAt', '<=', accessEndedAt) : eb.lit(true)))
    .orderBy('entryNumber')
    .execute();
  return { guardian, payments };
}

/**
 * Skips a record whose address has changed, because its invitation may have reached the wrong person.
 * The end of access comes from the audit log, because rejoining clears the membership's `ended_at`.
 */
export async function collectFormerGuardianRecords(scope: SchoolScope, userId: string): Promise<object[]> {
  const { rows } = await sql<{ id: string; accessEndedAt: Date }>`
    select g.id, max(event.created_at) as access_ended_at
    from guardians g
    join users on users.id = g.former_user_id and users.email = g.email
    join memberships m on m.user_id = users.id and m.role = 'guardian'
    join audit_events event on event.membership_id = m.id and event.action = 'role_revoked'
    where g.former_user_id = ${userId}
    group by g.id
    order by g.created_at`.execute(scope.db);
  const records = [];
  for (const { id, accessEndedAt } of rows) {
    records.push(await collectGuardianRecord(scope, id, accessEndedAt));
  }
  return records;
}
