import type { FileContent } from '@attendance/contract';
import { enterSchoolScope, type SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import type { UserScope } from '../../core/http/implementRoute';
import { findGuardianIdOfUser } from '../families';
import { listSchoolIdsOfUser } from '../members';
import { buildExportFile } from './buildExportFile';
import { collectFormerGuardianRecords } from './collectGuardianRecords';
import { collectIdPhoto } from './collectIdPhoto';
import { collectNotifications, collectSurveyAnswers } from './collectMessages';
import { collectFamily } from './exportFamily';

/** An ended membership contributes neither children nor notifications. */
async function exportSchoolData(scope: SchoolScope, userId: string): Promise<object> {
  const { db, school } = scope;
  const memberships = await db
    .selectFrom('memberships')
    .select(['id', 'role', 'createdAt', 'endedAt'])
    .where('userId', '=', userId)
    .execute();
  const currentMembershipIds = memberships.filter(({ endedAt }) => endedAt === null).map(({ id }) => id);
  const auditedActions = await db
    .selectFrom('auditEvents')
    .select(['action', 'createdAt'])
    .where('actorUserId', '=', userId)
    .orderBy('id')
    .execute();
  const guardianId = await findGuardianIdOfUser(scope, userId);
  if (guardianId) {
    await recordAuditEvent(scope, { action: 'family_exported', guardianId });
  }
  return {
    name: school.name,
    memberships,
    family: guardianId && (await collectFamily(scope, guardianId)),
    formerGuardianRecords: await collectFormerGuardianRecords(scope, userId),
    staffNotifications: await collectNotifications(scope, 'membershipId', currentMembershipIds),
    surveyAnswers: await collectSurveyAnswers(scope, 'userId', userId),
    auditedActions,
    idPhoto: await collectIdPhoto(scope, userId),
  };
}

export async function exportAccount(userScope: UserScope): Promise<FileContent> {
  const { unscopedDb, user, now } = userScope;
  // These reads come first, because entering a school restricts the rest of the transaction.
  const account = await unscopedDb
    .selectFrom('users')
    .select(['displayName', 'email', 'phone', 'language', 'isPostMailEnabled', 'createdAt'])
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  const devices = await unscopedDb
    .selectFrom('sessions')
    .select(['deviceName', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', user.id)
    .orderBy('createdAt')
    .execute();
  const schools = [];
  for (const schoolId of await listSchoolIdsOfUser(unscopedDb, user.id)) {
    schools.push(await exportSchoolData(await enterSchoolScope(userScope, schoolId), user.id));
  }
  return buildExportFile('class-attendance-data', now, { account, devices, schools });
}
