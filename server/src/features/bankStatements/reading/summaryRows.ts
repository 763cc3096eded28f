import { TABLE_LIMITS, type StatementField } from '@attendance/contract';
import { getCell, type Table, type TableRow } from '../../spreadsheets';
import { parseAccount } from './readDetails';

const CURRENCY_CODE_PATTERN = /^(PLN|EUR|USD|GBP|CHF)$/i;
const BALANCE_LABEL_PATTERN = /^#?saldo\b/i;
const MAX_REPORTED_ROW_COUNT = 100;
const MAX_REPORTED_TEXT_LENGTH = 80;

/** Santander's summary row has the account in the title column, a currency, and a balance as its amount. */
function findSummaryCurrency(table: Table<StatementField>, row: TableRow): string | undefined {
  const texts = row.cells.filter((_cell, index) => table.fields[index] !== 'currency').map(String);
  const currency = texts.find((text) => CURRENCY_CODE_PATTERN.test(text));
  return currency && parseAccount(getCell(table, row, 'title')) ? currency : undefined;
}

/** True for a title, an unrecognized header, a balance line and an account summary. */
function isSummaryRow(table: Table<StatementField>, row: TableRow): boolean {
  const hasDate = /^\W*\d/.test(String(getCell(table, row, 'date')));
  if (hasDate) {
    return table.layout.headerRowNumber === null && findSummaryCurrency(table, row) !== undefined;
  }
  const texts = row.cells.map(String);
  const hasAmount = /\d/.test(String(getCell(table, row, 'amount')));
  const hasShiftedAmount =
    table.layout.headerRowNumber !== null && texts.some((text) => /\d[.,]\d\d$/.test(text));
  return !(hasAmount || hasShiftedAmount) || texts.some((text) => BALANCE_LABEL_PATTERN.test(text));
}

/** Moves the rows that are not transactions to the layout's `ignoredRows`. */
export function removeSummaryRows(table: Table<StatementField>): Table<StatementField> {
  const summaryRows = new Set(table.rows.filter((row) => isSummaryRow(table, row)));
  const rows = table.rows.filter((row) => !summaryRows.has(row));
  const reportedRows = [...summaryRows].slice(0, MAX_REPORTED_ROW_COUNT).map(({ rowNumber, cells }) => {
    return { rowNumber, text: cells.join(' ').trim().slice(0, MAX_REPORTED_TEXT_LENGTH) };
  });
  const ignoredRows = [...table.layout.ignoredRows, ...reportedRows].sort(
    (first, second) => first.rowNumber - second.rowNumber,
  );
  return { ...table, rows, layout: { ...table.layout, rowCount: rows.length, ignoredRows } };
}

/** mBank's statement and Santander's name the account's currency once, above the transactions. */
export function findAccountCurrency(table: Table<StatementField>): string {
  const candidates = [
    ...table.layout.ignoredRows.map(({ text }) => text),
    ...table.rows
      .slice(0, TABLE_LIMITS.titleRowCount)
      .flatMap((row) => findSummaryCurrency(table, row) ?? []),
  ];
  return candidates.find((text) => CURRENCY_CODE_PATTERN.test(text)) ?? 'PLN';
}
