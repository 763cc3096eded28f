import { addDays } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { mapInBatches } from '../../spreadsheets';
import type { StatementTransfer } from '../reading/readRow';
import type { Statement } from '../reading/readStatement';
import { MultiMap } from './MultiMap';

type Verdict = 'duplicate' | 'possibleDuplicate';

/** `senderName` and `title` are reduced to ASCII letters and digits, which survive a wrong encoding. */
type Fingerprint = Omit<StatementTransfer, 'rowNumber'> & { layout: string };

interface ComparisonPass {
  verdict: Verdict;
  /** Only transfers with the same amount and key are compared. */
  getKey?: (transfer: Fingerprint) => string;
  dayOffsets?: number[];
  isMatch: (first: Fingerprint, second: Fingerprint) => boolean;
}

// One layout gives the transaction date and another the booking date, which a long weekend delays.
const NEARBY_DAY_OFFSETS = [-1, 1, -2, 2, -3, 3, -4, 4];

function createFingerprint(transfer: Omit<StatementTransfer, 'rowNumber'>, layout: string): Fingerprint {
  const reduceText = (text: string): string => text.replace(/[^a-z0-9]/gi, '').toLowerCase();
  return {
    ...transfer,
    senderName: reduceText(transfer.senderName),
    title: reduceText(transfer.title),
    // The number of PKO BP's trailing unnamed columns varies between files.
    layout: layout.replace(/(,-)+$/, ''),
  };
}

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
    isMatch: (first, second) =>
      first.layout !== second.layout && areIndistinguishable(first, second) && haveSameSender(first, second),
  },
  { verdict: 'possibleDuplicate', isMatch: areSimilar },
  {
    verdict: 'possibleDuplicate',
    dayOffsets: [0, ...NEARBY_DAY_OFFSETS],
    isMatch: (first, second) => first.layout !== second.layout && areSimilar(first, second),
  },
];

async function loadStoredFingerprints(
  { db }: SchoolScope,
  transfers: StatementTransfer[],
): Promise<Fingerprint[]> {
  const dates = [...new Set(transfers.map(({ date }) => date))];
  const nearbyDates = dates.flatMap((date) => NEARBY_DAY_OFFSETS.map((offset) => addDays(date, offset)));
  const rows = await db
    .selectFrom('bankTransfers')
    .select(['date', 'amount', 'senderName', 'senderAccount', 'title', 'transactionId', 'balance', 'layout'])
    .where(sql<boolean>`date = any(${[...new Set([...dates, ...nearbyDates])]}::date[])`)
    .orderBy('sequenceNumber')
    .execute();
  return mapInBatches(rows, (row) => createFingerprint(row, row.layout));
}

/**
 * Finds the transfers that an earlier statement contained. A stored transfer accounts for one row
 * at most, so two identical rows against one stored transfer leave one new transfer.
 */
export async function findDuplicates(
  scope: SchoolScope,
  { transfers, columns }: Statement,
): Promise<Map<StatementTransfer, Verdict>> {
  const unmatchedStored = new Set(await loadStoredFingerprints(scope, transfers));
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
        verdicts.set(transfer, verdict);
      }
    });
  }
  return verdicts;
}
