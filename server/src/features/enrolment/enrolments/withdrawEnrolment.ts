import { sql } from 'kysely';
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
    await cancelChargesAfterWithdrawal(scope, [{ childId, groupId }]);
    await billMoveMonthToTarget(scope, id);
    await notifyGuardians(scope, { childId, groupId }, buildWithdrawnText);
    await recordAuditEvent(scope, { action: 'enrolment_withdrawn', childId, groupId });
    return true;
  });
}

/** Lists the group of an ended enrolment and those it was moved from, unless the child attends them again. */
export async function listFormerGroupIds(
  { db, today }: SchoolScope,
  { id, childId }: EnrolmentKey,
): Promise<string[]> {
  const { rows } = await sql<{ groupId: string }>`
    with recursive history as (
      select group_id, previous_enrolment_id from enrolments where id = ${id}
      union all
      select e.group_id, e.previous_enrolment_id from history join enrolments e on e.id = history.previous_enrolment_id
    )
    select group_id from history
    except
    select group_id from active_enrolments(${today}) where child_id = ${childId}`.execute(db);
  return rows.map(({ groupId }) => groupId);
}
