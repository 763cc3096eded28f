import { STATEMENT_FIELDS, type StatementField } from '@attendance/contract';
import { matchHeadings, type TableSchema } from '../../spreadsheets';

// "Rachunek" is deliberately absent: in mBank's list it is the school's own account.
const HEADING_ALIASES: Record<StatementField, string[]> = {
  date: ['Data operacji', 'Data transakcji', 'Data księgowania', 'Data', 'Transaction date', 'Date'],
  amount: ['Kwota transakcji (waluta rachunku)', 'Kwota', 'Kwota operacji', 'Uznania', 'Amount'],
  title: [
    'Tytuł',
    'Tytułem',
    'Tytuł przelewu',
    'Opis transakcji',
    'Opis operacji',
    'Opis',
    'Title',
    'Description',
  ],
  senderName: ['Nadawca/Odbiorca', 'Dane kontrahenta', 'Nazwa nadawcy', 'Nadawca', 'Kontrahent', 'Sender'],
  senderAccount: ['Rachunek nadawcy', 'Rachunek kontrahenta', 'Numer konta', 'Nr rachunku', 'Sender account'],
  currency: ['Waluta', 'Currency'],
  debit: ['Kwota blokady/zwolnienie blokady', 'Obciążenia'],
  balance: ['Saldo po operacji', 'Saldo po transakcji', 'Saldo', 'Balance'],
  transactionId: ['Nr transakcji'],
};

export const REQUIRED_FIELDS: readonly StatementField[] = ['date', 'amount', 'title'];

export const statementSchema: TableSchema<StatementField> = {
  fields: STATEMENT_FIELDS,
  recognizeColumns: (headings) => matchHeadings(headings, HEADING_ALIASES),
};
