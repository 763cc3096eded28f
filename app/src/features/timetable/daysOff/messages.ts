import { defineMessages } from '../../../i18n/defineMessages';

export const useDaysOffMessages = defineMessages('daysOff', {
  title: { en: 'Days off', pl: 'Dni wolne' },
  addDaysOff: { en: 'Add days off', pl: 'Dodaj dni wolne' },
  emptyTitle: { en: 'No days off planned', pl: 'Nie zaplanowano dni wolnych' },
  emptyMessage: {
    en: 'Close the school or one location for a holiday or a break. Its classes are cancelled for you.',
    pl: 'Zamknij szkołę lub jedną lokalizację na święto albo ferie. Zajęcia zostaną odwołane automatycznie.',
  },
  namePlaceholder: { en: 'Winter break', pl: 'Ferie zimowe' },
  cancelledCount: {
    en: { one: '{{count}} class will be cancelled', other: '{{count}} classes will be cancelled' },
    pl: {
      one: '{{count}} termin zostanie odwołany',
      few: '{{count}} terminy zostaną odwołane',
      many: '{{count}} terminów zostanie odwołanych',
    },
  },
  notificationHint: {
    en: 'Each family and teacher gets one notification.',
    pl: 'Każda rodzina i każdy nauczyciel dostanie jedno powiadomienie.',
  },
  publicHolidays: { en: 'Public holidays', pl: 'Święta ustawowe' },
  publicHolidaysHint: {
    en: 'Choose the Polish holidays on which you are closed',
    pl: 'Wybierz święta, w które szkoła jest zamknięta',
  },
  plannedCount: {
    en: { one: '{{count}} class', other: '{{count}} classes' },
    pl: { one: '{{count}} termin', few: '{{count}} terminy', many: '{{count}} terminów' },
  },
  allHolidaysAdded: {
    en: 'All holidays of the next 12 months are days off',
    pl: 'Wszystkie święta w najbliższych 12 miesiącach są już wolne',
  },
  deleteDayOff: { en: 'Delete: {{name}}', pl: 'Usuń: {{name}}' },
  deleteMessage: {
    en: 'Upcoming classes on these days will take place again, and families will be notified.',
    pl: 'Nadchodzące zajęcia w tych dniach znów się odbędą, a rodzice dostaną powiadomienie.',
  },
});
