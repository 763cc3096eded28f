import type { PlacementInput } from '@attendance/contract';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { recordAuditEvent } from '../../../core/audit';
import { changeOccupancy } from '../capacity/waitingList';
import { buildEnrolledText } from '../notices/noticeTexts';
import { notifyGuardians } from '../notices/sendNotices';
import { createEnrolment } from './enrolChildren';
import { assertNotPastFirstDate } from './planEnrolments';

export function placeChild(
  scope: SchoolScope,
  childId: string,
  { groupId, firstDate, ...firstCharge }: PlacementInput,
): Promise<void> {
  assertNotPastFirstDate(scope, firstDate);
  return changeOccupancy(scope, [groupId], async (occupancies) => {
    const enrolment = await createEnrolment(scope, occupancies, { childId, groupId, firstDate, firstCharge });
    await notifyGuardians(scope, enrolment, (subject) => buildEnrolledText(subject, enrolment));
    await recordAuditEvent(scope, { action: 'enrolment_created', childId, groupId });
  });
}
