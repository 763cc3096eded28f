import { FAMILY_FIELDS } from '@attendance/contract';
import type { FamilyField, FamilyImportPreview, TableLayout } from '@attendance/contract';
import {
  detectDateOrder,
  getCell,
  mapInBatches,
  parseAmountCell,
  readTable,
  type Table,
  type TableRow,
} from '../../spreadsheets';
import type { ImportReview } from '../ImportReview';
import { readFamilyRow, type FamilyRow, type FileConventions } from './readFamilyRow';
import { recognizeColumns } from './recognizeColumns';
import { RowReader } from './RowReader';

export interface FamilyFile {
  layout: TableLayout;
  columnProblem: FamilyImportPreview['columnProblem'];
  hasBalanceColumn: boolean;
  /** The rows without an error. */
  rows: FamilyRow[];
}

function findColumnProblem({ fields }: Table<FamilyField>): FamilyFile['columnProblem'] {
  if (!fields.includes('childName') && !fields.includes('childFirstName')) {
    return 'childColumnMissing';
  }
  if (!fields.some((field) => field?.startsWith('guardian'))) {
    return 'guardianColumnMissing';
  }
  if (fields.includes('balance') && (fields.includes('debt') || fields.includes('credit'))) {
    return 'balanceColumnsOverlap';
  }
  return null;
}

/** A negative debt is as ambiguous as a balance: it can be credit, or a debt written with a minus. */
async function findSignedField(table: Table<FamilyField>): Promise<FileConventions['signedField']> {
  if (table.fields.includes('balance')) {
    return 'balance';
  }
  const debts = await mapInBatches(
    table.rows,
    (row) => parseAmountCell(getCell(table, row, 'debt')).value ?? 0,
  );
  return debts.some((debt) => debt < 0) ? 'debt' : null;
}

/** A header with unknown headings looks like a child, so only the admin can tell them apart. */
function listDataRows(table: Table<FamilyField>, review: ImportReview): TableRow[] {
  const firstRow = table.rows.find(({ cells }) => cells.filter(Boolean).length > 1);
  if (table.layout.headerRowNumber !== null || !firstRow) {
    return table.rows;
  }
  const reader = new RowReader(table, firstRow, review);
  const otherCells = firstRow.cells.filter((cell) => cell !== '' && cell !== reader.childName);
  return review.askQuestion('firstRow', reader, otherCells.join(', ')) === 'child'
    ? table.rows
    : table.rows.filter(({ rowNumber }) => rowNumber > firstRow.rowNumber);
}

export async function readFamilyFile(
  bytes: Buffer,
  today: string,
  review: ImportReview,
): Promise<FamilyFile> {
  const table = await readTable(bytes, review.options, { fields: FAMILY_FIELDS, recognizeColumns });
  const file = {
    layout: table.layout,
    columnProblem: findColumnProblem(table),
    hasBalanceColumn: table.fields.includes('balance'),
  };
  if (file.columnProblem) {
    return { ...file, rows: [] };
  }
  const conventions: FileConventions = {
    today,
    detectedDateOrder: detectDateOrder(table.rows.map((row) => getCell(table, row, 'birthDate'))),
    signedField: await findSignedField(table),
  };
  const rows = await mapInBatches(listDataRows(table, review), (row) =>
    readFamilyRow(new RowReader(table, row, review), conventions),
  );
  return { ...file, rows: rows.filter((row) => row !== null) };
}
