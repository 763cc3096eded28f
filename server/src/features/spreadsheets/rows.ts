import { normalizeSearchText, TABLE_LIMITS } from '@attendance/contract';
import { toCell, type Cell } from './cells/cell';
import { createColumnLimitError } from './limits';

export interface TableRow {
  /** One-based, as a spreadsheet program shows it. */
  rowNumber: number;
  /** Without trailing empty cells. */
  cells: Cell[];
}

const TOTAL_LABEL_PATTERN = /^(razem|suma|lacznie|ogolem|podsumowanie|sum|(sub|grand )?totals?)\b/;
const NUMERIC_TEXT_PATTERN = /^[^\p{L}]*(zł|pln)?$/iu;
const MIN_COLUMN_COUNT_FOR_FOOTER = 3;

/** Returns null for an empty row. */
export function toTableRow(values: readonly unknown[], rowNumber: number): TableRow | null {
  const cells = values.map(toCell);
  const cellCount = cells.findLastIndex((cell) => cell !== '') + 1;
  if (cellCount > TABLE_LIMITS.columnCount) {
    throw createColumnLimitError();
  }
  return cellCount === 0 ? null : { rowNumber, cells: cells.slice(0, cellCount) };
}

export function listCellTexts({ cells }: TableRow): string[] {
  return cells.map(String).filter((text) => text !== '');
}

/** "Suma" is also a surname, so a total has no text besides its label. */
function isTotalRow(row: TableRow): boolean {
  const labels = listCellTexts(row).filter((text) => !NUMERIC_TEXT_PATTERN.test(text));
  return labels.length === 1 && TOTAL_LABEL_PATTERN.test(normalizeSearchText(labels.join()));
}

function isRepeatedHeader({ cells }: TableRow, header: TableRow): boolean {
  return header.cells.every((heading, index) => cells[index] === heading);
}

/** Returns a predicate that rejects titles, headers, totals and the single-cell rows below the table. */
export function createDataRowFilter(
  rows: TableRow[],
  header: TableRow | undefined,
): (row: TableRow) => boolean {
  if (!header) {
    return (row) => !isTotalRow(row);
  }
  const canHaveFooter = header.cells.length >= MIN_COLUMN_COUNT_FOR_FOOTER;
  const lastRow = rows.findLast((row) => !canHaveFooter || listCellTexts(row).length > 1) ?? header;
  return (row) =>
    row.rowNumber > header.rowNumber &&
    row.rowNumber <= lastRow.rowNumber &&
    !isRepeatedHeader(row, header) &&
    !isTotalRow(row);
}
