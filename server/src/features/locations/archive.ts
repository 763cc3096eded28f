import type { SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import { isAnyId } from '../../core/db/queryHelpers';
import { ApiError } from '../../core/errors';

export async function archiveRooms(scope: SchoolScope, roomIds: string[]): Promise<void> {
  const { db, now } = scope;
  await lockSchool(scope);
  await db.updateTable('rooms').set({ archivedAt: now }).where(isAnyId('id', roomIds)).execute();
  const upcomingClass = await db
    .selectFrom('classes')
    .select('roomId')
    .where(isAnyId('roomId', roomIds))
    .where('endsAt', '>', now)
    .where('status', '!=', 'cancelled')
    .limit(1)
    .executeTakeFirst();
  if (upcomingClass) {
    throw new ApiError('room_has_upcoming_classes', `Room ${upcomingClass.roomId} has upcoming classes`);
  }
}

export async function archiveLocation(scope: SchoolScope, locationId: string): Promise<void> {
  const { db, now } = scope;
  await lockSchool(scope);
  await db.updateTable('locations').set({ archivedAt: now }).where('id', '=', locationId).execute();
  const rooms = await db.selectFrom('rooms').select('id').where('locationId', '=', locationId).execute();
  await archiveRooms(
    scope,
    rooms.map((room) => room.id),
  );
}
