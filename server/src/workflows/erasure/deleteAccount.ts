import { sql } from 'kysely';
import { enterSchoolScope, type SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import { getIds } from '../../core/db/queryHelpers';
import type { UserScope } from '../../core/http/implementRoute';
import { listSchoolIdsOfUser } from '../../features/members';
import { revokeMemberships } from '../membershipChanges';
import { deleteTemporaryCopies } from './deleteTemporaryCopies';
import { eraseFamilyData } from './eraseFamilyData';
import { deleteUserContent, eraseUser } from './eraseUserData';
import { findFamilyMembers } from './findFamilyMembers';

/** A record with a child, a payment or a request is the school's to keep, and to anonymise on request. */
async function eraseUnusedGuardianRecords(scope: SchoolScope, userId: string): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select id from guardians g
    where former_user_id = ${userId} and merged_into_id is null
      and not exists (select from child_guardians where guardian_id = g.id)
      and not exists (select from payments where guardian_id = g.id)
      and not exists (select from enrolment_requests r where r.email = g.email or r.phone = g.phone)
      and not exists (select from bank_transfers where suggested_guardian_id = g.id)
    for update`.execute(scope.db);
  for (const { id } of rows) {
    await eraseFamilyData(scope, await findFamilyMembers(scope, id));
  }
}

async function leaveSchool(
  scope: SchoolScope,
  { userId, email, displayName }: Record<'userId' | 'email' | 'displayName', string>,
): Promise<void> {
  const { db } = scope;
  const memberships = await db.selectFrom('memberships').select('id').where('userId', '=', userId).execute();
  await revokeMemberships(scope, getIds(memberships));
  await eraseUnusedGuardianRecords(scope, userId);
  await deleteTemporaryCopies(scope, [email, displayName]);
  // An accepted staff invitation has no further use, and the user's may have gone to another address.
  await db
    .deleteFrom('invitations')
    .where('guardianId', 'is', null)
    .where((eb) => eb('email', '=', email).or('acceptedAt', 'is not', null))
    .execute();
}

/** Throws 'last_admin', and so changes nothing, if a school would be left without an admin. */
export async function deleteAccount(userScope: UserScope): Promise<void> {
  const { unscopedDb, user, now } = userScope;
  // FOR UPDATE waits for transactions that are adding a membership, so that the list is complete.
  const profile = await unscopedDb
    .selectFrom('users')
    .select(['id as userId', 'email', 'displayName'])
    .where('id', '=', user.id)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const schoolIds = await listSchoolIdsOfUser(unscopedDb, user.id);
  // Erasing the user also updates their memberships, which must not be locked before their schools.
  for (const id of schoolIds) {
    await lockSchool({ db: unscopedDb, school: { id } });
  }
  // These writes come first, because entering a school restricts the rest of the transaction.
  await deleteUserContent(unscopedDb, user.id, schoolIds);
  await eraseUser(unscopedDb, user.id, now);
  for (const schoolId of schoolIds) {
    await leaveSchool(await enterSchoolScope(userScope, schoolId), profile);
  }
}
