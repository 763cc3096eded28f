import { randomUUID } from 'node:crypto';
import type { SchoolScope } from '../../core/access/schoolScope';
import { runWithHashJoins } from '../billing';
import { mapInBatches } from '../spreadsheets';
import { findDuplicates } from './matching/duplicates';
import { matchPayer, type PayerMatch } from './matching/matchPayer';
import { loadPayerIndex } from './matching/payerIndex';
import { findRecordedEntries, type RecordedEntry } from './matching/recordedPayments';
import type { StatementTransfer } from './reading/readRow';
import type { Statement } from './reading/readStatement';

type MatchedTransfer = StatementTransfer & PayerMatch & { hasErasedSender: boolean };

export interface PlannedTransfer extends MatchedTransfer {
  id: string;
  status: 'booked' | 'linked' | 'unassigned';
  recordedPayment: RecordedEntry | null;
}

function decideStatus(
  transfer: MatchedTransfer,
  recordedPayment: RecordedEntry | null,
): PlannedTransfer['status'] {
  if (!transfer.isCertain || transfer.warning) {
    return 'unassigned';
  }
  if (!recordedPayment) {
    return 'booked';
  }
  return recordedPayment.method === 'transfer' && recordedPayment.date === transfer.date
    ? 'linked'
    : 'unassigned';
}

/** Decides what happens to each transfer of `statement`, and omits those imported before. */
export function planImport(scope: SchoolScope, statement: Statement): Promise<PlannedTransfer[]> {
  return runWithHashJoins(scope, async () => {
    const verdicts = await findDuplicates(scope, statement);
    const payerIndex = await loadPayerIndex(scope);
    const newTransfers = statement.transfers.filter((transfer) => verdicts.get(transfer) !== 'duplicate');
    const transfers = await mapInBatches(newTransfers, (transfer): MatchedTransfer => {
      const payerMatch = matchPayer(payerIndex, transfer);
      return {
        ...transfer,
        ...payerMatch,
        warning: verdicts.has(transfer) ? 'possibleDuplicate' : payerMatch.warning,
        hasErasedSender: verdicts.get(transfer) === 'possibleErasedDuplicate',
      };
    });
    const recordedEntries = await findRecordedEntries(scope, transfers);
    return mapInBatches(transfers, (transfer) => {
      const recordedPayment = recordedEntries.get(transfer) ?? null;
      return {
        ...transfer,
        id: randomUUID(),
        recordedPayment,
        status: decideStatus(transfer, recordedPayment),
      };
    });
  });
}

export function sumAmounts(transfers: readonly { amount: number }[]): number {
  return transfers.reduce((total, { amount }) => total + amount, 0);
}
