import type { Charge, ChargeDetails, Payment, PaymentDetails } from '@attendance/contract';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { SchoolScope } from '../../../core/access/schoolScope';
import type { Charges, Payments } from '../../../core/db/schema.generated';
import { selectCharges } from './chargeLists';
import { selectPayments } from './paymentLists';

/** The charge whose id is in the outer query's `idColumn`. */
export function selectChargeObject(scope: SchoolScope, idColumn: string): RawBuilder<Charge | null> {
  return jsonObjectFrom(selectCharges(scope).where('charges.id', '=', sql.ref<string>(idColumn)));
}

/** The payment whose id is in the outer query's `idColumn`. */
export function selectPaymentObject(scope: SchoolScope, idColumn: string): RawBuilder<Payment | null> {
  return jsonObjectFrom(selectPayments(scope).where('payments.id', '=', sql.ref<string>(idColumn)));
}

export async function getChargeDetails(
  scope: SchoolScope,
  charge: Selectable<Charges>,
): Promise<ChargeDetails> {
  const { primaryGuardianId } = await scope.db
    .selectFrom('children')
    .select('primaryGuardianId')
    .where('id', '=', charge.childId)
    .executeTakeFirstOrThrow();
  const allocations = await scope.db
    .selectFrom('allocations')
    .select(['amount', selectPaymentObject(scope, 'allocations.paymentId').$notNull().as('payment')])
    .where('chargeId', '=', charge.id)
    .orderBy(sql`(select listed_at from payments where id = payment_id)`)
    .execute();
  return { primaryGuardianId, allocations };
}

export async function getPaymentDetails(
  scope: SchoolScope,
  payment: Selectable<Payments>,
): Promise<PaymentDetails> {
  const allocations = await scope.db
    .selectFrom('allocations')
    .select(['amount', selectChargeObject(scope, 'allocations.chargeId').$notNull().as('charge')])
    .where('paymentId', '=', payment.id)
    .orderBy(sql`(select due_date from charges where id = charge_id)`)
    .execute();
  return { ...payment, allocations };
}
