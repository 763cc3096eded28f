import type { Page, StatementEntry } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { fetchPage } from '../../../core/db/queryHelpers';
import { isGuardianCharge } from '../ledger/expressions';
import { selectChargeObject, selectPaymentObject } from './entryDetails';

interface BalanceChange {
  date: string;
  entryNumber: number;
  change: number;
}

/**
 * The changes sum to the guardian's balance. In order: their children's charges, their own payments,
 * what others paid for their children, and what they paid for children no longer linked to them.
 */
function selectBalanceChanges({ school }: SchoolScope, guardianId: string): RawBuilder<BalanceChange> {
  return sql`(
    select *, (listed_at at time zone ${school.timeZone})::date as date from (
      select id as charge_id, null::uuid as payment_id, created_at as listed_at, entry_number,
        case when status = 'cancelled' then 0 else -amount end as change
      from charges where ${isGuardianCharge(guardianId)}
      union all
      select null, id, listed_at, entry_number, case when status = 'succeeded' then amount else 0 end
      from payments where guardian_id = ${guardianId}
      union all
      select null, payments.id, payments.listed_at, payments.entry_number, sum(allocations.amount)
      from charges
      join allocations on allocations.charge_id = charges.id
      join payments on payments.id = allocations.payment_id
      where ${isGuardianCharge(guardianId)} and payments.guardian_id <> ${guardianId}
      group by payments.id
      union all
      select charges.id, null, charges.created_at, charges.entry_number, -sum(allocations.amount)
      from payments
      join allocations on allocations.payment_id = payments.id
      join charges on charges.id = allocations.charge_id
      where payments.guardian_id = ${guardianId} and not ${isGuardianCharge(guardianId)}
      group by charges.id
    ) as changes)`;
}

export function listStatementEntries(
  scope: SchoolScope,
  guardianId: string,
  offset: number,
): Promise<Page<StatementEntry>> {
  const query = scope.db
    .selectFrom(selectBalanceChanges(scope, guardianId).as('entries'))
    .select([
      sql<string>`coalesce(charge_id, payment_id)`.as('id'),
      selectChargeObject(scope, 'entries.chargeId').as('charge'),
      selectPaymentObject(scope, 'entries.paymentId').as('payment'),
      'date',
      'change',
      sql<number>`sum(change) over (order by date, entry_number)`.as('balanceAfter'),
    ])
    .orderBy('date', 'desc')
    .orderBy('entryNumber', 'desc');
  return fetchPage(query, offset);
}
