import {
  formatColumnsOption,
  type StatementField,
  type StatementOptions,
  type StatementProblemRow,
  type TableLayout,
} from '@attendance/contract';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { detectDateOrder, getCell, mapInBatches, readTable, type Table } from '../../spreadsheets';
import { readRow, type RowContext, type StatementTransfer } from './readRow';
import { REQUIRED_FIELDS, statementSchema } from './statementSchema';
import { findAccountCurrency, removeSummaryRows } from './summaryRows';

export interface Statement {
  layout: TableLayout;
  /** The column assignment, in the form of the `columns` option. */
  columns: string;
  /** While a field is missing, no row is read. */
  missingFields: StatementField[];
  /** The incoming transfers in PLN. */
  transfers: StatementTransfer[];
  problems: StatementProblemRow[];
  outgoingCount: number;
}

function listMissingFields({ fields }: Table<StatementField>): StatementField[] {
  return REQUIRED_FIELDS.filter((field) => !fields.includes(field));
}

/** Applies `savedColumns` to an unrecognized file that has the same number of columns. */
async function readStatementTable(
  bytes: Buffer,
  options: StatementOptions,
  savedColumns: string | null,
): Promise<Table<StatementField>> {
  const table = await readTable(bytes, options, statementSchema);
  const isUnrecognized = options.columns === null && listMissingFields(table).length > 0;
  return isUnrecognized && savedColumns?.split(',').length === table.fields.length
    ? readTable(bytes, { ...options, columns: savedColumns }, statementSchema)
    : table;
}

export async function readStatement(
  { db, today }: SchoolScope,
  bytes: Buffer,
  options: StatementOptions,
): Promise<Statement> {
  const school = await db
    .selectFrom('schools')
    .select(['accountNumber', 'statementColumns'])
    .executeTakeFirstOrThrow();
  const fullTable = await readStatementTable(bytes, options, school.statementColumns);
  const missingFields = listMissingFields(fullTable);
  const columns = formatColumnsOption(fullTable.fields);
  if (missingFields.length > 0) {
    return {
      layout: fullTable.layout,
      columns,
      missingFields,
      transfers: [],
      problems: [],
      outgoingCount: 0,
    };
  }

  const table = removeSummaryRows(fullTable);
  const context: RowContext = {
    table,
    today,
    dateOrder: options.dateOrder ?? detectDateOrder(table.rows.map((row) => getCell(table, row, 'date'))),
    defaultCurrency: findAccountCurrency(fullTable),
    schoolAccount: school.accountNumber,
  };
  const results = await mapInBatches(table.rows, (row) => readRow(context, row));
  return {
    layout: table.layout,
    columns,
    missingFields,
    transfers: results.filter((result) => result.type === 'transfer').map(({ transfer }) => transfer),
    problems: results.filter((result) => result.type === 'problem').map(({ problem }) => problem),
    outgoingCount: results.filter(({ type }) => type === 'outgoing').length,
  };
}
