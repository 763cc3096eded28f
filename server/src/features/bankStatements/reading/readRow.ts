import {
  BILLING_LIMITS,
  type DateOrder,
  type StatementField,
  type StatementProblem,
  type StatementProblemRow,
} from '@attendance/contract';
import {
  getCell,
  parseAmountCell,
  parseDateCell,
  type Cell,
  type Table,
  type TableRow,
} from '../../spreadsheets';
import { readDetails, type TransferDetails } from './readDetails';

export interface StatementTransfer extends TransferDetails {
  rowNumber: number;
  date: string;
  amount: number;
  transactionId: string | null;
  balance: number | null;
}

export interface RowContext {
  table: Table<StatementField>;
  dateOrder: DateOrder | null;
  today: string;
  /** Applies to rows that name no currency. */
  defaultCurrency: string;
  schoolAccount: string | null;
}

export type RowResult =
  | { type: 'transfer'; transfer: StatementTransfer }
  | { type: 'problem'; problem: StatementProblemRow }
  | { type: 'outgoing' };

const CURRENCY_PATTERN = /\b[a-z]{3}$|[€$£]/i;
const ROUNDED_NUMBER_PATTERN = /^[\d.,]+e\+\d+$/i;

function readCurrency({ table, defaultCurrency }: RowContext, row: TableRow): string {
  const amountText = String(getCell(table, row, 'amount'));
  const currency = String(getCell(table, row, 'currency')) || CURRENCY_PATTERN.exec(amountText)?.[0];
  return (currency ?? defaultCurrency).toUpperCase().replace(/^Z[ŁL]$/, 'PLN');
}

/** A spreadsheet rounds a long id that it stores as a number, and the result is no longer unique. */
function parseTransactionId(cell: Cell): string | null {
  const isRounded = typeof cell === 'number' ? cell >= 1e15 : ROUNDED_NUMBER_PATTERN.test(cell);
  return isRounded
    ? null
    : String(cell)
        .replace(/[^\w/-]/g, '')
        .slice(0, 100) || null;
}

export function readRow(context: RowContext, row: TableRow): RowResult {
  const { table, dateOrder, today, schoolAccount } = context;
  const { rowNumber } = row;
  const details = readDetails(table, row);

  function reportProblem(problem: StatementProblem, cell: Cell): RowResult {
    const description = `${details.senderName} ${details.title}`.trim();
    return {
      type: 'problem',
      problem: { rowNumber, problem, value: String(cell).slice(0, 80), description },
    };
  }

  const amountCell = getCell(table, row, 'amount');
  const amount = parseAmountCell(
    typeof amountCell === 'number' ? amountCell : amountCell.replace(CURRENCY_PATTERN, '').trim(),
  );
  if (amount.problem) {
    return reportProblem(amount.problem === 'ambiguousAmount' ? amount.problem : 'invalidAmount', amountCell);
  }
  if (amount.value === null && getCell(table, row, 'debit') === '') {
    return reportProblem('missingAmount', amountCell);
  }
  if (amount.value === null || amount.value <= 0) {
    return { type: 'outgoing' };
  }
  const currency = readCurrency(context, row);
  if (currency !== 'PLN') {
    return reportProblem('foreignCurrency', currency);
  }
  if (amount.value > BILLING_LIMITS.paymentAmount) {
    return reportProblem('amountTooLarge', amountCell);
  }

  const dateCell = getCell(table, row, 'date');
  const date = parseDateCell(dateCell, dateOrder);
  if (date.problem) {
    return reportProblem(date.problem === 'ambiguousDate' ? date.problem : 'invalidDate', dateCell);
  }
  if (date.value === null || date.value > today) {
    return reportProblem(date.value ? 'futureDate' : 'missingDate', dateCell);
  }

  const transfer = {
    ...details,
    senderAccount: details.senderAccount === schoolAccount ? null : details.senderAccount,
    rowNumber,
    date: date.value,
    amount: amount.value,
    transactionId: parseTransactionId(getCell(table, row, 'transactionId')),
    balance: parseAmountCell(getCell(table, row, 'balance')).value,
  };
  return { type: 'transfer', transfer };
}
