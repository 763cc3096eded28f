import type { Makeup } from '@attendance/contract';
import type { MemberScope } from '../../core/access/memberScope';
import { isAnyId } from '../../core/db/queryHelpers';
import { ApiError } from '../../core/errors';
import { publishChange } from '../notifications';
import { lockClasses } from '../timetable';
import { loadMakeup } from './access';
import { cancelMakeup } from './lifecycle';
import { isSlotBookable } from './slots';

/** Takes the locks for a change of `makeup` and returns its state under them. */
async function lockMakeup(scope: MemberScope, makeup: Makeup, classIds: string[] = []): Promise<Makeup> {
  await lockClasses(scope, isAnyId('id', classIds.concat(makeup.targetClass?.id ?? [])));
  await scope.db.selectFrom('makeups').select('id').where('id', '=', makeup.id).forUpdate().execute();
  return loadMakeup(scope, makeup.id);
}

function assertUnused({ id, status }: Makeup): void {
  if (status === 'used') {
    throw new ApiError('makeup_used', `Make-up ${id} is already used`);
  }
}

function assertChangeable({ now }: MemberScope, makeup: Makeup): void {
  const { id, status, changeDeadline } = makeup;
  assertUnused(makeup);
  if (status === 'expired' || status === 'cancelled') {
    throw new ApiError('makeup_unavailable', `Make-up ${id} has status ${status}`);
  }
  if (changeDeadline && now > new Date(changeDeadline.instant)) {
    throw new ApiError(
      'booking_deadline_passed',
      `Make-up ${id} was changeable until ${changeDeadline.instant}`,
    );
  }
}

function publishMakeupChange(scope: MemberScope, makeup: Makeup, newClassId?: string): void {
  const classIds = [makeup.targetClass?.id, newClassId].filter((classId) => classId !== undefined);
  publishChange(scope, 'attendance', { classIds, childIds: [makeup.childId] });
}

export async function bookMakeup(scope: MemberScope, unlockedMakeup: Makeup, classId: string): Promise<void> {
  const makeup = await lockMakeup(scope, unlockedMakeup, [classId]);
  if (makeup.targetClass?.id === classId) {
    return;
  }
  assertChangeable(scope, makeup);
  if (!(await isSlotBookable(scope, makeup, classId))) {
    throw new ApiError('slot_unavailable', `Class ${classId} is not a free slot for make-up ${makeup.id}`);
  }
  await scope.db
    .updateTable('makeups')
    .set({ status: 'booked', targetClassId: classId })
    .where('id', '=', makeup.id)
    .execute();
  publishMakeupChange(scope, makeup, classId);
}

export async function cancelMakeupBooking(scope: MemberScope, unlockedMakeup: Makeup): Promise<void> {
  const makeup = await lockMakeup(scope, unlockedMakeup);
  if (makeup.targetClass === null) {
    return;
  }
  assertChangeable(scope, makeup);
  await scope.db
    .updateTable('makeups')
    .set({ status: 'available', targetClassId: null })
    .where('id', '=', makeup.id)
    .execute();
  publishMakeupChange(scope, makeup);
}

export async function revokeMakeup(scope: MemberScope, unlockedMakeup: Makeup): Promise<void> {
  const makeup = await lockMakeup(scope, unlockedMakeup);
  assertUnused(makeup);
  await cancelMakeup(scope, makeup.id);
  publishMakeupChange(scope, makeup);
}
