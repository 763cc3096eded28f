import type { AuditAction } from '@attendance/contract';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { recordAuditEvent } from '../../../core/audit';

/** Audits a single decision with its child and group, and a bulk decision with its count. */
export async function recordDecision(
  scope: SchoolScope,
  action: AuditAction,
  subjects: readonly { childId: string | null; groupId: string }[],
): Promise<void> {
  const [subject] = subjects;
  if (subjects.length > 1) {
    await recordAuditEvent(scope, { action, itemCount: subjects.length });
  } else if (subject) {
    await recordAuditEvent(scope, { action, childId: subject.childId, groupId: subject.groupId });
  }
}
