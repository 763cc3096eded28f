import type { SchoolScope } from '../../core/access/schoolScope';
import { requireFound } from '../../core/errors';

export async function loadLocation({ db }: SchoolScope, locationId: string): Promise<{ id: string }> {
  const query = db
    .selectFrom('locations')
    .select('id')
    .where('id', '=', locationId)
    .where('archivedAt', 'is', null);
  return requireFound(await query.executeTakeFirst(), 'Location');
}

export async function loadRoom(
  { db }: SchoolScope,
  roomId: string,
): Promise<{ id: string; locationId: string }> {
  const query = db
    .selectFrom('rooms')
    .select(['id', 'locationId'])
    .where('id', '=', roomId)
    .where('archivedAt', 'is', null);
  return requireFound(await query.executeTakeFirst(), 'Room');
}
