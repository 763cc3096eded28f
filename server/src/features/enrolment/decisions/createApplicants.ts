import { normalizeSearchText } from '@attendance/contract';
import type { NotNull } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { isAnyId } from '../../../core/db/queryHelpers';
import { requireFound } from '../../../core/errors';
import { assertCurrentGuardians, createChildren, createGuardians } from '../../families';
import { defaultGuardianId } from './matches';

/** Creates one record per distinct key, and returns a function that gives an item's record id. */
async function createDistinctRecords<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  createRecords: (distinctItems: Item[]) => Promise<string[]>,
): Promise<(item: Item) => string> {
  const itemByKey = new Map(items.map((item) => [getKey(item), item]));
  const ids = await createRecords([...itemByKey.values()]);
  const idByKey = new Map([...itemByKey.keys()].map((key, index) => [key, ids[index]]));
  return (item) => requireFound(idByKey.get(getKey(item)), 'Record');
}

/**
 * Creates the children of visitors' requests, and the guardians who are new.
 * `linkedGuardianId` is the family that the admin chose.
 */
export async function createApplicants(
  scope: SchoolScope,
  requestIds: readonly string[],
  linkedGuardianId: string | null,
): Promise<{ childIdByRequestId: Map<string, string>; newGuardianIds: string[] }> {
  if (linkedGuardianId) {
    await assertCurrentGuardians(scope, [linkedGuardianId]);
  }
  const rows = await scope.db
    .selectFrom('enrolmentRequests')
    .select([
      'id',
      'childName',
      'birthDate',
      'guardianName',
      'email',
      'phone',
      defaultGuardianId.as('guardianId'),
    ])
    .$narrowType<{ childName: NotNull; guardianName: NotNull }>()
    .where(isAnyId('id', requestIds))
    .execute();
  const requests = rows.map((row) => ({ ...row, guardianId: linkedGuardianId ?? row.guardianId }));

  const requestsOfNewFamilies = requests.filter(({ guardianId }) => guardianId === null);
  const getNewGuardianId = await createDistinctRecords(
    requestsOfNewFamilies,
    ({ email, guardianName }) => `${email} ${normalizeSearchText(guardianName)}`,
    (distinctRequests) =>
      createGuardians(
        scope,
        distinctRequests.map(({ guardianName, email, phone }) => ({ name: guardianName, email, phone })),
      ),
  );

  const children = requests.map((request) => ({
    requestId: request.id,
    name: request.childName,
    birthDate: request.birthDate,
    primaryGuardianId: request.guardianId ?? getNewGuardianId(request),
  }));
  const getChildId = await createDistinctRecords(
    children,
    ({ primaryGuardianId, birthDate, name }) =>
      `${primaryGuardianId} ${birthDate} ${normalizeSearchText(name)}`,
    (distinctChildren) => createChildren(scope, distinctChildren),
  );
  return {
    childIdByRequestId: new Map(children.map((child) => [child.requestId, getChildId(child)])),
    newGuardianIds: requestsOfNewFamilies.map(getNewGuardianId),
  };
}
