import type { invitationsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const invitationsErrorMessages: Record<keyof typeof invitationsErrors, Message> = {
  invitation_invalid: { en: 'This invitation no longer works', pl: 'To zaproszenie jest już nieważne' },
  invitation_limit_reached: {
    en: 'A school can send {{max}} invitations a day. Send the rest tomorrow.',
    pl: 'Szkoła może wysłać {{max}} zaproszeń dziennie. Pozostałe wyślij jutro.',
  },
  too_many_invitations: {
    en: 'At most {{max}} invitations can wait at once. Revoke some first.',
    pl: 'Naraz może czekać najwyżej {{max}} zaproszeń. Najpierw wycofaj niepotrzebne.',
  },
};
