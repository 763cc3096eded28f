import { addDays, addMonths, getMonth, type MoveInput } from '@attendance/contract';
import type { Selectable } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { recordAuditEvent } from '../../../core/audit';
import { selectActiveEnrolments } from '../../../core/db/queryHelpers';
import type { Enrolments } from '../../../core/db/schema.generated';
import { ApiError, requireFound } from '../../../core/errors';
import type { EnrolmentKey } from '../access';
import { changeOccupancy } from '../capacity/waitingList';
import { buildMoveCancelledText, buildMovedText } from '../notices/noticeTexts';
import { notifyGuardians } from '../notices/sendNotices';
import { endEnrolmentBefore, endEnrolmentNow } from './endEnrolment';
import { createEnrolment } from './enrolChildren';
import { planMoveBilling, transferLaterCharges } from './moveCharges';
import { assertNotPastFirstDate } from './planEnrolments';

/** Loads an active enrolment that no move is going to end. */
async function loadOpenEndedEnrolment(
  { db, today }: SchoolScope,
  id: string,
): Promise<Selectable<Enrolments>> {
  const enrolment = await db
    .selectFrom(selectActiveEnrolments(today).as('enrolment'))
    .selectAll()
    .where('id', '=', id)
    .where('lastDate', 'is', null)
    .executeTakeFirst();
  if (!enrolment) {
    throw new ApiError('enrolment_ended', `Enrolment ${id} has ended or has a scheduled move`);
  }
  return enrolment;
}

export function moveEnrolment(
  scope: SchoolScope,
  key: EnrolmentKey,
  { groupId, firstDate }: MoveInput,
): Promise<void> {
  const { today } = scope;
  assertNotPastFirstDate(scope, firstDate);
  if (groupId === key.groupId) {
    throw new ApiError('already_enrolled', `Enrolment ${key.id} is already in group ${groupId}`);
  }
  return changeOccupancy(scope, [key.groupId, groupId], async (occupancies) => {
    const source = await loadOpenEndedEnrolment(scope, key.id);
    const isScheduled = firstDate > today;
    if (isScheduled && firstDate > source.firstDate) {
      await endEnrolmentBefore(scope, source.id, firstDate);
    } else {
      await endEnrolmentNow(scope, source.id);
    }

    const moveMonth = getMonth(isScheduled ? addDays(firstDate, -1) : today);
    const { lastSourceMonth, firstBilledMonth } = await planMoveBilling(scope, source, moveMonth);
    const { childId, discountPercent, discountAmount } = source;
    const target = await createEnrolment(scope, occupancies, {
      childId,
      groupId,
      discountPercent,
      discountAmount,
      firstDate: isScheduled ? firstDate : null,
      previousEnrolmentId: source.id,
      firstBilledMonth,
      firstCharge: {},
    });
    await transferLaterCharges(scope, source, groupId, lastSourceMonth);
    await notifyGuardians(scope, target, (subject) => buildMovedText(subject, target.firstDate));
    await recordAuditEvent(scope, { action: 'enrolment_moved', childId, groupId });
  });
}

export async function cancelScheduledMove(scope: SchoolScope, key: EnrolmentKey): Promise<void> {
  const { db, today } = scope;
  const sourceQuery = db
    .selectFrom('enrolments')
    .select(['childId', 'groupId'])
    .where('id', '=', key.previousEnrolmentId);
  const source = requireFound(await sourceQuery.executeTakeFirst(), 'Move');
  await changeOccupancy(scope, [source.groupId, key.groupId], async () => {
    const target = await loadOpenEndedEnrolment(scope, key.id);
    const { numUpdatedRows } = await db
      .updateTable('enrolments')
      .set({ lastDate: null, isReleasePending: false })
      .where('id', '=', key.previousEnrolmentId)
      .where('isReleasePending', '=', true)
      .where('lastDate', '>=', today)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) {
      throw new ApiError('enrolment_ended', `The move to enrolment ${key.id} has already taken effect`);
    }

    await endEnrolmentNow(scope, target.id);
    const lastMonth = addMonths(getMonth(target.firstBilledMonth ?? target.firstDate), -1);
    await transferLaterCharges(scope, target, source.groupId, lastMonth);
    await notifyGuardians(scope, source, buildMoveCancelledText);
    await recordAuditEvent(scope, { action: 'enrolment_moved', ...source });
  });
}
