import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { getIds, isAnyId } from '../../core/db/queryHelpers';
import { isFromVerifiedAddress } from '../../features/privacy';

interface ErasedGuardian {
  id: string;
  name: string;
  email: string | null;
  phone: string | null;
  userId: string | null;
  formerUserId: string | null;
}

export interface FamilyMembers {
  guardians: ErasedGuardian[];
  children: { id: string; name: string }[];
}

/**
 * Finds the guardian, the children whose primary guardian they are, those children's other guardians
 * who have no child in another family, and the records that were merged into any of these guardians.
 */
export async function findFamilyMembers({ db }: SchoolScope, guardianId: string): Promise<FamilyMembers> {
  const children = await db
    .selectFrom('children')
    .select(['id', 'name'])
    .where('primaryGuardianId', '=', guardianId)
    .orderBy('name')
    .execute();
  const { rows: guardians } = await sql<ErasedGuardian>`
    with family_guardians as (
      select ${guardianId}::uuid as id
      union
      select guardian_id from child_guardians link
      where ${isAnyId('childId', getIds(children))} and not exists (
        select from child_guardians other_link
        join children on children.id = other_link.child_id
        join guardians primary_guardian on primary_guardian.id = children.primary_guardian_id
        where other_link.guardian_id = link.guardian_id
          and primary_guardian.id <> ${guardianId} and primary_guardian.anonymised_at is null)
    )
    select id, name, email, phone, user_id, former_user_id from guardians
    where id in (select id from family_guardians) or merged_into_id in (select id from family_guardians)
    order by id <> ${guardianId}, name`.execute(db);
  return { guardians, children };
}

/** Matches the public form's requests that carry the contacts of the family's guardians. */
export function isSentByGuardians({ guardians }: FamilyMembers): RawBuilder<boolean> {
  const guardianIds = getIds(guardians);
  return sql`(${isFromVerifiedAddress(guardianIds)} or exists (
    select from guardians g where ${isAnyId('g.id', guardianIds)} and (
      (g.phone = enrolment_requests.phone and g.name = enrolment_requests.guardian_name)
      or (g.email = enrolment_requests.email
        and enrolment_requests.child_id in (select child_id from child_guardians where guardian_id = g.id)))))`;
}

/** Matches the requests for the family's children, including those never linked to a child record. */
export function isFamilyRequest(family: FamilyMembers): RawBuilder<boolean> {
  const childIds = getIds(family.children);
  const namesFamilyChild = sql`exists (
    select from children c where ${isAnyId('c.id', childIds)}
      and c.search_text = enrolment_requests.search_text and c.birth_date = enrolment_requests.birth_date)`;
  return sql`(${isAnyId('childId', childIds)}
    or (child_id is null and (${isSentByGuardians(family)} or ${namesFamilyChild})))`;
}
