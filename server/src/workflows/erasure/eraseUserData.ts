import type { Database } from '../../core/db/database';
import { isAnyId } from '../../core/db/queryHelpers';
import { buildDeletedUserColumns } from './placeholders';

/** Deletes what a user added to schools under their own account. */
export async function deleteUserContent(
  unscopedDb: Database,
  userId: string,
  schoolIds: readonly string[],
): Promise<void> {
  const isInSchools = isAnyId('schoolId', schoolIds);
  const photoFileIds = unscopedDb
    .selectFrom('idPhotos')
    .select('fileId')
    .where('userId', '=', userId)
    .where(isInSchools);
  await unscopedDb.deleteFrom('files').where('id', 'in', photoFileIds).execute();
  await unscopedDb.deleteFrom('surveyAnswers').where('userId', '=', userId).where(isInSchools).execute();
  await unscopedDb
    .updateTable('enrolmentRequests')
    .set({ requestedByUserId: null })
    .where('requestedByUserId', '=', userId)
    .where(isInSchools)
    .execute();
}

/** The row stays as a placeholder, because attendance marks and audit events refer to it. */
export async function eraseUser(unscopedDb: Database, userId: string, now: Date): Promise<void> {
  for (const table of ['userPasswords', 'passwordResets', 'sessions', 'idempotencyKeys'] as const) {
    await unscopedDb.deleteFrom(table).where('userId', '=', userId).execute();
  }
  const { language } = await unscopedDb
    .selectFrom('users')
    .select('language')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await unscopedDb
    .updateTable('users')
    .set(buildDeletedUserColumns(userId, language, now))
    .where('id', '=', userId)
    .execute();
}
