import type { Selectable } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import type { Classes } from '../../core/db/schema.generated';

// Reports and bookings lock in one order: the child, then classes by id, then the make-up.

export type LockedClass = Pick<Selectable<Classes>, 'id' | 'startsAt' | 'status'>;

/** Unlike FOR UPDATE, this lock lets a transaction that holds a class insert marks for the children. */
export async function lockChildBookings({ db }: SchoolScope, childIds: readonly string[]): Promise<void> {
  await db
    .selectFrom('children')
    .select('id')
    .where(isAnyId('id', childIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function lockRosters({ db }: SchoolScope, classIds: readonly string[]): Promise<LockedClass[]> {
  return db
    .selectFrom('classes')
    .select(['id', 'startsAt', 'status'])
    .where(isAnyId('id', classIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
