import type { GroupInput } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { selectActiveEnrolments } from '../../core/db/queryHelpers';
import { ApiError } from '../../core/errors';
import { assertCurrentTeachers } from './groupTeachers';
import { lockGroup } from './lockGroups';

async function assertCapacityCoversEnrolments(
  { db, today }: SchoolScope,
  groupId: string,
  capacity: number,
): Promise<void> {
  const { enrolledCount } = await db
    .selectFrom(selectActiveEnrolments(today).as('enrolments'))
    .select((eb) => eb.fn.countAll<number>().as('enrolledCount'))
    .where('groupId', '=', groupId)
    .executeTakeFirstOrThrow();
  if (capacity < enrolledCount) {
    throw new ApiError(
      'capacity_below_enrolments',
      `Capacity ${capacity} is below the ${enrolledCount} active enrolments`,
      {
        details: { enrolledCount },
      },
    );
  }
}

export async function updateGroup(scope: SchoolScope, groupId: string, input: GroupInput): Promise<void> {
  await assertCurrentTeachers(scope, [input.teacherId]);
  const group = await lockGroup(scope, groupId);
  await assertCapacityCoversEnrolments(scope, groupId, input.capacity);
  await scope.db.updateTable('groups').set(input).where('id', '=', groupId).execute();
  if (input.monthlyPrice !== group.monthlyPrice) {
    await recordAuditEvent(scope, { action: 'price_changed', groupId, amount: input.monthlyPrice });
  }
}
