import { Readable } from 'node:stream';
import { TABLE_LIMITS } from '@attendance/contract';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { ApiError } from '../../../core/errors';
import { findHeader, type TableSchema } from '../columns';
import { iterateChunks } from '../iterateChunks';
import { createRowLimitError, MAX_SHEET_ROW_COUNT } from '../limits';
import { toTableRow, type TableRow } from '../rows';
import { unescapeFormulas } from './formulaEscaping';

// In order of priority: commas also occur inside Polish amounts.
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 16 * 1024;
const EXCEL_COLUMN_COUNT = 16_384;
const MAX_EMPTY_ROW_COUNT = MAX_SHEET_ROW_COUNT;
const EMPTY_ROWS_PATTERN = /^[\s;,|]+$/;
const TRIM_BLOCK_LENGTH = 256;

const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  ignore_last_delimiters: EXCEL_COLUMN_COUNT,
};

/** Removes the wrappers that keep a value as text in a spreadsheet: '=name and ="0123". */
function unwrapText(value: string): string {
  return unescapeFormulas(value.replace(/^="(.*)"$/, '$1'));
}

/** A spreadsheet program can append a million formatted but empty rows. This drops most of them. */
function trimEmptyRows(text: string): string {
  let length = text.length;
  while (
    length > TRIM_BLOCK_LENGTH &&
    EMPTY_ROWS_PATTERN.test(text.slice(length - TRIM_BLOCK_LENGTH, length))
  ) {
    length -= TRIM_BLOCK_LENGTH;
  }
  return text.slice(0, length);
}

function scoreDelimiter(
  sample: string,
  delimiter: string,
  schema: TableSchema<string>,
): { delimiter: string; fieldCount: number; splitRowCount: number } {
  const records = parseSync(sample, {
    ...PARSER_OPTIONS,
    delimiter,
    skip_empty_lines: true,
    skip_records_with_error: true,
    to: 2 * TABLE_LIMITS.titleRowCount,
  });
  const rows = records.map((cells, index) => ({
    rowNumber: index + 1,
    cells: cells.slice(0, TABLE_LIMITS.columnCount),
  }));
  return {
    delimiter,
    fieldCount: findHeader(rows, schema)?.fieldCount ?? 0,
    splitRowCount: records.filter((cells) => cells.length > 1).length,
  };
}

/** Prefers the delimiter that yields known headings, then the one that splits the most rows. */
function detectDelimiter(text: string, schema: TableSchema<string>): string | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.filter((delimiter) => sample.includes(delimiter))
    .map((delimiter) => scoreDelimiter(sample, delimiter, schema))
    .sort(
      (first, second) => second.fieldCount - first.fieldCount || second.splitRowCount - first.splitRowCount,
    );
  return scores[0]?.delimiter;
}

/** Returns the non-empty rows, and stops at the first one over a limit. */
export async function parseCsv(text: string, schema: TableSchema<string>): Promise<TableRow[]> {
  const parser = parse({ ...PARSER_OPTIONS, delimiter: detectDelimiter(text, schema) });
  const records: AsyncIterable<string[]> = Readable.from(
    iterateChunks(Buffer.from(trimEmptyRows(text))),
  ).pipe(parser);
  const rows: TableRow[] = [];
  let rowNumber = 0;
  try {
    for await (const record of records) {
      rowNumber += 1;
      const row = toTableRow(record.map(unwrapText), rowNumber);
      if (row) {
        rows.push(row);
      }
      if (rows.length > MAX_SHEET_ROW_COUNT || rowNumber - rows.length > MAX_EMPTY_ROW_COUNT) {
        throw createRowLimitError();
      }
    }
  } catch (error) {
    if (error instanceof CsvError) {
      const details = { rowNumber: parser.info.records + 1 };
      throw new ApiError('table_quote_not_closed', `${error.code} in row ${details.rowNumber}`, { details });
    }
    throw error;
  }
  return rows;
}
