import { defineMessages } from '../../i18n/defineMessages';

export const useCalendarFeedMessages = defineMessages('calendarFeed', {
  heading: { en: 'Classes in your own calendar', pl: 'Zajęcia w Twoim kalendarzu' },
  description: {
    en: 'Subscribe once in Google Calendar, Apple Calendar or Outlook. Moved and cancelled classes update on their own.',
    pl: 'Dodaj plan raz do Kalendarza Google, Apple lub Outlooka. Przeniesione i odwołane zajęcia zaktualizują się same.',
  },
  createAddress: { en: 'Create my address', pl: 'Utwórz mój adres' },
  addToCalendarApp: { en: 'Add to Apple Calendar or Outlook', pl: 'Dodaj do Kalendarza Apple lub Outlooka' },
  addToGoogle: { en: 'Add to Google Calendar', pl: 'Dodaj do Kalendarza Google' },
  noCalendarApp: {
    en: 'No app here can open it. Copy the address instead.',
    pl: 'Brak aplikacji, która to otworzy. Skopiuj adres.',
  },
  address: { en: 'Your private address', pl: 'Twój prywatny adres' },
  addressHint: {
    en: 'Anyone who has it can see this schedule. Share it only with people you trust.',
    pl: 'Każdy, kto go zna, zobaczy ten plan. Udostępniaj go tylko zaufanym osobom.',
  },
  delayTitle: { en: 'Calendars can lag by up to a day', pl: 'Kalendarz może się odświeżyć nawet po dobie' },
  delayMessage: {
    en: 'Last-minute changes reach you at once in this app and by e-mail.',
    pl: 'O nagłych zmianach od razu powiadomimy Cię w aplikacji i e-mailem.',
  },
  replaceAddress: { en: 'Replace address', pl: 'Zmień adres' },
  replaceTitle: { en: 'Replace the address?', pl: 'Zmienić adres?' },
  turnOff: { en: 'Turn off', pl: 'Wyłącz' },
  turnOffTitle: { en: 'Turn off the calendar feed?', pl: 'Wyłączyć udostępnianie planu?' },
  revocationMessage: {
    en: 'Calendars that use the current address will stop updating.',
    pl: 'Kalendarze korzystające z obecnego adresu przestaną się aktualizować.',
  },
});
