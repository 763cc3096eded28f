import type { privacyErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const privacyErrorMessages: Record<keyof typeof privacyErrors, Message> = {
  school_has_other_admins: {
    en: 'This school has another admin, so you cannot delete it. You can delete your account.',
    pl: 'Ta szkoła ma innego administratora, więc nie możesz jej usunąć. Możesz usunąć swoje konto.',
  },
  school_has_pending_payments: {
    en: 'A family’s online payment is in progress. Try again when it ends, or tomorrow.',
    pl: 'Trwa płatność online jednej z rodzin. Spróbuj po jej zakończeniu albo jutro.',
  },
};
