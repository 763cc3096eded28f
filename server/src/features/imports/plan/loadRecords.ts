import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { selectActiveEnrolments } from '../../../core/db/queryHelpers';
import { isOffered, isOpenGroup, isPendingContinuation } from '../../enrolment';
import { mapInBatches } from '../../spreadsheets';
import { getPersonKey } from '../nameKeys';
import { isGeneratedName } from '../parse/readPeople';
import { linkGuardian, type ChildRecord, type GroupRecord, type GuardianRecord } from './records';

// Each table is read once and joined in memory, so the cost does not depend on planner statistics.

/** Records are in the order of their creation, the same in a plan as after storing it. */
export interface SchoolFamilies {
  guardians: GuardianRecord[];
  children: ChildRecord[];
}

/** Maps each child with a charge, and each guardian with a payment, to their opening balance or 0. */
async function loadOpeningAmounts({ db }: SchoolScope): Promise<Map<string, number>> {
  const { rows } = await sql<{ id: string; amount: number }>`
    select child_id as id, coalesce(sum(amount) filter (where kind = 'opening_balance'), 0) as amount
    from charges group by child_id
    union all
    select guardian_id, coalesce(sum(amount) filter (where method = 'opening_balance'), 0)
    from payments group by guardian_id`.execute(db);
  return new Map(rows.map(({ id, amount }) => [id, amount]));
}

async function loadGuardiansById(
  { db }: SchoolScope,
  openingAmounts: Map<string, number>,
): Promise<Map<string, GuardianRecord>> {
  const rows = await db
    .selectFrom('guardians')
    .select(['id', 'name', 'email', 'phone', sql<boolean>`archived_at is not null`.as('isArchived')])
    .select(sql<boolean>`user_id is not null`.as('hasLogin'))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const guardians = await mapInBatches(rows, (row) => ({
    ...row,
    nameKey: getPersonKey(row.name),
    isNameGenerated: isGeneratedName(row.name),
    children: [],
    openingAmount: openingAmounts.get(row.id) ?? null,
  }));
  return new Map(guardians.map((guardian) => [guardian.id, guardian]));
}

async function loadGuardianIds({ db }: SchoolScope): Promise<Map<string, string[]>> {
  const { rows } = await sql<{ childId: string; guardianIds: string[] }>`
    select child_id, json_agg(guardian_id order by guardian_id) as guardian_ids
    from child_guardians group by child_id`.execute(db);
  return new Map(rows.map(({ childId, guardianIds }) => [childId, guardianIds]));
}

export async function loadFamilies(scope: SchoolScope): Promise<SchoolFamilies> {
  const { db } = scope;
  const childRows = await db
    .selectFrom('children')
    .select(['id', 'name', 'birthDate', 'safetyNote', 'primaryGuardianId'])
    .select(sql<boolean>`archived_at is not null`.as('isArchived'))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const openingAmounts = await loadOpeningAmounts(scope);
  const guardiansById = await loadGuardiansById(scope, openingAmounts);
  const guardianIdsByChildId = await loadGuardianIds(scope);
  const enrolments = await db.selectFrom('enrolments').select(['childId', 'groupId']).execute();

  const childrenById = new Map<string, ChildRecord>();
  await mapInBatches(childRows, ({ primaryGuardianId, ...row }) => {
    const primaryGuardian = guardiansById.get(primaryGuardianId);
    if (primaryGuardian) {
      childrenById.set(row.id, {
        ...row,
        nameKey: getPersonKey(row.name),
        primaryGuardian,
        guardians: [],
        groupIds: [],
        openingAmount: openingAmounts.get(row.id) ?? null,
      });
    }
  });
  for (const [childId, child] of childrenById) {
    const guardians = (guardianIdsByChildId.get(childId) ?? []).flatMap((id) => guardiansById.get(id) ?? []);
    for (const guardian of new Set([child.primaryGuardian, ...guardians])) {
      linkGuardian(child, guardian);
    }
  }
  for (const { childId, groupId } of enrolments) {
    childrenById.get(childId)?.groupIds.push(groupId);
  }
  return { guardians: [...guardiansById.values()], children: [...childrenById.values()] };
}

async function loadReservedChildIds({ db }: SchoolScope): Promise<Map<string, (string | null)[]>> {
  const { rows } = await sql<{ groupId: string; childIds: (string | null)[] }>`
    select group_id, json_agg(child_id) as child_ids from enrolment_requests
    where ${isOffered} or ${isPendingContinuation}
    group by group_id`.execute(db);
  return new Map(rows.map(({ groupId, childIds }) => [groupId, childIds]));
}

/** Loads the groups that take enrolments. */
export async function loadOpenGroups(scope: SchoolScope): Promise<GroupRecord[]> {
  const { db, today } = scope;
  const groups = await db
    .selectFrom('groups')
    .select(['id', 'name', 'monthlyPrice', 'capacity'])
    .where(isOpenGroup(today))
    .execute();
  const counts = await db
    .selectFrom(selectActiveEnrolments(today).as('enrolments'))
    .select((eb) => ['groupId', eb.fn.countAll<number>().as('count')])
    .groupBy('groupId')
    .execute();
  const countsByGroupId = new Map(counts.map(({ groupId, count }) => [groupId, count]));
  const reservedChildIds = await loadReservedChildIds(scope);
  return groups.map((group) => ({
    ...group,
    isCapacityRaised: false,
    enrolledCount: countsByGroupId.get(group.id) ?? 0,
    reservedChildIds: reservedChildIds.get(group.id) ?? [],
  }));
}
