import { defineMessages } from '../../../i18n/defineMessages';

export const useOpenGroupsMessages = defineMessages('openGroups', {
  availablePlaces: {
    en: { one: '{{count}} place', other: '{{count}} places' },
    pl: { one: '{{count}} miejsce', few: '{{count}} miejsca', many: '{{count}} miejsc' },
  },
  waitingList: { en: 'Waiting list', pl: 'Lista rezerwowa' },
  monthlyPrice: { en: '{{amount}} a month', pl: '{{amount}} / mies.' },
  freeOfCharge: { en: 'Free', pl: 'Bezpłatnie' },
  startsOn: { en: 'From {{date}}', pl: 'Od {{date}}' },
  searchGroups: { en: 'Search by name or place', pl: 'Szukaj po nazwie lub miejscu' },
  joinWaitingList: { en: 'Join the waiting list', pl: 'Zapisz na listę rezerwową' },
  closedTitle: { en: 'Enrolment is closed for now', pl: 'Zapisy są teraz zamknięte' },
  closedMessage: {
    en: 'Contact the school to ask about its next groups.',
    pl: 'Skontaktuj się ze szkołą i zapytaj o kolejne grupy.',
  },
});
