import type { SchoolScope } from '../../core/access/schoolScope';

/** Moves notifications between guardian records. A merge calls it before it deletes the source. */
export async function transferNotifications(
  { db }: SchoolScope,
  sourceGuardianId: string,
  targetGuardianId: string,
): Promise<void> {
  const targetMessageIds = db
    .selectFrom('notifications')
    .select('messageId')
    .where('guardianId', '=', targetGuardianId);
  await db
    .updateTable('notifications')
    .set({ guardianId: targetGuardianId })
    .where('guardianId', '=', sourceGuardianId)
    .where('messageId', 'not in', targetMessageIds)
    .execute();
  await db.deleteFrom('notifications').where('guardianId', '=', sourceGuardianId).execute();
}
