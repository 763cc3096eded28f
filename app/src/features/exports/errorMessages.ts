import type { exportsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const exportsErrorMessages: Record<keyof typeof exportsErrors, Message> = {
  export_too_large: {
    en: 'One file holds at most {{max, number}} rows. Choose a shorter period.',
    pl: 'Jeden plik mieści najwyżej {{max, number}} wierszy. Wybierz krótszy okres.',
  },
};
