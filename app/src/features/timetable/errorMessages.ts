import type { timetableErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const timetableErrorMessages: Record<keyof typeof timetableErrors, Message> = {
  class_time_skipped: {
    en: 'The clocks go forward at that hour. Choose another time.',
    pl: 'O tej godzinie następuje zmiana czasu. Wybierz inną godzinę.',
  },
  class_time_in_past: {
    en: 'That time has already passed. Choose a later one.',
    pl: 'Ten termin już minął. Wybierz późniejszy.',
  },
  class_clash: {
    en: 'The room or the teacher is already booked at that time.',
    pl: 'Sala lub nauczyciel ma już w tym czasie inne zajęcia.',
  },
  class_not_editable: {
    en: 'This class is cancelled or its time has passed, so it cannot be changed.',
    pl: 'Te zajęcia są odwołane lub ich termin minął, więc nie można ich zmienić.',
  },
  class_has_marks: {
    en: 'Attendance has been taken, so this class cannot move to another day.',
    pl: 'Obecność jest już sprawdzona, więc nie można przenieść zajęć na inny dzień.',
  },
  class_not_deletable: {
    en: 'This class has participants or attendance. Cancel it instead.',
    pl: 'Te zajęcia mają uczestników lub wpisy obecności. Możesz je odwołać.',
  },
  class_outside_group_dates: {
    en: 'Classes must fall between the group’s first and last day. Choose other dates or edit the group.',
    pl: 'Zajęcia muszą się mieścić między pierwszym a ostatnim dniem grupy. Wybierz inne daty lub edytuj grupę.',
  },
  class_group_archived: {
    en: 'This group is archived, so it cannot have classes.',
    pl: 'Ta grupa jest w archiwum, więc nie może mieć zajęć.',
  },
  class_room_archived: {
    en: 'That room has been deleted. Add classes in another room.',
    pl: 'Ta sala została usunięta. Dodaj zajęcia w innej sali.',
  },
  series_empty: {
    en: 'No class falls in that period. Check the weekdays, the dates and the days off.',
    pl: 'W tym okresie nie wypadają żadne zajęcia. Sprawdź dni tygodnia, daty i dni wolne.',
  },
  series_has_history: {
    en: 'These classes have attendance or make-ups. End the series instead.',
    pl: 'Te zajęcia mają wpisy obecności lub odrabianie. Możesz zakończyć cykl.',
  },
};
