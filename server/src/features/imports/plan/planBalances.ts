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

function getOwner({ kind, row }: PlannedBalance): BalanceOwner {
  return kind === 'debt' ? row.child : row.child.primaryGuardian;
}

/** An equal amount in two rows can be one balance copied down. A "balance" can also be the family's. */
function omitRepeatedBalances(
  balances: PlannedBalance[],
  hasBalanceColumn: boolean,
  review: ImportReview,
): PlannedBalance[] {
  const seenKeysByOwner = new Map<BalanceOwner, Set<string>>();
  return balances.filter((balance) => {
    const { kind, amount, row } = balance;
    const owner = hasBalanceColumn ? row.child.primaryGuardian : getOwner(balance);
    const seenKeys = seenKeysByOwner.get(owner) ?? new Set();
    const isRepeated = seenKeys.has(kind + amount);
    seenKeysByOwner.set(owner, seenKeys.add(kind + amount));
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
  { hasBalanceColumn, openingAmounts }: { hasBalanceColumn: boolean; openingAmounts: Map<string, number> },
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
    const recordedAmount = owner.id === null ? undefined : openingAmounts.get(owner.id);
    if (recordedAmount !== undefined && recordedAmount !== totalsByOwner.get(owner)) {
      review.addProblem(balance.row, 'balanceNotRecorded', owner.name);
    }
    return recordedAmount === undefined;
  });
}
