import { ApiError } from '../../../core/errors';
import type { ImportReview } from '../ImportReview';
import type { FamilyRow } from '../parse/readFamilyRow';
import { FamilyMatcher } from './FamilyMatcher';
import type { SchoolFamilies } from './loadRecords';
import type { MatchedRow } from './records';

// A file without contradictions takes two.
const MAX_PASS_COUNT = 20;

/**
 * Returns the stored and new families, and the rows of their children. It repeats until a pass adds
 * no child. A second import starts from the same records as that pass, so it decides each row alike.
 */
export async function matchFamilies(
  rows: FamilyRow[],
  stored: SchoolFamilies,
  review: ImportReview,
): Promise<{ families: SchoolFamilies; matchedRows: MatchedRow[] }> {
  let families = stored;
  for (let passNumber = 1; passNumber <= MAX_PASS_COUNT; passNumber++) {
    const matcher = new FamilyMatcher(rows, families, review);
    const newChildren = await matcher.addMissingChildren();
    if (newChildren.length === 0) {
      return { families, matchedRows: await matcher.listMatchedRows() };
    }
    families = {
      guardians: [...new Set([...families.guardians, ...newChildren.flatMap((child) => child.guardians)])],
      children: [...families.children, ...newChildren],
    };
  }
  throw new ApiError('import_rows_contradictory', `Matching did not settle in ${MAX_PASS_COUNT} passes`);
}
