import type { absencesErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const absencesErrorMessages: Record<keyof typeof absencesErrors, Message> = {
  absence_class_started: { en: 'Class already started', pl: 'Zajęcia już się rozpoczęły' },
  absence_class_cancelled: { en: 'This class has been cancelled', pl: 'Te zajęcia zostały odwołane' },
  absence_seat_taken: {
    en: 'Another child has booked this place, so the report cannot be undone',
    pl: 'To miejsce zajęło już inne dziecko, więc nie można cofnąć zgłoszenia',
  },
  absence_range_empty: {
    en: 'There are no upcoming classes on these dates',
    pl: 'W tych dniach nie ma nadchodzących zajęć',
  },
};
