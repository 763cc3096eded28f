import type { GroupInput } from '@attendance/contract';
import type { Selectable } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { lockSchool } from '../../core/db/lockSchool';
import type { Groups } from '../../core/db/schema.generated';
import { ApiError, requireFound } from '../../core/errors';
import { countActiveEnrolments } from './countEnrolments';
import { assertCurrentTeachers, recordFormerTeachers } from './groupTeachers';

async function assertCapacityCoversEnrolments(
  scope: SchoolScope,
  groupId: string,
  capacity: number,
): Promise<void> {
  const enrolledCount = await countActiveEnrolments(scope, groupId);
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

async function assertNoClassBefore({ db }: SchoolScope, groupId: string, firstDate: string): Promise<void> {
  const earlierClass = await db
    .selectFrom('classes')
    .select('date')
    .where('groupId', '=', groupId)
    .where('date', '<', firstDate)
    .where('status', '!=', 'cancelled')
    .limit(1)
    .executeTakeFirst();
  if (earlierClass) {
    throw new ApiError(
      'group_has_earlier_classes',
      `A class on ${earlierClass.date} precedes firstDate ${firstDate}`,
    );
  }
}

/** Returns the group's row from before the update. */
export async function updateGroup(
  scope: SchoolScope,
  groupId: string,
  input: GroupInput,
): Promise<Selectable<Groups>> {
  await lockSchool(scope);
  await assertCurrentTeachers(scope, [input.teacherId]);
  const groupQuery = scope.db.selectFrom('groups').selectAll().where('id', '=', groupId);
  const previous = requireFound(await groupQuery.executeTakeFirst(), 'Group');
  if (!previous.isActive) {
    throw new ApiError('group_is_archived', `Group ${groupId} is archived`);
  }
  if (input.firstDate > previous.firstDate) {
    await assertNoClassBefore(scope, groupId, input.firstDate);
  }
  await scope.db.updateTable('groups').set(input).where('id', '=', groupId).execute();
  // Counted after the update, because extending an ended group reactivates its enrolments.
  await assertCapacityCoversEnrolments(scope, groupId, input.capacity);
  if (input.teacherId !== previous.teacherId) {
    await recordFormerTeachers(scope, [previous]);
  }
  if (input.monthlyPrice !== previous.monthlyPrice) {
    await recordAuditEvent(scope, { action: 'price_changed', groupId, amount: input.monthlyPrice });
  }
  if (input.lastDate !== previous.lastDate) {
    await recordAuditEvent(scope, { action: 'group_end_changed', groupId });
  }
  return previous;
}
