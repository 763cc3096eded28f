import type { importsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const importsErrorMessages: Record<keyof typeof importsErrors, Message> = {
  import_columns_invalid: {
    en: 'Check which column holds what, then import again.',
    pl: 'Sprawdź, co zawierają kolumny, i zaimportuj ponownie.',
  },
  import_question_unanswered: {
    en: 'Nothing was imported. Answer the new question in the preview first.',
    pl: 'Niczego nie zaimportowano. Najpierw odpowiedz na nowe pytanie w podglądzie.',
  },
  import_rows_contradictory: {
    en: 'Too many rows give the same people different details. Make them match, and choose the file again.',
    pl: 'Zbyt wiele wierszy podaje różne dane tych samych osób. Ujednolić je i wybierz plik ponownie.',
  },
};
