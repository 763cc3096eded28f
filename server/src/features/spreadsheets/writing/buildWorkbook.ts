import type { Cell } from 'write-excel-file/node';
import type { ColumnType, OutputSheet, OutputValue } from './outputSheet';

function toWorkbookCell(value: OutputValue, type: ColumnType): Cell {
  if (value === null || value === '') {
    return null;
  }
  switch (type) {
    case 'text':
      // The text format keeps a leading "=" from becoming a formula when the cell is edited.
      return { type: String, value: String(value), format: '@' };
    case 'date':
      return { type: Date, value: new Date(value), format: 'dd.mm.yyyy' };
    case 'amount':
      return { type: Number, value: Number(value) / 100, format: '#,##0.00' };
    case 'decimal':
      return { type: Number, value: Number(value), format: '0.00' };
    case 'integer':
      return { type: Number, value: Number(value) };
  }
}

/** Blocks the event loop for a time proportional to the number of cells. */
export async function buildWorkbook({ name, columns, rows }: OutputSheet): Promise<Buffer> {
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const header = columns.map(({ heading }): Cell => ({ value: heading, fontWeight: 'bold', wrap: true }));
  const body = rows.map((row) => columns.map(({ type }, index) => toWorkbookCell(row[index] ?? null, type)));
  return writeExcelFile([header, ...body], {
    sheet: name,
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  }).toBuffer();
}
