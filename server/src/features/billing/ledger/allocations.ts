import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { lockSchool } from '../../../core/db/lockSchool';
import { isAnyId } from '../../../core/db/queryHelpers';
import { publishChange } from '../../notifications';
import { isOpenCharge, unpaidAmount } from './expressions';
import { planAllocations, type Allocation, type AllocationCandidate } from './planAllocations';
import { runWithHashJoins } from './runWithHashJoins';

/** Orders the candidates by the oldest payment, then by the oldest due charge. */
function listAllocationCandidates({ db }: SchoolScope): Promise<AllocationCandidate[]> {
  return db
    .selectFrom('payments')
    .innerJoin('childGuardians', 'childGuardians.guardianId', 'payments.guardianId')
    .innerJoin('charges', 'charges.childId', 'childGuardians.childId')
    .select([
      'payments.id as paymentId',
      'payments.creditAmount',
      'charges.id as chargeId',
      unpaidAmount.as('unpaidAmount'),
      sql<boolean>`charges.id = any(payments.charge_ids)`.as('isNamed'),
    ])
    .where('payments.creditAmount', '>', sql.lit(0))
    .where(isOpenCharge)
    .orderBy('payments.listedAt')
    .orderBy('payments.entryNumber')
    .orderBy('charges.dueDate')
    .orderBy('charges.entryNumber')
    .execute();
}

/** `writes` is a list of common table expressions; `changes` holds the signed changes of allocations. */
async function changeAllocations(scope: SchoolScope, writes: RawBuilder<unknown>): Promise<void> {
  // The arrays keep a hash join from reading the school's whole ledger.
  const { rows } = await sql<{ childIds: string[]; guardianIds: string[] }>`
    with ${writes}, updated_charges as (
      update charges set paid_amount = paid_amount + total.amount
      from (select charge_id, sum(amount) as amount from changes group by charge_id) total
      where charges.id = total.charge_id and charges.id = any(array(select charge_id from changes))
      returning child_id
    ), updated_payments as (
      update payments set allocated_amount = allocated_amount + total.amount
      from (select payment_id, sum(amount) as amount from changes group by payment_id) total
      where payments.id = total.payment_id and payments.id = any(array(select payment_id from changes))
      returning guardian_id
    )
    select array(select distinct child_id from updated_charges) as child_ids,
      array(select distinct guardian_id from updated_payments) as guardian_ids`.execute(scope.db);
  publishChange(scope, 'billing', rows[0]);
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

/** Deletes the allocations of the given charges or payments. The caller holds the school lock. */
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
  await lockSchool(scope);
  await runWithHashJoins(scope, async () => {
    const allocations = planAllocations(await listAllocationCandidates(scope), new Set(newPaymentIds));
    if (allocations.length > 0) {
      await addAllocations(scope, allocations);
    }
  });
}
