import type { SchoolScope } from '../../../core/access/schoolScope';
import { lockSchool } from '../../../core/db/lockSchool';
import { isAnyId } from '../../../core/db/queryHelpers';
import { publishChange } from '../../notifications';
import { applyCredit, releaseAllocations } from './allocations';
import { assertNotRefunded, releaseRefunds } from './refunds';

/** Returns the number of payments voided. The charges that they covered reopen. */
export async function voidPayments(
  scope: SchoolScope,
  paymentIds: readonly string[],
  reason: string,
): Promise<number> {
  await lockSchool(scope);
  const payments = await scope.db
    .updateTable('payments')
    .set({ status: 'voided', voidedAt: scope.now, voidReason: reason, flag: null })
    .where(isAnyId('id', paymentIds))
    .where('status', '!=', 'voided')
    .returning('guardianId')
    .execute();
  await releaseAllocations(scope, 'paymentId', paymentIds);
  await releaseRefunds(scope, paymentIds);
  await assertNotRefunded(scope, paymentIds);
  await applyCredit(scope);
  publishChange(scope, 'billing', { guardianIds: payments.map(({ guardianId }) => guardianId) });
  return payments.length;
}
