import { defineMessages } from '../../i18n/defineMessages';

export const useGroupsMessages = defineMessages('groups', {
  addGroup: { en: 'Add group', pl: 'Dodaj grupę' },
  editGroup: { en: 'Edit group', pl: 'Edytuj grupę' },
  name: { en: 'Name', pl: 'Nazwa' },
  capacity: { en: 'Capacity', pl: 'Liczba miejsc' },
  monthlyPrice: { en: 'Monthly price', pl: 'Cena za miesiąc' },
  teacher: { en: 'Teacher', pl: 'Nauczyciel' },
  noTeacher: { en: 'No teacher', pl: 'Bez nauczyciela' },
  noGroup: { en: 'No group', pl: 'Bez grupy' },
  firstDate: { en: 'First day', pl: 'Pierwszy dzień' },
  lastDate: { en: 'Last day', pl: 'Ostatni dzień' },
  makeupWindow: { en: 'Make-up window', pl: 'Czas na odrobienie' },
  makeupWindowHint: {
    en: 'How long after a missed class it can be made up.',
    pl: 'Jak długo po opuszczonych zajęciach można je odrobić.',
  },
  daysUnit: { en: 'days', pl: 'dni' },
  category: { en: 'Category', pl: 'Kategoria' },
  categoryHint: {
    en: 'Such as ballet or swimming. Make-ups stay within the category.',
    pl: 'Na przykład balet lub pływanie. Zajęcia odrabia się w tej samej kategorii.',
  },
  occupancy: { en: '{{enrolledCount}} of {{capacity}}', pl: '{{enrolledCount}} z {{capacity}}' },
  occupancyWithWaiting: {
    en: '{{enrolledCount}} of {{capacity}}, {{waitingCount}} waiting',
    pl: '{{enrolledCount}} z {{capacity}}, {{waitingCount}} w kolejce',
  },
});
