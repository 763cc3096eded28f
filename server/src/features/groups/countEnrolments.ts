import type { SchoolScope } from '../../core/access/schoolScope';
import { selectActiveEnrolments } from '../../core/db/queryHelpers';

export async function countActiveEnrolments({ db, today }: SchoolScope, groupId: string): Promise<number> {
  const { enrolledCount } = await db
    .selectFrom(selectActiveEnrolments(today).as('enrolments'))
    .select((eb) => eb.fn.countAll<number>().as('enrolledCount'))
    .where('groupId', '=', groupId)
    .executeTakeFirstOrThrow();
  return enrolledCount;
}
