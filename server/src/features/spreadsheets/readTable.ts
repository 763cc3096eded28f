import { TABLE_LIMITS, type TableLayout, type TableOptions } from '@attendance/contract';
import { ApiError } from '../../core/errors';
import type { Cell } from './cells/cell';
import { findHeader, parseColumnsOption, type TableSchema } from './columns';
import { createRowLimitError } from './limits';
import { mapInBatches } from './mapInBatches';
import { readSheetRows } from './readSheetRows';
import { createDataRowFilter, listCellTexts, type TableRow } from './rows';

export interface Table<Field extends string> {
  layout: TableLayout;
  /** The field of each column. */
  fields: (Field | null)[];
  /** The data rows. Without a recognized header, they include the titles and the header. */
  rows: TableRow[];
}

const SAMPLE_COUNT = 3;
const SAMPLED_ROW_COUNT = 200;
const SAMPLE_LENGTH = 80;
const MAX_REPORTED_ROW_COUNT = 100;

export function getCell<Field extends string>({ fields }: Table<Field>, row: TableRow, field: Field): Cell {
  return row.cells[fields.indexOf(field)] ?? '';
}

/** Lists non-ASCII values first, because they reveal a wrong encoding. */
function listSamples(rows: TableRow[], columnIndex: number): string[] {
  const texts = rows
    .slice(0, SAMPLED_ROW_COUNT)
    .map(({ cells }) => String(cells[columnIndex] ?? '').slice(0, SAMPLE_LENGTH))
    .filter((text) => text !== '');
  const nonAsciiTexts = texts.filter((text) => /\P{ASCII}/u.test(text));
  return [...new Set([...nonAsciiTexts, ...texts])].slice(0, SAMPLE_COUNT);
}

/** Reads an .xlsx or CSV file and assigns its columns to the fields of `schema`. */
export async function readTable<Field extends string>(
  bytes: Buffer,
  options: TableOptions,
  schema: TableSchema<Field>,
): Promise<Table<Field>> {
  const { rows: sheetRows, ...source } = await readSheetRows(bytes, options, schema);
  if (sheetRows.length === 0 && options.sheetIndex === null) {
    throw new ApiError('table_empty', 'The file has no rows');
  }
  const header = findHeader(sheetRows, schema);
  const isDataRow = await mapInBatches(sheetRows, createDataRowFilter(sheetRows, header?.row));
  const rows = sheetRows.filter((_row, index) => isDataRow[index]);
  if (rows.length > TABLE_LIMITS.rowCount) {
    throw createRowLimitError();
  }

  const headings = header?.row.cells ?? [];
  const columnCount = Math.max(headings.length, ...rows.map(({ cells }) => cells.length));
  const assignedFields = options.columns ? parseColumnsOption(options.columns, schema) : header?.fields;
  const fields = Array.from({ length: columnCount }, (_item, index) => assignedFields?.[index] ?? null);
  const columns = fields.map((field, index) => ({
    heading: String(headings[index] ?? '').slice(0, SAMPLE_LENGTH),
    field,
    samples: listSamples(rows, index),
  }));
  const ignoredRows = sheetRows
    .filter((row, index) => !isDataRow[index] && row !== header?.row)
    .slice(0, MAX_REPORTED_ROW_COUNT)
    .map((row) => ({ rowNumber: row.rowNumber, text: listCellTexts(row).join(' ').slice(0, SAMPLE_LENGTH) }));
  const headerRowNumber = header?.row.rowNumber ?? null;
  return {
    fields,
    rows,
    layout: { ...source, headerRowNumber, rowCount: rows.length, columns, ignoredRows },
  };
}
