import type { tuitionErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const tuitionErrorMessages: Record<keyof typeof tuitionErrors, Message> = {
  billing_month_out_of_range: {
    en: 'Choose a month within a year of the current one.',
    pl: 'Wybierz miesiąc odległy od bieżącego najwyżej o rok.',
  },
};
