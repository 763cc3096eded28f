import type { Label } from '../exportedTable';

/** The headings that several tables share. */
export const HEADINGS = {
  amount: { en: 'Amount (PLN)', pl: 'Kwota (zł)' },
  child: { en: 'Child', pl: 'Dziecko' },
  children: { en: 'Children', pl: 'Dzieci' },
  date: { en: 'Date', pl: 'Data' },
  group: { en: 'Group', pl: 'Grupa' },
  guardian: { en: 'Guardian', pl: 'Opiekun' },
  status: { en: 'Status', pl: 'Status' },
} satisfies Record<string, Label>;

export const DELETED_ACCOUNT: Label = { en: 'Deleted account', pl: 'Usunięte konto' };

export const WIDE_COLUMN_WIDTH = 44;
export const NARROW_COLUMN_WIDTH = 16;
