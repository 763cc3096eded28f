import { TABLE_LIMITS } from '@attendance/contract';
import { XMLParser } from 'fast-xml-parser';
import { zipSync } from 'fflate';
import { ApiError, createValidationError } from '../../../core/errors';
import { findHeader, type TableSchema } from '../columns';
import { createWorkbookLimitError } from '../limits';
import { mapInBatches } from '../mapInBatches';
import { toTableRow, type TableRow } from '../rows';
import { assertReferencesInRange } from './assertReferencesInRange';
import { readSheetInWorker } from './readSheetInWorker';
import { unzipXmlParts } from './unzipXmlParts';

export interface Sheet {
  sheetNames: string[];
  sheetIndex: number;
  rows: TableRow[];
}

interface WorkbookXml {
  workbook: { sheets: { sheet: { '@_name': string }[] } };
}

// This part is parsed synchronously.
const MAX_WORKBOOK_PART_BYTES = 512 * 1024;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  removeNSPrefix: true,
  htmlEntities: true,
  isArray: (tagName) => tagName === 'sheet',
});

function listSheetNames(parts: Map<string, Buffer>): string[] {
  const xml = parts.get('xl/workbook.xml');
  if (!xml) {
    throw new ApiError('table_unsupported_format', 'The archive has no xl/workbook.xml');
  }
  if (xml.length > MAX_WORKBOOK_PART_BYTES) {
    throw createWorkbookLimitError();
  }
  const { workbook } = xmlParser.parse(xml) as WorkbookXml;
  return workbook.sheets.sheet.slice(0, TABLE_LIMITS.sheetCount).map((sheet) => String(sheet['@_name']));
}

/** The parser returns an error cell such as #REF! as empty, which would lose an amount unnoticed. */
function convertErrorCellsToText(xml: Buffer): Buffer {
  return xml.includes(' t="e"') ? Buffer.from(xml.toString().replaceAll(' t="e"', ' t="str"')) : xml;
}

/** Repacks the checked parts, so that the parser sees no content that the checks did not. */
async function buildCheckedArchive(parts: Map<string, Buffer>): Promise<Uint8Array> {
  for (const [path, xml] of parts) {
    if (xml.includes('sheetData')) {
      await assertReferencesInRange(xml);
      parts.set(path, convertErrorCellsToText(xml));
    }
  }
  return zipSync(Object.fromEntries(parts), { level: 0 });
}

async function readRows(archive: Uint8Array, sheetIndex: number): Promise<TableRow[]> {
  const records = await readSheetInWorker(archive, sheetIndex);
  const rows = await mapInBatches(records, (values, index) => toTableRow(values, index + 1));
  return rows.filter((row) => row !== null);
}

async function selectSheet(
  bytes: Buffer,
  requestedIndex: number | null,
  schema: TableSchema<string>,
): Promise<Sheet> {
  const parts = await unzipXmlParts(bytes);
  const sheetNames = listSheetNames(parts);
  if (requestedIndex !== null && requestedIndex >= sheetNames.length) {
    throw createValidationError('sheetIndex');
  }
  const archive = await buildCheckedArchive(parts);
  let defaultSheet: Sheet = { sheetNames, sheetIndex: requestedIndex ?? 0, rows: [] };
  for (const sheetIndex of requestedIndex === null ? sheetNames.keys() : [requestedIndex]) {
    const sheet = { sheetNames, sheetIndex, rows: await readRows(archive, sheetIndex) };
    if (findHeader(sheet.rows, schema)) {
      return sheet;
    }
    if (defaultSheet.rows.length === 0) {
      defaultSheet = sheet;
    }
  }
  return defaultSheet;
}

/** Reads the requested sheet, else the first with known headings, else the first that is not empty. */
export async function readWorkbook(
  bytes: Buffer,
  requestedIndex: number | null,
  schema: TableSchema<string>,
): Promise<Sheet> {
  try {
    return await selectSheet(bytes, requestedIndex, schema);
  } catch (error) {
    // The ZIP and XML parsers throw untyped errors for malformed content.
    throw error instanceof ApiError ? error : new ApiError('table_damaged', 'The workbook cannot be parsed');
  }
}
