import type { ImportReview } from '../ImportReview';
import type { FamilyRow } from '../parse/readFamilyRow';
import { FamilyMatcher } from './FamilyMatcher';
import type { SchoolFamilies } from './loadRecords';
import type { MatchedRow } from './records';

/**
 * Returns the stored and new families, and the rows of their children. It repeats until a pass adds
 * no child. A second import starts from the same records as that pass, so it decides each row alike.
 */
export async function matchFamilies(
  rows: FamilyRow[],
  known: SchoolFamilies,
  review: ImportReview,
): Promise<{ families: SchoolFamilies; matchedRows: MatchedRow[] }> {
  const matcher = new FamilyMatcher(rows, known, review);
  const newChildren = await matcher.addMissingChildren();
  if (newChildren.length === 0) {
    return { families: known, matchedRows: await matcher.listMatchedRows() };
  }
  const guardians = [...new Set([...known.guardians, ...newChildren.flatMap((child) => child.guardians)])];
  return matchFamilies(rows, { guardians, children: [...known.children, ...newChildren] }, review);
}
