import type { Database } from '../../core/db/database';

/** Revokes the user's feeds in every school. */
export async function revokeCalendarFeeds(unscopedDb: Database, userId: string): Promise<void> {
  const membershipIds = unscopedDb.selectFrom('memberships').select('id').where('userId', '=', userId);
  await unscopedDb.deleteFrom('calendarFeeds').where('membershipId', 'in', membershipIds).execute();
}
