import { normalizeSearchText, type FileContent, type TableFormat } from '@attendance/contract';
import { mapInBatches } from '../mapInBatches';
import type { ColumnType, OutputSheet, OutputValue } from './outputSheet';
import { writeCsv } from './writeCsv';
import { writeWorkbook } from './writeWorkbook';

export interface OutputColumn<Row> {
  heading: string;
  /** Defaults to 'text'. */
  type?: ColumnType;
  /** In characters. */
  width?: number;
  getValue(row: Row): OutputValue;
}

export interface OutputTable<Row> {
  /** Names the sheet and the file. At most 31 characters. */
  name: string;
  /** Appended to the file name, such as a date. */
  fileNameSuffix?: string;
  format: TableFormat;
  columns: readonly OutputColumn<Row>[];
  rows: readonly Row[];
}

export const WORKBOOK_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const WRITERS: Record<TableFormat, { contentType: string; write: (sheet: OutputSheet) => Promise<Buffer> }> =
  {
    csv: { contentType: 'text/csv; charset=utf-8', write: writeCsv },
    xlsx: {
      contentType: WORKBOOK_CONTENT_TYPE,
      write: writeWorkbook,
    },
  };

const TEXT_COLUMN_WIDTH = 26;
const NUMBER_COLUMN_WIDTH = 15;

function buildFileName(title: string, format: TableFormat): string {
  const words = normalizeSearchText(title).match(/[a-z0-9]+/g) ?? [];
  return `${words.join('-')}.${format}`;
}

/** Writes an .xlsx or CSV file without blocking other requests. */
export async function writeTable<Row>(table: OutputTable<Row>): Promise<FileContent> {
  const { name, fileNameSuffix = '', format } = table;
  const { contentType, write } = WRITERS[format];
  const columns = table.columns.map(({ heading, type = 'text', width }) => {
    return { heading, type, width: width ?? (type === 'text' ? TEXT_COLUMN_WIDTH : NUMBER_COLUMN_WIDTH) };
  });
  const rows = await mapInBatches(table.rows, (row) => table.columns.map((column) => column.getValue(row)));
  return {
    contentType,
    fileName: buildFileName(`${name} ${fileNameSuffix}`, format),
    bytes: await write({ name, columns, rows }),
  };
}
