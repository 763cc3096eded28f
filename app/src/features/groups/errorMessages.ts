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
};
