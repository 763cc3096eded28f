import type { accountErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const accountErrorMessages: Record<keyof typeof accountErrors, Message> = {
  wrong_password: { en: 'This is not your current password', pl: 'To nie jest Twoje obecne hasło' },
  reset_link_invalid: {
    en: 'This link has expired or has already been used',
    pl: 'Ten link wygasł albo został już użyty',
  },
};
