import type { postsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const postsErrorMessages: Record<keyof typeof postsErrors, Message> = {
  post_withdrawn: { en: 'This post has been withdrawn', pl: 'Ta publikacja została wycofana' },
  survey_questions_frozen: {
    en: 'Someone has already answered, so the questions cannot change',
    pl: 'Ankieta ma już odpowiedzi, więc pytań nie można zmienić',
  },
  survey_questions_changed: {
    en: 'The questions have just changed. Please answer them again.',
    pl: 'Pytania właśnie się zmieniły. Odpowiedz na nie ponownie.',
  },
  survey_closed: { en: 'This survey is closed', pl: 'Ta ankieta jest już zamknięta' },
  survey_guardian_has_login: {
    en: 'This guardian has an account and answers in the app',
    pl: 'Ten opiekun ma konto i odpowiada w aplikacji',
  },
};
