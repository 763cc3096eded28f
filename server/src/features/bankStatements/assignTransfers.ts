import type { ApiResult, TransferAssignmentInput } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { ApiError } from '../../core/errors';
import { publishChange } from '../notifications';
import { assertCurrentGuardians, type TransferRecord } from './access';
import { bookTransfers, linkTransfers } from './bookTransfers';
import { findRecordedEntries } from './matching/recordedPayments';
import { sumAmounts } from './planImport';

function assertStatusIsNot(transfer: TransferRecord, statuses: TransferRecord['status'][]): void {
  if (statuses.includes(transfer.status)) {
    throw new ApiError('transfer_already_assigned', `Transfer ${transfer.id} has status ${transfer.status}`);
  }
}

async function suggestForSameAccount(
  { db }: SchoolScope,
  transfer: TransferRecord,
  guardianId: string,
): Promise<void> {
  await db
    .updateTable('bankTransfers')
    .set({ suggestedGuardianId: guardianId, matchKind: 'account' })
    .where('senderAccount', '=', transfer.senderAccount)
    .where('status', '=', 'unassigned')
    .where('suggestedGuardianId', 'is', null)
    .where('warning', 'is', null)
    .execute();
}

function notifyAdmins(scope: SchoolScope): void {
  publishChange(scope, 'billing', { guardianIds: [] });
}

export async function assignTransfer(
  scope: SchoolScope,
  transfer: TransferRecord,
  { guardianId, isRecordedPayment }: TransferAssignmentInput,
): Promise<ApiResult<'assignTransfer'>> {
  assertStatusIsNot(transfer, ['booked', 'linked']);
  await assertCurrentGuardians(scope, [guardianId]);
  const booking = { ...transfer, match: { guardianId } };
  const recordedPayment = (await findRecordedEntries(scope, [booking])).get(booking);
  if (recordedPayment && isRecordedPayment === null) {
    return { recordedPayment };
  }

  if (!isRecordedPayment) {
    await bookTransfers(scope, [booking]);
    await recordAuditEvent(scope, { action: 'payment_recorded', guardianId, amount: transfer.amount });
  } else if (recordedPayment) {
    await linkTransfers(scope, [{ transferId: transfer.id, paymentIds: recordedPayment.paymentIds }]);
    notifyAdmins(scope);
  } else {
    throw new ApiError(
      'conflict',
      `No recorded payment of guardian ${guardianId} fits transfer ${transfer.id}`,
    );
  }
  await suggestForSameAccount(scope, transfer, guardianId);
  return { recordedPayment: null };
}

/** Skips transfers that are no longer unassigned, and those that the office may have recorded. */
export async function acceptSuggestions(
  scope: SchoolScope,
  transfers: TransferRecord[],
  assignments: { transferId: string; guardianId: string }[],
): Promise<{ bookedCount: number }> {
  await assertCurrentGuardians(
    scope,
    assignments.map(({ guardianId }) => guardianId),
  );
  const candidates = transfers.flatMap((transfer) => {
    const match = assignments.find(({ transferId }) => transferId === transfer.id);
    return match && transfer.status === 'unassigned' ? [{ ...transfer, match }] : [];
  });
  const recordedEntries = await findRecordedEntries(scope, candidates);
  const bookings = candidates.filter((candidate) => !recordedEntries.has(candidate));
  if (bookings.length > 0) {
    await bookTransfers(scope, bookings);
    await recordAuditEvent(scope, {
      action: 'payment_recorded',
      amount: sumAmounts(bookings),
      itemCount: bookings.length,
    });
  }
  return { bookedCount: bookings.length };
}

export async function ignoreTransfer(scope: SchoolScope, transfer: TransferRecord): Promise<void> {
  assertStatusIsNot(transfer, ['booked', 'linked']);
  await scope.db
    .updateTable('bankTransfers')
    .set({ status: 'ignored' })
    .where('id', '=', transfer.id)
    .execute();
  notifyAdmins(scope);
}

/** A booked transfer is reopened by voiding its payment instead. */
export async function reopenTransfer(scope: SchoolScope, transfer: TransferRecord): Promise<void> {
  assertStatusIsNot(transfer, ['booked']);
  await scope.db.deleteFrom('transferPayments').where('transferId', '=', transfer.id).execute();
  await scope.db
    .updateTable('bankTransfers')
    .set({ status: 'unassigned' })
    .where('id', '=', transfer.id)
    .execute();
  notifyAdmins(scope);
}
