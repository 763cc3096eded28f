import type { membersErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const membersErrorMessages: Record<keyof typeof membersErrors, Message> = {
  last_admin: {
    en: 'A school needs an admin. Give this role to someone else first.',
    pl: 'Szkoła musi mieć administratora. Najpierw nadaj tę rolę innej osobie.',
  },
};
