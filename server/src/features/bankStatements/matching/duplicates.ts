import { addDays } from '@attendance/contract';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { mapInBatches } from '../../spreadsheets';
import type { StatementTransfer } from '../reading/readRow';
import type { Statement } from '../reading/readStatement';
import { createFingerprint, loadStoredFingerprints, type Fingerprint } from './fingerprints';
import { MultiMap } from './MultiMap';

/** 'possibleErasedDuplicate' is a possible duplicate that has the sender of an erased transfer. */
type Verdict = 'duplicate' | 'possibleDuplicate' | 'possibleErasedDuplicate';

interface ComparisonPass {
  verdict: Verdict;
  /** Only transfers with the same amount and key are compared. */
  getKey?: (transfer: Fingerprint) => string;
  dayOffsets?: number[];
  isMatch: (transfer: Fingerprint, stored: Fingerprint) => boolean;
}

// One layout gives the transaction date and another the booking date, which a long weekend delays.
const NEARBY_DAY_OFFSETS = [-1, 1, -2, 2, -3, 3, -4, 4];

function areInConflict<Value>(first: Value | null, second: Value | null): boolean {
  return first !== null && second !== null && first !== second;
}

function haveSameSender(first: Fingerprint, second: Fingerprint): boolean {
  const isNamedIn = ({ senderName }: Fingerprint, other: Fingerprint): boolean =>
    senderName !== '' && (other.senderName || other.title).includes(senderName);
  if (first.senderAccount !== null && second.senderAccount !== null) {
    return first.senderAccount === second.senderAccount;
  }
  return isNamedIn(first, second) || isNamedIn(second, first);
}

/** True when nothing but the date, the balance or the wording tells the two apart. */
function areCompatible(first: Fingerprint, second: Fingerprint): boolean {
  return (
    !areInConflict(first.senderAccount, second.senderAccount) &&
    !areInConflict(first.transactionId, second.transactionId) &&
    (first.title.includes(second.title) || second.title.includes(first.title)) &&
    (first.senderName === '' || second.senderName === '' || haveSameSender(first, second))
  );
}

function areIndistinguishable(first: Fingerprint, second: Fingerprint): boolean {
  return !areInConflict(first.balance, second.balance) && areCompatible(first, second);
}

function areSimilar(first: Fingerprint, second: Fingerprint): boolean {
  const haveDifferentIds = areInConflict(first.transactionId, second.transactionId);
  return !haveDifferentIds && (haveSameSender(first, second) || areCompatible(first, second));
}

/** From the strictest to the loosest, so that an exact match is never lost to a similar one. */
const COMPARISON_PASSES: ComparisonPass[] = [
  {
    verdict: 'duplicate',
    getKey: ({ transactionId, title }) => transactionId ?? title,
    isMatch: (first, second) => first.transactionId !== null && first.transactionId === second.transactionId,
  },
  {
    verdict: 'duplicate',
    getKey: ({ senderName, title }) => senderName + title,
    isMatch: areIndistinguishable,
  },
  {
    verdict: 'duplicate',
    // An erased title cannot be compared with another layout's wording.
    isMatch: (transfer, stored) =>
      transfer.layout !== stored.layout &&
      !stored.isErased &&
      areIndistinguishable(transfer, stored) &&
      haveSameSender(transfer, stored),
  },
  { verdict: 'possibleDuplicate', isMatch: areSimilar },
  {
    verdict: 'possibleDuplicate',
    dayOffsets: [0, ...NEARBY_DAY_OFFSETS],
    isMatch: (first, second) => first.layout !== second.layout && areSimilar(first, second),
  },
];

function listComparedDates(transfers: StatementTransfer[]): string[] {
  const dates = [...new Set(transfers.map(({ date }) => date))];
  const nearbyDates = dates.flatMap((date) => NEARBY_DAY_OFFSETS.map((offset) => addDays(date, offset)));
  return [...new Set([...dates, ...nearbyDates])];
}

/**
 * Finds the transfers that an earlier statement contained. A stored transfer accounts for one row
 * at most, so two identical rows against one stored transfer leave one new transfer.
 */
export async function findDuplicates(
  scope: SchoolScope,
  { transfers, columns }: Statement,
): Promise<Map<StatementTransfer, Verdict>> {
  const unmatchedStored = new Set(
    await loadStoredFingerprints(scope, listComparedDates(transfers), transfers),
  );
  const verdicts = new Map<StatementTransfer, Verdict>();

  for (const { verdict, getKey, dayOffsets = [0], isMatch } of COMPARISON_PASSES) {
    if (unmatchedStored.size === 0) {
      break;
    }
    const buildKey = (fingerprint: Fingerprint, date: string): string =>
      [date, fingerprint.amount, getKey?.(fingerprint)].join();
    const storedByKey = new MultiMap<Fingerprint>();
    unmatchedStored.forEach((stored) => storedByKey.add(buildKey(stored, stored.date), stored));

    const undecidedTransfers = transfers.filter((transfer) => !verdicts.has(transfer));
    await mapInBatches(undecidedTransfers, (transfer) => {
      const fingerprint = createFingerprint(transfer, columns);
      const counterpart = dayOffsets
        .map((offset) => storedByKey.get(buildKey(fingerprint, addDays(transfer.date, offset))))
        .map((candidates) =>
          candidates.find((stored) => unmatchedStored.has(stored) && isMatch(fingerprint, stored)),
        )
        .find((stored) => stored !== undefined);
      if (counterpart) {
        unmatchedStored.delete(counterpart);
        const hasErasedSender = counterpart.isErased && haveSameSender(fingerprint, counterpart);
        verdicts.set(
          transfer,
          verdict === 'possibleDuplicate' && hasErasedSender ? 'possibleErasedDuplicate' : verdict,
        );
      }
    });
  }
  return verdicts;
}
