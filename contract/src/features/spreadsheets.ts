import { object } from 'yup';
import { field } from '../core/field';
import { shape, type Infer } from '../core/shape';

export const spreadsheetsErrors = {
  table_empty: 422,
  table_damaged: 422,
  table_quote_not_closed: 422,
  table_legacy_excel: 415,
  table_pdf: 415,
  table_unsupported_format: 415,
  table_too_many_rows: 413,
  table_too_many_columns: 413,
  table_workbook_too_large: 413,
} as const;

export const TABLE_LIMITS = {
  fileMegabytes: 10,
  unzippedMegabytes: 40,
  rowCount: 20_000,
  columnCount: 100,
  /** The header is searched for in this many leading non-empty rows. */
  titleRowCount: 50,
  sheetCount: 30,
} as const;

export const MAX_TABLE_BYTES = TABLE_LIMITS.fileMegabytes * 1024 * 1024;

export const TABLE_ENCODINGS = [
  'UTF-8',
  'Windows-1250',
  'ISO-8859-2',
  'CP852',
  'Windows-1252',
  'UTF-16',
] as const;
export type TableEncoding = (typeof TABLE_ENCODINGS)[number];

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const CELL_PROBLEMS = [
  'invalidDate',
  'ambiguousDate',
  'invalidAmount',
  'ambiguousAmount',
  'invalidPhone',
  'roundedNumber',
] as const;
export type CellProblem = (typeof CELL_PROBLEMS)[number];

/** Overrides of what the table reader detects. Null keeps the detected value. */
export const tableOptionsInput = object({
  encoding: field.optional(field.enum(TABLE_ENCODINGS)),
  sheetIndex: field.optional(field.integer(0, TABLE_LIMITS.sheetCount - 1)),
  /** The field of each column, comma-separated, with "-" for an ignored column. */
  columns: field.optional(field.line(3000)),
});
export type TableOptions = Infer<typeof tableOptionsInput>;

/** How a file was read. */
export const tableLayoutShape = shape.object({
  /** Null for a workbook. */
  encoding: shape.nullable(shape.enum(TABLE_ENCODINGS)),
  /** Empty for a CSV file. */
  sheetNames: shape.array(shape.string),
  sheetIndex: shape.integer,
  headerRowNumber: shape.nullable(shape.integer),
  rowCount: shape.integer,
  columns: shape.array(
    shape.object({
      heading: shape.string,
      field: shape.nullable(shape.string),
      samples: shape.array(shape.string),
    }),
  ),
  /** The first of the rows that were read as titles, totals or footers. */
  ignoredRows: shape.array(shape.object({ rowNumber: shape.integer, text: shape.string })),
});
export type TableLayout = Infer<typeof tableLayoutShape>;

export function formatColumnsOption(fields: (string | null)[]): string {
  return fields.map((name) => name ?? '-').join(',');
}
