import type { TableEncoding, TableOptions } from '@attendance/contract';
import { ApiError } from '../../core/errors';
import type { TableSchema } from './columns';
import { decodeText, detectEncoding } from './csv/decodeText';
import { parseCsv } from './csv/parseCsv';
import { readWorkbook, type Sheet } from './xlsx/readWorkbook';

const SIGNATURES = { zip: '504b0304', compoundFile: 'd0cf11e0', pdf: '25504446' };
// Some programs export HTML or XML under the extension .xls.
const MARKUP_PATTERN = /^\s*<(\?xml|!doctype|html|table|meta)/i;

/** Returns the non-empty rows of a file. The format is taken from the content, never from the name. */
export async function readSheetRows(
  bytes: Buffer,
  options: TableOptions,
  schema: TableSchema<string>,
): Promise<Sheet & { encoding: TableEncoding | null }> {
  switch (bytes.toString('hex', 0, 4)) {
    case SIGNATURES.zip:
      return { ...(await readWorkbook(bytes, options.sheetIndex, schema)), encoding: null };
    case SIGNATURES.compoundFile:
      throw new ApiError('table_legacy_excel', 'The file is an .xls or a password-protected workbook');
    case SIGNATURES.pdf:
      throw new ApiError('table_pdf', 'The file is a PDF document');
  }
  const encoding = options.encoding ?? (await detectEncoding(bytes));
  const text = encoding ? decodeText(bytes, encoding) : '';
  if (!encoding || MARKUP_PATTERN.test(text)) {
    throw new ApiError('table_unsupported_format', 'The file must be an .xlsx workbook or CSV text');
  }
  return { encoding, sheetNames: [], sheetIndex: 0, rows: await parseCsv(text, schema) };
}
