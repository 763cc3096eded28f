import type { SchoolScope } from '../../../core/access/schoolScope';
import { isAnyId } from '../../../core/db/queryHelpers';
import { ApiError } from '../../../core/errors';
import { publishChange } from '../../notifications';
import { applyCredit, releaseAllocations } from './allocations';
import { lockLedger } from './lockLedger';

async function assertNoNegativeCredit({ db }: SchoolScope): Promise<void> {
  const credit = await db
    .selectFrom('guardianCredits')
    .selectAll()
    .where('amount', '<', 0)
    .executeTakeFirst();
  if (credit) {
    throw new ApiError(
      'payment_already_refunded',
      `Voiding would leave guardian ${credit.guardianId} with a credit of ${credit.amount}; void the refund first`,
    );
  }
}

/** Returns the number of payments voided. The charges that they covered reopen. */
export async function voidPayments(
  scope: SchoolScope,
  paymentIds: readonly string[],
  reason: string,
): Promise<number> {
  await lockLedger(scope);
  const payments = await scope.db
    .updateTable('payments')
    .set({ status: 'voided', voidedAt: scope.now, voidReason: reason, flag: null })
    .where(isAnyId('id', paymentIds))
    .where('status', '!=', 'voided')
    .returning('guardianId')
    .execute();
  await releaseAllocations(scope, 'paymentId', paymentIds);
  await assertNoNegativeCredit(scope);
  await applyCredit(scope);
  await publishChange(scope, 'billing', { guardianIds: payments.map(({ guardianId }) => guardianId) });
  return payments.length;
}
