import type { Database } from '../../core/db/database';

/** Lists the schools in which the user has or had a membership, in the order for taking their locks. */
export async function listSchoolIdsOfUser(unscopedDb: Database, userId: string): Promise<string[]> {
  const schools = await unscopedDb
    .selectFrom('schools')
    .select('id')
    .where('id', 'in', unscopedDb.selectFrom('memberships').select('schoolId').where('userId', '=', userId))
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .execute();
  return schools.map(({ id }) => id);
}
