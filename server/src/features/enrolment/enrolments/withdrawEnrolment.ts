import type { SchoolScope } from '../../../core/access/schoolScope';
import { recordAuditEvent } from '../../../core/audit';
import { cancelChargesAfterWithdrawal } from '../../billing';
import type { EnrolmentKey } from '../access';
import { changeOccupancy } from '../capacity/waitingList';
import { buildWithdrawnText } from '../notices/noticeTexts';
import { notifyGuardians } from '../notices/sendNotices';
import { endEnrolmentNow } from './endEnrolment';
import { billMoveMonthToTarget } from './moveCharges';

/** Returns false, and changes nothing, if the enrolment had already ended. */
export function withdrawEnrolment(
  scope: SchoolScope,
  { id, childId, groupId }: EnrolmentKey,
): Promise<boolean> {
  return changeOccupancy(scope, [groupId], async () => {
    if (!(await endEnrolmentNow(scope, id))) {
      return false;
    }
    await cancelChargesAfterWithdrawal(scope, { childId, groupId });
    await billMoveMonthToTarget(scope, id);
    await notifyGuardians(scope, { childId, groupId }, buildWithdrawnText);
    await recordAuditEvent(scope, { action: 'enrolment_withdrawn', childId, groupId });
    return true;
  });
}
