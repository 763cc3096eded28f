import type { CellProblem } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const cellProblemMessages: Record<CellProblem, Message> = {
  invalidDate: {
    en: '“{{value}}” is not a date. Write it like 11.05.2018.',
    pl: '„{{value}}” nie jest datą. Wpisz ją w postaci 11.05.2018.',
  },
  ambiguousDate: {
    en: 'In “{{value}}”, either the day or the month could come first. Write it like 2018-05-11.',
    pl: 'Nie wiadomo, czy w „{{value}}” pierwszy jest dzień, czy miesiąc. Wpisz datę w postaci 2018-05-11.',
  },
  invalidAmount: {
    en: '“{{value}}” is not an amount in złoty. Write it like 1200.50.',
    pl: '„{{value}}” nie jest kwotą w złotych. Wpisz ją w postaci 1200,50.',
  },
  ambiguousAmount: {
    en: 'In “{{value}}”, the separator could mark thousands or grosze. Write it like 1200.00.',
    pl: 'Nie wiadomo, czy znak w „{{value}}” oddziela tysiące, czy grosze. Wpisz kwotę w postaci 1200,00.',
  },
  invalidPhone: {
    en: '“{{value}}” is not a phone number. Write one number of 9 to 15 digits.',
    pl: '„{{value}}” nie jest numerem telefonu. Wpisz jeden numer, od 9 do 15 cyfr.',
  },
  roundedNumber: {
    en: 'The spreadsheet shortened this number to “{{value}}”. Format the column as text, or save the file as .xlsx.',
    pl: 'Arkusz skrócił tę liczbę do „{{value}}”. Sformatuj kolumnę jako tekst albo zapisz plik jako .xlsx.',
  },
};
