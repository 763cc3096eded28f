import type { bankStatementsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const bankStatementsErrorMessages: Record<keyof typeof bankStatementsErrors, Message> = {
  statement_columns_missing: {
    en: 'Choose the columns that hold the date, the amount and the title.',
    pl: 'Wskaż kolumny z datą, kwotą i tytułem przelewu.',
  },
  transfer_already_assigned: {
    en: 'This transfer has already been assigned.',
    pl: 'Ten przelew został już przypisany.',
  },
  transfer_already_booked: {
    en: 'A transfer of this amount has already been booked from a bank statement.',
    pl: 'Przelew na tę kwotę został już zaksięgowany z wyciągu.',
  },
};
