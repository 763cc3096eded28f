import type { familiesErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const familiesErrorMessages: Record<keyof typeof familiesErrors, Message> = {
  child_already_added: { en: 'This child has already been added.', pl: 'To dziecko jest już dodane.' },
  child_limit_reached: {
    en: 'A guardian can have up to {{max}} children.',
    pl: 'Opiekun może mieć przypisanych najwyżej {{max}} dzieci.',
  },
};
