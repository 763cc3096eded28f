import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { transferGuardianPayments } from '../../features/billing';
import { mergeGuardianRecords } from '../../features/families';
import { transferNotifications } from '../../features/notifications';
import { transferSurveyAnswers } from '../../features/posts';

/** Moves everything that belongs to `sourceId`, which has no login, to `targetId`. */
export async function mergeGuardians(
  scope: SchoolScope,
  { sourceId, targetId }: { sourceId: string; targetId: string },
): Promise<void> {
  await mergeGuardianRecords(scope, sourceId, targetId);
  await transferGuardianPayments(scope, sourceId, targetId);
  await transferNotifications(scope, sourceId, targetId);
  await transferSurveyAnswers(scope, sourceId, targetId);
  await recordAuditEvent(scope, { action: 'guardians_merged', guardianId: targetId });
}
