import type { StatementField, StatementProblem } from '@attendance/contract';
import { defineMessages } from '../../../i18n/defineMessages';
import { cellProblemMessages } from '../../spreadsheets/cellProblemMessages';

export const useStatementMessages = defineMessages('statementImport', {
  title: { en: 'Import a statement', pl: 'Import wyciągu' },
  pickerTitle: { en: 'Book all transfers at once', pl: 'Zaksięguj wszystkie przelewy naraz' },
  pickerMessage: {
    en: 'Download the account history from your bank as CSV. We recognise mBank, PKO BP and ING; for other banks you point out the columns once.',
    pl: 'Pobierz z banku historię rachunku w formacie CSV. Rozpoznajemy mBank, PKO BP i ING, a dla innych banków wystarczy raz wskazać kolumny.',
  },
  importedThrough: { en: 'The latest is from {{date}}', pl: 'Najnowszy jest z {{date}}' },
  matchingTitle: { en: 'Matched by reference or account', pl: 'Dopasowanie po kodzie lub rachunku' },
  matchingHint: {
    en: 'Each family has a reference for the transfer title. Once you confirm a transfer, its account is known too.',
    pl: 'Każda rodzina ma swój kod do tytułu przelewu. Po pierwszym potwierdzeniu rozpoznajemy też jej rachunek.',
  },
  overlapTitle: { en: 'Statements can overlap', pl: 'Wyciągi mogą się pokrywać' },
  overlapHint: {
    en: 'A transfer imported before, or recorded by hand, is not booked twice.',
    pl: 'Przelewu już zaimportowanego lub zapisanego ręcznie nie zaksięgujemy drugi raz.',
  },
  missingColumns: { en: 'Point out the columns', pl: 'Wskaż kolumny' },
  missingColumnsHint: {
    en: 'Still needed: {{names}}. The sender and the sender’s account improve the matching.',
    pl: 'Brakuje jeszcze: {{names}}. Nadawca i jego rachunek poprawiają dopasowanie.',
  },
  columnsReady: { en: 'Show transfers', pl: 'Pokaż przelewy' },
  dateOrder: { en: 'Order in dates', pl: 'Kolejność w datach' },
  dayFirst: { en: 'Day/month/year', pl: 'Dzień/miesiąc/rok' },
  monthFirst: { en: 'Month/day/year', pl: 'Miesiąc/dzień/rok' },
  toBook: { en: 'Ready to book', pl: 'Do zaksięgowania' },
  matched: { en: 'Matched', pl: 'Dopasowane' },
  matchedHint: {
    en: 'Untick a transfer to decide on it later.',
    pl: 'Odznacz przelew, aby zdecydować o nim później.',
  },
  unassigned: { en: 'To assign next', pl: 'Do przypisania' },
  unassignedHint: {
    en: 'After the import you can assign or ignore these, now or later.',
    pl: 'Po imporcie przypiszesz je lub pominiesz, od razu albo później.',
  },
  linked: { en: 'Already recorded by hand', pl: 'Już zapisane ręcznie' },
  linkedHint: { en: 'They will not be booked again.', pl: 'Nie zaksięgujemy ich ponownie.' },
  duplicates: { en: 'Imported before', pl: 'Zaimportowane wcześniej' },
  outgoing: { en: 'Outgoing, skipped', pl: 'Wychodzące, pominięte' },
  problems: { en: 'Rows not imported', pl: 'Wiersze poza importem' },
  problemsHint: {
    en: 'Correct the file and import it again, or record these payments by hand.',
    pl: 'Popraw plik i zaimportuj go ponownie albo zapisz te wpłaty ręcznie.',
  },
  newTransfers: { en: 'New incoming transfers', pl: 'Nowe wpływy' },
  nothingNew: { en: 'No new incoming transfers', pl: 'Brak nowych wpływów' },
  importTransfers: { en: 'Import transfers', pl: 'Importuj przelewy' },
  imported: { en: 'Statement imported', pl: 'Wyciąg zaimportowany' },
  booked: { en: 'Booked', pl: 'Zaksięgowane' },
  showArrears: { en: 'See arrears', pl: 'Zobacz zaległości' },
});

export const useStatementFieldName = defineMessages<StatementField>('statementFields', {
  date: { en: 'Date', pl: 'Data' },
  amount: { en: 'Amount', pl: 'Kwota' },
  title: { en: 'Title or description', pl: 'Tytuł lub opis' },
  senderName: { en: 'Sender', pl: 'Nadawca' },
  senderAccount: { en: 'Sender’s account', pl: 'Rachunek nadawcy' },
  currency: { en: 'Currency', pl: 'Waluta' },
  debit: { en: 'Debit or hold', pl: 'Obciążenie lub blokada' },
  balance: { en: 'Balance after', pl: 'Saldo po operacji' },
  transactionId: { en: 'Bank’s transaction number', pl: 'Numer transakcji w banku' },
});

export const useStatementProblemText = defineMessages<StatementProblem>('statementProblems', {
  ...cellProblemMessages,
  missingDate: { en: 'The date is missing.', pl: 'Brakuje daty.' },
  ambiguousDate: {
    en: 'In “{{value}}”, either the day or the month could come first. Choose the order above.',
    pl: 'Nie wiadomo, czy w „{{value}}” pierwszy jest dzień, czy miesiąc. Wybierz kolejność powyżej.',
  },
  futureDate: { en: 'The date {{value}} is in the future.', pl: 'Data {{value}} jest w przyszłości.' },
  missingAmount: { en: 'The amount is missing.', pl: 'Brakuje kwoty.' },
  amountTooLarge: {
    en: '{{value}} is above the limit for one payment.',
    pl: 'Kwota {{value}} przekracza limit jednej wpłaty.',
  },
  foreignCurrency: {
    en: 'The currency is {{value}}. Only PLN is booked.',
    pl: 'Waluta to {{value}}. Księgujemy tylko PLN.',
  },
});
