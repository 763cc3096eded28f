import type { Database } from '../../core/db/database';

/** A stranger may have set up an account that has no school yet, and a school would later call their number. */
export async function resetUnusedProfile(unscopedDb: Database, userId: string): Promise<void> {
  const memberships = unscopedDb
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', userId)
    .where('endedAt', 'is', null);
  await unscopedDb
    .updateTable('users')
    .set({ phone: null, isPostMailEnabled: true })
    .where('id', '=', userId)
    .where((eb) => eb.not(eb.exists(memberships)))
    .execute();
}
