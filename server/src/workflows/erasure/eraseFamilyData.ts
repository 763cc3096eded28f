import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { getIds, isAnyId } from '../../core/db/queryHelpers';
import { deleteTemporaryCopies } from './deleteTemporaryCopies';
import { eraseLedgerText } from './eraseLedgerText';
import { isFamilyRequest, isSentByGuardians, type FamilyMembers } from './findFamilyMembers';
import { erasedName } from './placeholders';

async function listPersonalValues({ db }: SchoolScope, family: FamilyMembers): Promise<(string | null)[]> {
  const requests = await db
    .selectFrom('enrolmentRequests')
    .select(['childName', 'guardianName', 'email', 'phone'])
    .where(isFamilyRequest(family))
    .execute();
  return [
    ...family.guardians.flatMap(({ name, email, phone }) => [name, email, phone]),
    ...family.children.map(({ name }) => name),
    ...requests.flatMap((request) => Object.values(request)),
  ];
}

async function eraseRequests({ db }: SchoolScope, family: FamilyMembers): Promise<void> {
  const erasedContacts = { guardianName: null, email: null, phone: null };
  await db
    .deleteFrom('enrolmentRequests')
    .where(isFamilyRequest(family))
    .where('childId', 'is', null)
    .execute();
  await db
    .updateTable('enrolmentRequests')
    .set({ ...erasedContacts, childName: null, birthDate: null, requestedByUserId: null })
    .where(isFamilyRequest(family))
    .execute();
  await db.updateTable('enrolmentRequests').set(erasedContacts).where(isSentByGuardians(family)).execute();
}

async function deleteMessages({ db }: SchoolScope, { guardians, children }: FamilyMembers): Promise<void> {
  await db
    .deleteFrom('notificationMessages')
    .where(isAnyId('targetId', getIds(children)))
    .execute();
  for (const table of ['notifications', 'invitations', 'surveyAnswers'] as const) {
    await db
      .deleteFrom(table)
      .where(isAnyId('guardianId', getIds(guardians)))
      .execute();
  }
}

async function eraseRecords({ db, now }: SchoolScope, { guardians, children }: FamilyMembers): Promise<void> {
  const archivedAt = sql<Date>`coalesce(archived_at, ${now})`;
  await db
    .deleteFrom('childGuardians')
    .where(isAnyId('guardianId', getIds(guardians)))
    .where((eb) => eb.not(isAnyId('childId', getIds(children))))
    .execute();
  await db
    .updateTable('children')
    .set({ name: erasedName, birthDate: null, safetyNote: null, archivedAt })
    .where(isAnyId('id', getIds(children)))
    .execute();
  await db
    .updateTable('guardians')
    .set({ name: erasedName, email: null, phone: null, formerUserId: null, archivedAt, anonymisedAt: now })
    .where(isAnyId('id', getIds(guardians)))
    .execute();
}

/** The guardians must have no login. Their records go last, because the other steps match against them. */
export async function eraseFamilyData(scope: SchoolScope, family: FamilyMembers): Promise<void> {
  await deleteTemporaryCopies(scope, await listPersonalValues(scope, family));
  await eraseRequests(scope, family);
  await deleteMessages(scope, family);
  await eraseLedgerText(scope, family);
  await eraseRecords(scope, family);
}
