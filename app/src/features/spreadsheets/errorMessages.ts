import type { spreadsheetsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const spreadsheetsErrorMessages: Record<keyof typeof spreadsheetsErrors, Message> = {
  table_empty: { en: 'This file is empty. Choose another one.', pl: 'Ten plik jest pusty. Wybierz inny.' },
  table_damaged: {
    en: 'This file is damaged. Open it in your spreadsheet program and save it again as .xlsx or CSV.',
    pl: 'Ten plik jest uszkodzony. Otwórz go w arkuszu kalkulacyjnym i zapisz ponownie jako .xlsx lub CSV.',
  },
  table_quote_not_closed: {
    en: 'A quotation mark in row {{rowNumber}} is never closed. Correct it and choose the file again.',
    pl: 'W wierszu {{rowNumber}} jest niezamknięty cudzysłów. Popraw go i wybierz plik ponownie.',
  },
  table_legacy_excel: {
    en: 'This is an old Excel file (.xls) or it has a password. In Excel, choose File → Save As and save it as .xlsx without a password.',
    pl: 'To stary plik Excela (.xls) albo plik chroniony hasłem. W Excelu wybierz Plik → Zapisz jako i zapisz go jako .xlsx bez hasła.',
  },
  table_pdf: {
    en: 'A PDF cannot be imported. Go back to where it came from and download the same data as CSV or .xlsx.',
    pl: 'Pliku PDF nie da się zaimportować. Wróć tam, skąd pochodzi, i pobierz te same dane jako CSV lub .xlsx.',
  },
  table_unsupported_format: {
    en: 'This is not an .xlsx or CSV file. Open it in your spreadsheet program and save it in one of these formats.',
    pl: 'To nie jest plik .xlsx ani CSV. Otwórz go w arkuszu kalkulacyjnym i zapisz w jednym z tych formatów.',
  },
  table_too_many_rows: {
    en: 'A sheet can have at most {{max}} rows. Split the file into smaller ones.',
    pl: 'Arkusz może mieć najwyżej {{max}} wierszy. Podziel plik na mniejsze.',
  },
  table_too_many_columns: {
    en: 'A sheet can have at most {{max}} columns. Copy the ones you need to a new file.',
    pl: 'Arkusz może mieć najwyżej {{max}} kolumn. Skopiuj potrzebne kolumny do nowego pliku.',
  },
  table_workbook_too_large: {
    en: 'This workbook holds more than {{max}} MB of data. Copy the sheet you need to a new file.',
    pl: 'Ten skoroszyt zawiera ponad {{max}} MB danych. Skopiuj potrzebny arkusz do nowego pliku.',
  },
};
