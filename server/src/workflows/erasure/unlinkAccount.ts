import { randomUUID } from 'node:crypto';
import type { Database } from '../../core/db/database';
import { defineJob } from '../../core/jobs/job';
import { deleteUserContent, eraseUser } from './eraseUserData';
import { buildDeletedUserColumns } from './placeholders';

interface SchoolUser {
  schoolId: string;
  userId: string;
}

async function insertPlaceholderUser(unscopedDb: Database, schoolId: string, now: Date): Promise<string> {
  const id = randomUUID();
  const { language } = await unscopedDb
    .selectFrom('schools')
    .select('language')
    .where('id', '=', schoolId)
    .executeTakeFirstOrThrow();
  await unscopedDb
    .insertInto('users')
    .values({ id, createdAt: now, ...buildDeletedUserColumns(id, language, now) })
    .execute();
  return id;
}

async function unlinkAccount(
  unscopedDb: Database,
  { schoolId, userId }: SchoolUser,
  now: Date,
): Promise<void> {
  // FOR UPDATE blocks new memberships until the transaction ends.
  await unscopedDb.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
  const memberships = await unscopedDb
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .forNoKeyUpdate()
    .execute();
  const schoolMemberships = memberships.filter((membership) => membership.schoolId === schoolId);
  const endedMembership = schoolMemberships.find(
    ({ role, endedAt }) => role === 'guardian' && endedAt !== null,
  );
  if (!endedMembership) {
    return;
  }
  const placeholderId = await insertPlaceholderUser(unscopedDb, schoolId, now);
  await unscopedDb
    .updateTable('memberships')
    .set({ userId: placeholderId })
    .where('id', '=', endedMembership.id)
    .execute();

  // Staff stay accountable for their actions, and keep their ID photo.
  const hasStaffHistory = schoolMemberships.length > 1;
  if (!hasStaffHistory) {
    await deleteUserContent(unscopedDb, userId, [schoolId]);
    await unscopedDb
      .updateTable('auditEvents')
      .set({ actorUserId: placeholderId })
      .where('schoolId', '=', schoolId)
      .where('actorUserId', '=', userId)
      .execute();
  }
  if (memberships.length === 1) {
    await eraseUser(unscopedDb, userId, now);
  }
}

/**
 * Detaches an anonymised guardian's account from the school's history, and erases the account if it
 * was used for nothing else. It is a job because a school's transaction cannot change accounts.
 */
export const unlinkAccountJob = defineJob<SchoolUser>('unlinkAccount', (schoolUser, { unscopedDb, clock }) =>
  unscopedDb.transaction().execute((transaction) => unlinkAccount(transaction, schoolUser, clock.now())),
);
