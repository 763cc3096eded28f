import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { ApiError } from '../../core/errors';
import { publishChange } from '../../features/notifications';

export async function deleteVisitorRequest(scope: SchoolScope, requestId: string): Promise<void> {
  const { db } = scope;
  const request = await db
    .deleteFrom('enrolmentRequests')
    .where('id', '=', requestId)
    .where('childId', 'is', null)
    .where('status', 'in', ['rejected', 'withdrawn'])
    .returning(['groupId', 'email', 'childName'])
    .executeTakeFirst();
  if (!request) {
    throw new ApiError('conflict', `Request ${requestId} is open or belongs to a child record`);
  }
  await db
    .deleteFrom('outgoingMail')
    .where('recipient', '=', request.email)
    .where(sql<boolean>`strpos(subject, ${request.childName}) > 0`)
    .execute();
  await recordAuditEvent(scope, { action: 'enrolment_request_deleted', groupId: request.groupId });
  publishChange(scope, 'enrolment', { childIds: [] });
}
