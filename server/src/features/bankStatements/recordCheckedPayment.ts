import type { Infer, manualPaymentInput } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { ApiError } from '../../core/errors';
import { recordManualPayment } from '../billing';
import { findBookedTransfer } from './matching/recordedPayments';

/** The check follows the write, so it runs under the school lock and the day's sum includes this payment. */
export async function recordCheckedPayment(
  scope: SchoolScope,
  guardianId: string,
  { isDifferentPayment, ...input }: Infer<typeof manualPaymentInput>,
): Promise<{ id: string }> {
  const payment = await recordManualPayment(scope, guardianId, input);
  if (input.method === 'transfer' && !isDifferentPayment) {
    const transfer = await findBookedTransfer(scope, payment.id);
    if (transfer) {
      const message = `A transfer booked on ${transfer.date} fits the payment, and isDifferentPayment is not true`;
      throw new ApiError('transfer_already_booked', message, { details: transfer });
    }
  }
  return payment;
}
