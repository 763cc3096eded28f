import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { mapInBatches } from '../../spreadsheets';
import { MultiMap } from './MultiMap';
import { compactText, listNameKeys, listTypoKeys } from './textKeys';

export interface Payer {
  id: string;
  name: string;
  childIds: string[];
  childNames: string[];
  /** The date on which the record was created. */
  addedDate: string;
}

export interface PayerIndex {
  byReference: MultiMap<Payer>;
  byReferenceTypo: MultiMap<Payer>;
  byAccount: MultiMap<Payer>;
  byOwnName: MultiMap<Payer>;
  /** A child's primary guardian comes first. */
  byChildName: MultiMap<Payer>;
}

/** Indexes the current guardians, also under the references of records merged into them. */
async function indexGuardians({ db, school }: SchoolScope, index: PayerIndex): Promise<Map<string, Payer>> {
  const guardians = await db
    .selectFrom('guardians')
    .select(['id', 'name', 'transferReference'])
    .select(sql<string>`coalesce(resolve_guardian_id(merged_into_id), id)`.as('currentId'))
    .select(sql<string>`(created_at at time zone ${school.timeZone})::date`.as('addedDate'))
    .where('anonymisedAt', 'is', null)
    .execute();
  const payersById = new Map<string, Payer>(
    guardians.map(({ id, name, addedDate }) => [id, { id, name, addedDate, childIds: [], childNames: [] }]),
  );
  await mapInBatches(guardians, ({ currentId, name, transferReference }) => {
    const payer = payersById.get(currentId);
    if (payer) {
      const reference = compactText(transferReference);
      index.byReference.add(reference, payer);
      listTypoKeys(reference).forEach((key) => index.byReferenceTypo.add(key, payer));
      listNameKeys(name).forEach((key) => index.byOwnName.add(key, payer));
    }
  });
  return payersById;
}

async function indexChildren(
  { db }: SchoolScope,
  index: PayerIndex,
  payersById: Map<string, Payer>,
): Promise<void> {
  const links = await db
    .selectFrom('childGuardians')
    .innerJoin('children', 'children.id', 'childGuardians.childId')
    .select(['guardianId', 'childId', 'children.name'])
    .orderBy(sql`guardian_id = primary_guardian_id`, 'desc')
    .execute();
  await mapInBatches(links, ({ guardianId, childId, name }) => {
    const payer = payersById.get(guardianId);
    if (payer) {
      payer.childIds.push(childId);
      payer.childNames.push(name);
      listNameKeys(name).forEach((key) => index.byChildName.add(key, payer));
    }
  });
}

/** An account is confirmed by the payments of its earlier transfers, so a void or a merge carries over. */
async function indexAccounts(
  { db }: SchoolScope,
  index: PayerIndex,
  payersById: Map<string, Payer>,
): Promise<void> {
  const accounts = await db
    .selectFrom('bankTransfers')
    .innerJoin('transferPayments', 'transferPayments.transferId', 'bankTransfers.id')
    .innerJoin('payments', 'payments.id', 'transferPayments.paymentId')
    .select(['senderAccount', 'payments.guardianId'])
    .distinct()
    .execute();
  for (const { senderAccount, guardianId } of accounts) {
    const payer = payersById.get(guardianId);
    if (senderAccount && payer) {
      index.byAccount.add(senderAccount, payer);
    }
  }
}

export async function loadPayerIndex(scope: SchoolScope): Promise<PayerIndex> {
  const index: PayerIndex = {
    byReference: new MultiMap(),
    byReferenceTypo: new MultiMap(),
    byAccount: new MultiMap(),
    byOwnName: new MultiMap(),
    byChildName: new MultiMap(),
  };
  const payersById = await indexGuardians(scope, index);
  await indexChildren(scope, index, payersById);
  await indexAccounts(scope, index, payersById);
  return index;
}
