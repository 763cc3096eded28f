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

const SEPARATOR = /[;\n]/;
const POSSIBLE_SEPARATOR = /[,/+]/;

function splitText(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}

/** Lists the names that mean one group whichever groups the school has. */
function listCertainNames({ groupCells, groupCapacity }: MatchedRow): string[] {
  return groupCapacity === null
    ? groupCells
        .flatMap((text) => splitText(text, SEPARATOR))
        .filter((name) => !POSSIBLE_SEPARATOR.test(name))
    : groupCells;
}

/** Commas, slashes and plus signs also occur inside names, so they separate known groups only. */
function splitGroupCell(text: string, knownKeys: Set<string>): string[] {
  if (knownKeys.has(getGroupKey(text))) {
    return [text];
  }
  return splitText(text, SEPARATOR).flatMap((name) => {
    const parts = splitText(name, POSSIBLE_SEPARATOR);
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
  const knownNames = new Set([...storedGroups.map(({ name }) => name), ...rows.flatMap(listCertainNames)]);
  const knownKeys = new Set([...knownNames].map(getGroupKey));
  const groupsByKey = new Map<string, FileGroup>();
  await mapInBatches(rows, (row) => {
    // A row with a capacity, such as an exported one, describes a single group.
    const names = row.groupCells.flatMap((text) =>
      row.groupCapacity === null ? splitGroupCell(text, knownKeys) : [text.replaceAll('\n', ' ')],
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
