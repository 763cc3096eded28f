import type { FileContent } from '@attendance/contract';
import type { Selectable } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import type { Guardians } from '../../core/db/schema.generated';
import { listGuardianTransfers } from '../bankStatements';
import { buildExportFile } from './buildExportFile';
import { collectChildren } from './collectChildren';
import { collectIdPhoto } from './collectIdPhoto';
import { collectNotifications, collectSurveyAnswers } from './collectMessages';

/** Holds no other guardian's contacts, payments or children. */
export async function collectFamily(scope: SchoolScope, guardianId: string): Promise<object> {
  const guardianQuery = scope.db
    .selectFrom('guardians')
    .select(['name', 'email', 'phone', 'transferReference', 'createdAt', 'archivedAt'])
    .where('id', '=', guardianId);
  const paymentsQuery = scope.db
    .selectFrom('payments')
    .select([
      'amount',
      'method',
      'provider',
      'isSandbox',
      'status',
      'createdAt',
      'paidAt',
      'note',
      'voidReason',
    ])
    .where('guardianId', '=', guardianId)
    .orderBy('entryNumber');
  return {
    guardian: await guardianQuery.executeTakeFirstOrThrow(),
    children: await collectChildren(scope, guardianId),
    payments: await paymentsQuery.execute(),
    notifications: await collectNotifications(scope, 'guardianId', [guardianId]),
    surveyAnswersRecordedBySchool: await collectSurveyAnswers(scope, 'guardianId', guardianId),
  };
}

function collectPublicFormRequests({ db }: SchoolScope, email: string): Promise<object[]> {
  return db
    .selectFrom('enrolmentRequests')
    .innerJoin('groups', 'groups.id', 'enrolmentRequests.groupId')
    .select(['groups.name as group', 'status', 'childName', 'birthDate', 'guardianName', 'email', 'phone'])
    .select(['consentText', 'consentedAt'])
    .where('email', '=', email)
    .orderBy('sequenceNumber')
    .execute();
}

/**
 * Adds what a person's own download must not hold: requests matched only by address, which nobody
 * proves at registration, and bank transfers, whose sender may be someone else.
 */
export async function exportFamily(
  scope: SchoolScope,
  guardian: Selectable<Guardians>,
): Promise<FileContent> {
  const { id: guardianId, email, transferReference } = guardian;
  const userId = guardian.userId ?? guardian.formerUserId;
  await recordAuditEvent(scope, { action: 'family_exported', guardianId });
  return buildExportFile(`family-${transferReference}`, scope.now, {
    school: scope.school.name,
    ...(await collectFamily(scope, guardianId)),
    surveyAnswers: userId ? await collectSurveyAnswers(scope, 'userId', userId) : [],
    publicFormRequests: email ? await collectPublicFormRequests(scope, email) : [],
    bankTransfers: await listGuardianTransfers(scope, guardianId),
    idPhoto: userId && (await collectIdPhoto(scope, userId)),
  });
}
