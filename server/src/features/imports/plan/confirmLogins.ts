import type { ImportReview, RowReference } from '../ImportReview';
import type { GuardianRecord, MatchedRow } from './records';

/** Anyone can register with another person's name and address, so the admin must vouch for a login. */
export function confirmGuardian(
  row: RowReference,
  { hasLogin, name }: GuardianRecord,
  review: ImportReview,
): boolean {
  return !hasLogin || review.askQuestion('registeredGuardians', row, name) === 'linkAccounts';
}

/** A stored child who was never enrolled may have been added by a stranger, who must get nothing of the row. */
export function confirmSelfAddedChild(row: MatchedRow, review: ImportReview): boolean {
  const { id, groupIds, primaryGuardian } = row.child;
  if (id !== null && groupIds.length === 0 && !confirmGuardian(row, primaryGuardian, review)) {
    review.addProblem(row, 'addedByGuardian', primaryGuardian.name);
    return false;
  }
  return true;
}
