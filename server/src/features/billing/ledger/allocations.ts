import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { isAnyId } from '../../../core/db/queryHelpers';
import { publishChange } from '../../notifications';
import { isOpenCharge, unpaidAmount } from './expressions';
import { lockLedger } from './lockLedger';
import { planAllocations, type Allocation, type CreditSource } from './planAllocations';

/** Returns the payments whose credit can cover an open charge, oldest first. */
function listCreditSources({ db }: SchoolScope): Promise<CreditSource[]> {
  const openCharges = db
    .selectFrom('childGuardians')
    .innerJoin('charges', 'charges.childId', 'childGuardians.childId')
    .select(['charges.id', unpaidAmount.as('unpaidAmount')])
    .where('childGuardians.guardianId', '=', sql.ref<string>('payments.guardianId'))
    .where(isOpenCharge);
  return db
    .selectFrom('payments')
    .select([
      'id as paymentId',
      'creditAmount',
      'chargeIds as namedChargeIds',
      jsonArrayFrom(openCharges.orderBy('dueDate').orderBy('charges.entryNumber')).as('openCharges'),
    ])
    .where('creditAmount', '>', sql.lit(0))
    .where((eb) => eb.exists(openCharges))
    .orderBy('listedAt')
    .orderBy('entryNumber')
    .execute();
}

/** `writes` is a list of common table expressions; `changes` holds the signed changes of allocations. */
async function changeAllocations(scope: SchoolScope, writes: RawBuilder<unknown>): Promise<void> {
  const { rows } = await sql<{ childIds: string[]; guardianIds: string[] }>`
    with ${writes}, updated_charges as (
      update charges set paid_amount = paid_amount + total.amount
      from (select charge_id, sum(amount) as amount from changes group by charge_id) total
      where charges.id = total.charge_id
      returning child_id
    ), updated_payments as (
      update payments set allocated_amount = allocated_amount + total.amount
      from (select payment_id, sum(amount) as amount from changes group by payment_id) total
      where payments.id = total.payment_id
      returning guardian_id
    )
    select array(select distinct child_id from updated_charges) as child_ids,
      array(select distinct guardian_id from updated_payments) as guardian_ids`.execute(scope.db);
  await publishChange(scope, 'billing', rows[0]);
}

function addAllocations(scope: SchoolScope, allocations: Allocation[]): Promise<void> {
  return changeAllocations(
    scope,
    sql`changes (payment_id, charge_id, amount) as (
      select * from unnest(
        ${allocations.map(({ paymentId }) => paymentId)}::uuid[],
        ${allocations.map(({ chargeId }) => chargeId)}::uuid[],
        ${allocations.map(({ amount }) => amount)}::integer[])
    ), inserted as (
      insert into allocations (payment_id, charge_id, amount) select * from changes
      on conflict (payment_id, charge_id) do update set amount = allocations.amount + excluded.amount
    )`,
  );
}

/** Deletes the allocations of the given charges or payments. The caller holds the ledger lock. */
export function releaseAllocations(
  scope: SchoolScope,
  column: 'chargeId' | 'paymentId',
  ids: readonly string[],
): Promise<void> {
  return changeAllocations(
    scope,
    sql`changes as (
      delete from allocations where ${isAnyId(column, ids)} returning payment_id, charge_id, -amount as amount
    )`,
  );
}

/**
 * Restores the ledger's invariant: no guardian has credit while a child of theirs has an open
 * charge. Every ledger write ends with it. Call it also after linking a guardian to a child.
 */
export async function applyCredit(scope: SchoolScope, newPaymentIds: readonly string[] = []): Promise<void> {
  await lockLedger(scope);
  const allocations = planAllocations(await listCreditSources(scope), new Set(newPaymentIds));
  if (allocations.length > 0) {
    await addAllocations(scope, allocations);
  }
}
