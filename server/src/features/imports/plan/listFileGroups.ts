import { mapInBatches } from '../../spreadsheets';
import type { ImportReview } from '../ImportReview';
import { getGroupKey } from '../nameKeys';
import { NO_DISCOUNT } from '../parse/readMoney';
import type { GroupRecord, MatchedRow } from './records';

/** A group name of the file, with the rows that carry it. */
export interface FileGroup {
  name: string;
  rows: MatchedRow[];
}

function splitText(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}

/** Commas, slashes and plus signs also occur inside names, so they separate known groups only. */
function splitGroupCell(text: string, storedKeys: Set<string>, knownKeys: Set<string>): string[] {
  if (storedKeys.has(getGroupKey(text))) {
    return [text];
  }
  return splitText(text, /[;\n]/).flatMap((name) => {
    const parts = splitText(name, /[,/+]/);
    return parts.length > 1 && parts.every((part) => knownKeys.has(getGroupKey(part))) ? parts : [name];
  });
}

/** Drops the values that cannot be divided among the several groups of one row. */
function omitSingleGroupValues(row: MatchedRow, review: ImportReview): MatchedRow {
  const hasAmountDiscount = row.discount.discountAmount !== null;
  if (hasAmountDiscount) {
    review.addProblem(row, 'discountNotApplied');
  }
  return {
    ...row,
    monthlyPrice: null,
    groupCapacity: null,
    discount: hasAmountDiscount ? NO_DISCOUNT : row.discount,
  };
}

/** Returns the file's groups by `getGroupKey`, in the order of their first rows. */
export async function listFileGroups(
  rows: MatchedRow[],
  storedGroups: GroupRecord[],
  review: ImportReview,
): Promise<Map<string, FileGroup>> {
  const storedKeys = new Set(storedGroups.map(({ name }) => getGroupKey(name)));
  const cells = new Set(rows.flatMap(({ groupCells }) => groupCells));
  const knownKeys = new Set([...storedKeys, ...[...cells].map(getGroupKey)]);
  const groupsByKey = new Map<string, FileGroup>();
  await mapInBatches(rows, (row) => {
    // A row with a capacity, such as an exported one, describes a single group.
    const names = row.groupCells.flatMap((text) =>
      row.groupCapacity === null ? splitGroupCell(text, storedKeys, knownKeys) : [text.replaceAll('\n', ' ')],
    );
    const groupRow = names.length > 1 ? omitSingleGroupValues(row, review) : row;
    for (const name of names) {
      const key = getGroupKey(name);
      const group = groupsByKey.get(key) ?? { name, rows: [] };
      group.rows.push(groupRow);
      groupsByKey.set(key, group);
    }
  });
  return groupsByKey;
}
