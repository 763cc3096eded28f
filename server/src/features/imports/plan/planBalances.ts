import { formatAmount } from '@attendance/contract';
import type { ImportReview } from '../ImportReview';
import type { RowBalance } from '../parse/readMoney';
import type { ChildRecord, GuardianRecord, MatchedRow } from './records';

export interface PlannedBalance {
  kind: keyof RowBalance;
  /** Positive. */
  amount: number;
  row: MatchedRow;
}

type BalanceOwner = ChildRecord | GuardianRecord;

function hasOpeningBalance({ openingAmount }: BalanceOwner): boolean {
  return openingAmount !== null && openingAmount > 0;
}

/** The credit in a stored child's row may be held by any guardian of the family, also a sibling's. */
function getOwner({ kind, row: { child, relatedGuardians } }: PlannedBalance): BalanceOwner {
  if (kind === 'debt') {
    return child;
  }
  if (child.id === null) {
    return child.primaryGuardian;
  }
  const coGuardians = child.primaryGuardian.children.flatMap(({ guardians }) => guardians);
  const payers = [...relatedGuardians, ...coGuardians].filter(({ openingAmount }) => openingAmount !== null);
  return payers.find(hasOpeningBalance) ?? payers[0] ?? child.primaryGuardian;
}

/** Lists whom the amount may stand for. Credit and a "balance" can be the whole family's. */
function listPossibleOwners({ kind, row }: PlannedBalance, hasBalanceColumn: boolean): BalanceOwner[] {
  if (kind === 'credit') {
    return row.relatedGuardians;
  }
  return hasBalanceColumn ? row.relatedGuardians.flatMap(({ children }) => children) : [row.child];
}

/** An amount that equals another row's, or a stored opening balance, can be one balance copied down. */
function omitRepeatedBalances(
  balances: PlannedBalance[],
  hasBalanceColumn: boolean,
  review: ImportReview,
): PlannedBalance[] {
  const seenAmountsByOwner = new Map<BalanceOwner, Set<number>>();
  // The row that an earlier import counted must count again, wherever it now stands in the file.
  const orderedBalances = [
    ...balances.filter((balance) => hasOpeningBalance(getOwner(balance))),
    ...balances.filter((balance) => !hasOpeningBalance(getOwner(balance))),
  ];
  return orderedBalances.filter((balance) => {
    const { amount, row } = balance;
    const owner = getOwner(balance);
    const isRepeated = listPossibleOwners(balance, hasBalanceColumn).some(
      (other) =>
        seenAmountsByOwner.get(other)?.has(amount) ||
        (owner.openingAmount === null && other.openingAmount === amount),
    );
    // Unlike `owner`, this stays the same once the file is imported.
    const rowOwner = balance.kind === 'debt' ? row.child : row.child.primaryGuardian;
    seenAmountsByOwner.set(rowOwner, (seenAmountsByOwner.get(rowOwner) ?? new Set<number>()).add(amount));
    if (!isRepeated) {
      return true;
    }
    const amountText = formatAmount(amount, review.options.language ?? 'pl');
    return review.askQuestion('repeatedBalances', row, amountText) === 'countEach';
  });
}

/** An opening balance starts a ledger, so a child with a charge or a guardian with a payment gets none. */
export function planBalances(
  rows: MatchedRow[],
  hasBalanceColumn: boolean,
  review: ImportReview,
): PlannedBalance[] {
  const statedBalances = rows
    .flatMap((row): PlannedBalance[] => [
      { kind: 'debt', amount: row.debt, row },
      { kind: 'credit', amount: row.credit, row },
    ])
    .filter(({ amount }) => amount > 0);
  const balances = omitRepeatedBalances(statedBalances, hasBalanceColumn, review);
  const totalsByOwner = new Map<BalanceOwner, number>();
  for (const balance of balances) {
    totalsByOwner.set(getOwner(balance), (totalsByOwner.get(getOwner(balance)) ?? 0) + balance.amount);
  }
  return balances.filter((balance) => {
    const owner = getOwner(balance);
    if (owner.openingAmount !== null && owner.openingAmount !== totalsByOwner.get(owner)) {
      review.addProblem(balance.row, 'balanceNotRecorded', owner.name);
    }
    return owner.openingAmount === null;
  });
}
