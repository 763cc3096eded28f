import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import { isAnyId } from '../../core/db/queryHelpers';
import { requireFound } from '../../core/errors';
import { generateCode } from '../../core/secrets';
import { assertCurrentGuardians } from './currentRecords';

// Row-level security exposes a user only through a membership, so callers create that first.

export async function findGuardianIdOfUser({ db }: SchoolScope, userId: string): Promise<string | null> {
  const guardian = await db
    .selectFrom('guardians')
    .select('id')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return guardian?.id ?? null;
}

/** Returns the id of the user's guardian record, which is created from their profile or restored. */
export async function ensureGuardianForUser({ db, now }: SchoolScope, userId: string): Promise<string> {
  const { rows } = await sql<{ id: string }>`
    insert into guardians (user_id, name, email, phone, transfer_reference, created_at)
    select id, display_name, email, phone, ${generateCode()}, ${now} from users where id = ${userId}
    on conflict (user_id, school_id) do update set archived_at = null
    returning id`.execute(db);
  return requireFound(rows[0], 'User').id;
}

/** Attaches a record without a login to a user who has no guardian record in this school. */
export async function claimGuardian({ db }: SchoolScope, guardianId: string, userId: string): Promise<void> {
  const guardian = await db
    .updateTable('guardians')
    .from('users')
    .set((eb) => ({
      userId,
      email: eb.ref('users.email'),
      // The profile's number may have been entered by someone else who registered the address.
      phone: eb.fn.coalesce('guardians.phone', 'users.phone'),
    }))
    .where('users.id', '=', userId)
    .where('guardians.id', '=', guardianId)
    .where('guardians.userId', 'is', null)
    .where('guardians.archivedAt', 'is', null)
    .returning('guardians.id')
    .executeTakeFirst();
  requireFound(guardian, 'Guardian');
}

/** Leaves the users' guardian records without a login, so that rejoining does not restore access. */
export async function detachGuardianLogins({ db }: SchoolScope, userIds: readonly string[]): Promise<void> {
  await db.updateTable('guardians').set({ userId: null }).where(isAnyId('userId', userIds)).execute();
}

/** A record gets no mail from the end of its login until this is called for a new invitation. */
export async function resumeGuardianMail({ db }: SchoolScope, guardianIds: readonly string[]): Promise<void> {
  await db
    .updateTable('guardians')
    .set({ isAccessEnded: false })
    .where(isAnyId('id', guardianIds))
    .where('isAccessEnded', '=', true)
    .execute();
}

/**
 * Moves the children of `sourceId`, a record without a login, to `targetId` and archives the source.
 * The caller then transfers the source's payments.
 */
export async function mergeGuardianRecords(
  scope: SchoolScope,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const { db, now } = scope;
  await lockSchool(scope);
  await assertCurrentGuardians(scope, [sourceId, targetId]);
  const source = await db
    .updateTable('guardians')
    .set({ mergedIntoId: targetId, archivedAt: now })
    .where('id', '=', sourceId)
    .where('userId', 'is', null)
    .returning('phone')
    .executeTakeFirst();
  const { phone } = requireFound(source, 'Guardian');
  // As in `claimGuardian`, the office's phone number takes precedence over a profile's.
  await db
    .updateTable('guardians')
    .set({
      phone: sql`case when user_id is null then coalesce(phone, ${phone}) else coalesce(${phone}, phone) end`,
    })
    .where('id', '=', targetId)
    .execute();
  await db.updateTable('guardians').set({ email: null, phone: null }).where('id', '=', sourceId).execute();
  await db
    .updateTable('guardians')
    .set({ mergedIntoId: targetId })
    .where('mergedIntoId', '=', sourceId)
    .execute();

  await sql`
    insert into child_guardians (child_id, guardian_id)
    select child_id, ${targetId} from child_guardians where guardian_id = ${sourceId}
    on conflict do nothing`.execute(db);
  await db
    .updateTable('children')
    .set({ primaryGuardianId: targetId })
    .where('primaryGuardianId', '=', sourceId)
    .execute();
  await db.deleteFrom('childGuardians').where('guardianId', '=', sourceId).execute();
}
