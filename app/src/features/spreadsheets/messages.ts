import { defineMessages } from '../../i18n/defineMessages';

export const useSpreadsheetsMessages = defineMessages('spreadsheets', {
  chooseFile: { en: 'Choose a file', pl: 'Wybierz plik' },
  changeFile: { en: 'Choose another file', pl: 'Wybierz inny plik' },
  limits: {
    en: '.xlsx or CSV, up to {{fileMegabytes}} MB and {{rowCount, number}} rows',
    pl: '.xlsx lub CSV, do {{fileMegabytes}} MB i {{rowCount, number}} wierszy',
  },
  reading: { en: 'Reading the file…', pl: 'Wczytujemy plik…' },
  nothingSaved: {
    en: 'Nothing is saved until you confirm.',
    pl: 'Niczego nie zapiszemy bez Twojego potwierdzenia.',
  },
  rows: {
    en: { one: '{{count}} row', other: '{{count}} rows' },
    pl: { one: '{{count}} wiersz', few: '{{count}} wiersze', many: '{{count}} wierszy' },
  },
  row: { en: 'Row {{rowNumber}}', pl: 'Wiersz {{rowNumber}}' },
  sheet: { en: 'Sheet', pl: 'Arkusz' },
  encoding: { en: 'Encoding', pl: 'Kodowanie' },
  encodingHint: {
    en: 'Change it if letters look wrong: {{sample}}',
    pl: 'Zmień, jeśli litery są błędne: {{sample}}',
  },
  columns: { en: 'Columns', pl: 'Kolumny' },
  column: { en: 'Column {{letters}}', pl: 'Kolumna {{letters}}' },
  columnsHint: {
    en: 'Choose a column to change what it holds.',
    pl: 'Wybierz kolumnę, aby wskazać, co zawiera.',
  },
  assignedColumns: { en: '{{assignedCount}} of {{totalCount}}', pl: '{{assignedCount}} z {{totalCount}}' },
  skippedColumns: { en: 'Not imported: {{names}}', pl: 'Pomijamy: {{names}}' },
  skipColumn: { en: 'Do not import', pl: 'Nie importuj' },
  skippedColumn: { en: 'Not imported', pl: 'Pomijana' },
  ignoredRows: { en: 'Skipped titles and footers', pl: 'Pominięte tytuły i stopki' },
  showAll: { en: 'Show all ({{totalCount}})', pl: 'Pokaż wszystkie ({{totalCount}})' },
  showFirst: {
    en: 'Show the first {{shownCount}} of {{totalCount}}',
    pl: 'Pokaż pierwsze {{shownCount}} z {{totalCount}}',
  },
});
