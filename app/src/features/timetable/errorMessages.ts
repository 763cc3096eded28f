import type { timetableErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const timetableErrorMessages: Record<keyof typeof timetableErrors, Message> = {
  class_time_skipped: {
    en: 'The clocks go forward at that hour. Choose another time.',
    pl: 'O tej godzinie następuje zmiana czasu. Wybierz inną godzinę.',
  },
};
