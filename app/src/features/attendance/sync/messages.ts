import { defineMessages } from '../../../i18n/defineMessages';

export const useSyncMessages = defineMessages('attendanceSync', {
  draft: { en: 'Unsaved changes', pl: 'Niezapisane zmiany' },
  unsent: { en: 'Saved on this device', pl: 'Zapisano na urządzeniu' },
  refused: { en: 'Not saved', pl: 'Nie zapisano' },
  sent: { en: 'Sent', pl: 'Wysłano' },
  unsentCount: {
    en: { one: '{{count}} mark to send', other: '{{count}} marks to send' },
    pl: {
      one: '{{count}} wpis do wysłania',
      few: '{{count}} wpisy do wysłania',
      many: '{{count}} wpisów do wysłania',
    },
  },
  refusedCount: {
    en: { one: '{{count}} mark not saved', other: '{{count}} marks not saved' },
    pl: {
      one: 'Nie zapisano {{count}} wpisu',
      few: 'Nie zapisano {{count}} wpisów',
      many: 'Nie zapisano {{count}} wpisów',
    },
  },
  retrying: { en: 'The app keeps trying while it is open.', pl: 'Otwarta aplikacja sama ponawia wysyłanie.' },
  noConnection: { en: 'No connection', pl: 'Brak połączenia' },
  ageNow: { en: 'updated just now', pl: 'dane sprzed chwili' },
  ageMinutes: { en: 'updated {{count}} min ago', pl: 'dane sprzed {{count}} min' },
  ageHours: { en: 'updated {{count}} h ago', pl: 'dane sprzed {{count}} godz.' },
  ageDays: {
    en: { one: 'updated {{count}} day ago', other: 'updated {{count}} days ago' },
    pl: {
      one: 'dane sprzed {{count}} dnia',
      few: 'dane sprzed {{count}} dni',
      many: 'dane sprzed {{count}} dni',
    },
  },
  show: { en: 'Show', pl: 'Pokaż' },
  refusedTitle: { en: 'Marks not saved', pl: 'Niezapisane wpisy' },
  dismiss: { en: 'Dismiss', pl: 'Usuń z listy' },
  class_cancelled: { en: 'The class was cancelled', pl: 'Zajęcia zostały odwołane' },
  class_in_future: { en: 'The class is on a later date', pl: 'Zajęcia odbędą się w późniejszym terminie' },
  class_not_found: {
    en: 'The class was removed or is no longer yours',
    pl: 'Zajęcia usunięto lub prowadzi je ktoś inny',
  },
  not_on_roster: { en: 'No longer on this class’s list', pl: 'Nie ma już na liście tych zajęć' },
  access_ended: { en: 'Your access to this school has ended', pl: 'Nie masz już dostępu do tej szkoły' },
  invalid_request: {
    en: 'The server could not read these marks. Update the app.',
    pl: 'Serwer nie odczytał tych wpisów. Zaktualizuj aplikację.',
  },
});
