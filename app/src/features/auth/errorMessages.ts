import type { authErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const authErrorMessages: Record<keyof typeof authErrors, Message> = {
  invalid_credentials: { en: 'Wrong e-mail or password', pl: 'Nieprawidłowy e-mail lub hasło' },
  email_taken: {
    en: 'This e-mail already has an account. Sign in, or reset its password.',
    pl: 'Konto z tym adresem już istnieje. Zaloguj się albo zresetuj hasło.',
  },
};
