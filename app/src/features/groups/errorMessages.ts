import type { groupsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const groupsErrorMessages: Record<keyof typeof groupsErrors, Message> = {
  group_limit_reached: {
    en: 'A school can have up to {{max}} active groups. Archive those that have ended.',
    pl: 'Szkoła może mieć do {{max}} aktywnych grup. Zarchiwizuj te, które się zakończyły.',
  },
  capacity_below_enrolments: {
    en: 'The capacity cannot be lower than the number of enrolled children ({{enrolledCount}}).',
    pl: 'Liczba miejsc nie może być mniejsza niż liczba zapisanych dzieci ({{enrolledCount}}).',
  },
  group_is_archived: {
    en: 'This group is archived. Restore it first.',
    pl: 'Ta grupa jest w archiwum. Najpierw ją przywróć.',
  },
  group_has_earlier_classes: {
    en: 'The group has classes before this first day. Choose an earlier date or cancel them.',
    pl: 'Grupa ma zajęcia przed podanym pierwszym dniem. Wybierz wcześniejszą datę lub je odwołaj.',
  },
  group_has_enrolments: {
    en: 'Children are still enrolled. Move or withdraw them first, or wait until the group’s last day has passed.',
    pl: 'W grupie są jeszcze dzieci. Najpierw je przenieś lub wypisz albo poczekaj, aż minie ostatni dzień grupy.',
  },
  group_has_history: {
    en: 'This group has a history, so it can only be archived.',
    pl: 'Ta grupa ma historię, więc można ją tylko zarchiwizować.',
  },
};
