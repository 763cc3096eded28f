import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';

/** The caller holds the school lock and fills the added places, so no waiting list is rebalanced. */
export async function raiseGroupCapacities(
  { db }: SchoolScope,
  capacities: readonly { id: string; capacity: number }[],
): Promise<void> {
  await sql`
    update groups set capacity = greatest(groups.capacity, raised.capacity)
    from json_to_recordset(${JSON.stringify(capacities)}) as raised (id uuid, capacity integer)
    where groups.id = raised.id`.execute(db);
}
