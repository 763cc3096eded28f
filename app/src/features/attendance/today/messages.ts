import { defineMessages } from '../../../i18n/defineMessages';

export const useTodayMessages = defineMessages('teacherToday', {
  inProgress: { en: 'In progress', pl: 'Trwają teraz' },
  next: { en: 'Next', pl: 'Najbliższe zajęcia' },
  takeAttendance: { en: 'Take attendance', pl: 'Sprawdź obecność' },
  openList: { en: 'Open the list', pl: 'Otwórz listę' },
  todayClasses: { en: 'Today’s classes', pl: 'Dzisiejsze zajęcia' },
  otherClasses: { en: 'Also today', pl: 'Także dziś' },
  comingUp: { en: 'Coming up', pl: 'Kolejne zajęcia' },
  emptyTitle: { en: 'No classes today', pl: 'Dziś nie ma zajęć' },
  overdue: { en: 'Attendance still to take', pl: 'Obecność do uzupełnienia' },
  partlyMarked: { en: 'Partly marked', pl: 'Sprawdzono częściowo' },
  expectedCount: {
    en: { one: '{{count}} expected', other: '{{count}} expected' },
    pl: { one: '{{count}} osoba', few: '{{count}} osoby', many: '{{count}} osób' },
  },
  awayCount: {
    en: { one: '{{count}} away', other: '{{count}} away' },
    pl: {
      one: '{{count}}\u00a0nieobecność',
      few: '{{count}}\u00a0nieobecności',
      many: '{{count}}\u00a0nieobecności',
    },
  },
  guestCount: {
    en: { one: '{{count}} guest', other: '{{count}} guests' },
    pl: { one: '{{count}}\u00a0odrabia', few: '{{count}}\u00a0odrabiają', many: '{{count}}\u00a0odrabia' },
  },
  readyOffline: { en: 'Ready offline until {{date}}', pl: 'Listy dostępne offline do {{date}}' },
  notReadyOffline: { en: 'Not ready offline yet', pl: 'Listy nie są jeszcze dostępne offline' },
});
