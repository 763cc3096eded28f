import type { ImportReview } from '../ImportReview';
import type { MatchedRow } from './records';

/** Gives a child without a note the first one in the file. Returns the rows that do so for a stored child. */
export function planSafetyNotes(rows: MatchedRow[], review: ImportReview): MatchedRow[] {
  const noteRows: MatchedRow[] = [];
  for (const row of rows) {
    const { child, safetyNote } = row;
    if (safetyNote === null) {
      continue;
    }
    if (!child.safetyNote) {
      child.safetyNote = safetyNote;
      noteRows.push(row);
    } else if (!child.safetyNote.includes(safetyNote)) {
      review.addProblem(row, 'noteNotAdded', safetyNote);
    }
  }
  return noteRows.filter(({ child }) => child.id !== null);
}
