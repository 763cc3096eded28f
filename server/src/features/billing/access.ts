import type { Selectable } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import type { Charges, Payments } from '../../core/db/schema.generated';
import { ApiError, requireFound } from '../../core/errors';
import { isGuardianCharge } from './ledger/expressions';

export async function loadCharge({ db }: SchoolScope, chargeId: string): Promise<Selectable<Charges>> {
  const query = db.selectFrom('charges').selectAll().where('id', '=', chargeId);
  return requireFound(await query.executeTakeFirst(), 'Charge');
}

export async function loadPayment({ db }: SchoolScope, paymentId: string): Promise<Selectable<Payments>> {
  const query = db.selectFrom('payments').selectAll().where('id', '=', paymentId);
  return requireFound(await query.executeTakeFirst(), 'Payment');
}

export async function assertGuardianCharges(
  { db }: SchoolScope,
  guardianId: string,
  chargeIds: readonly string[],
): Promise<void> {
  const charges = await db
    .selectFrom('charges')
    .select('id')
    .where(isAnyId('id', chargeIds))
    .where(isGuardianCharge(guardianId))
    .execute();
  if (charges.length < new Set(chargeIds).size) {
    throw new ApiError('not_found', 'Charge not found');
  }
}
