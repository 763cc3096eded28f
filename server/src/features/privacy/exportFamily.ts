import type { FileContent } from '@attendance/contract';
import type { Selectable } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import type { Guardians } from '../../core/db/schema.generated';
import { listGuardianTransfers } from '../bankStatements';
import { buildExportFile } from './buildExportFile';
import { collectChildren } from './collectChildren';
import { collectGuardianRecord } from './collectGuardianRecords';
import { collectIdPhoto } from './collectIdPhoto';
import { collectNotifications, collectSurveyAnswers } from './collectMessages';
import { isFromVerifiedAddress } from './verifiedAddresses';

/** Holds no other guardian's contacts, payments or children. */
export async function collectFamily(scope: SchoolScope, guardianId: string): Promise<object> {
  return {
    ...(await collectGuardianRecord(scope, guardianId)),
    children: await collectChildren(scope, guardianId),
    notifications: await collectNotifications(scope, 'guardianId', [guardianId]),
    surveyAnswersRecordedBySchool: await collectSurveyAnswers(scope, 'guardianId', guardianId),
  };
}

function collectPublicFormRequests({ db }: SchoolScope, guardianId: string): Promise<object[]> {
  return db
    .selectFrom('enrolmentRequests')
    .innerJoin('groups', 'groups.id', 'enrolmentRequests.groupId')
    .select(['groups.name as group', 'status', 'childName', 'birthDate', 'guardianName', 'email', 'phone'])
    .select(['consentText', 'consentedAt'])
    .where(isFromVerifiedAddress([guardianId]))
    .orderBy('sequenceNumber')
    .execute();
}

/** Adds what a person's own download omits, because its sender may be someone else: requests and transfers. */
export async function exportFamily(
  scope: SchoolScope,
  guardian: Selectable<Guardians>,
): Promise<FileContent> {
  const { id: guardianId, transferReference } = guardian;
  const userId = guardian.userId ?? guardian.formerUserId;
  await recordAuditEvent(scope, { action: 'family_exported', guardianId });
  return buildExportFile(`family-${transferReference}`, scope.now, {
    school: scope.school.name,
    ...(await collectFamily(scope, guardianId)),
    surveyAnswers: userId ? await collectSurveyAnswers(scope, 'userId', userId) : [],
    publicFormRequests: await collectPublicFormRequests(scope, guardianId),
    bankTransfers: await listGuardianTransfers(scope, guardianId),
    idPhoto: userId && (await collectIdPhoto(scope, userId)),
  });
}
