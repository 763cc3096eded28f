import type { accountErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const accountErrorMessages: Record<keyof typeof accountErrors, Message> = {
  wrong_password: { en: 'This is not your current password', pl: 'To nie jest Twoje obecne hasło' },
  account_not_replaceable: {
    en: 'This account runs a school. Save the password without this option, then delete the school and the account in Profile.',
    pl: 'To konto prowadzi szkołę. Zapisz hasło bez tej opcji, a potem usuń szkołę i konto w Profilu.',
  },
  reset_link_invalid: {
    en: 'This link has expired or has already been used',
    pl: 'Ten link wygasł albo został już użyty',
  },
};
