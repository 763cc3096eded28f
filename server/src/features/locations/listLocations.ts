import type { SchoolLocation } from '@attendance/contract';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { SchoolScope } from '../../core/access/schoolScope';

export function listLocations({ db }: SchoolScope): Promise<SchoolLocation[]> {
  return db
    .selectFrom('locations')
    .select((eb) => [
      'id',
      'name',
      'address',
      jsonArrayFrom(
        eb
          .selectFrom('rooms')
          .select(['rooms.id', 'rooms.name', 'rooms.capacity'])
          .whereRef('rooms.locationId', '=', 'locations.id')
          .where('rooms.archivedAt', 'is', null)
          .orderBy('rooms.name'),
      ).as('rooms'),
    ])
    .where('archivedAt', 'is', null)
    .orderBy('name')
    .execute();
}
