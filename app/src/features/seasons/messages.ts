import { defineMessages } from '../../i18n/defineMessages';

export const useSeasonsMessages = defineMessages('seasons', {
  title: { en: 'New season', pl: 'Nowy sezon' },
  intro: {
    en: 'Copy groups with their teachers and weekly times. The current groups stay as they are.',
    pl: 'Skopiuj grupy razem z nauczycielami i planem tygodnia. Obecne grupy zostaną bez zmian.',
  },
  includesChildren: { en: 'Bring the children along', pl: 'Przenieś też dzieci' },
  includesChildrenHint: {
    en: 'Each gets a pending request and keeps any discount. Nothing is charged until you approve.',
    pl: 'Każde dostanie oczekujące zgłoszenie i zachowa zniżkę. Opłatę naliczymy dopiero po przyjęciu.',
  },
  chooseGroups: { en: 'Choose groups', pl: 'Wybierz grupy' },
  allGroups: { en: 'Add all', pl: 'Dodaj wszystkie' },
  groupCountRange: { en: 'Choose from 1 to {{max}} groups', pl: 'Wybierz od 1 do {{max}} grup' },
  newName: { en: 'New name', pl: 'Nowa nazwa' },
  monthlyPrice: { en: 'Monthly price', pl: 'Cena za miesiąc' },
  createSeason: { en: 'Create season', pl: 'Utwórz sezon' },
  created: { en: 'The new season is ready', pl: 'Nowy sezon jest gotowy' },
  groupCount: {
    en: { one: '{{count}} group', other: '{{count}} groups' },
    pl: { one: '{{count}} grupa', few: '{{count}} grupy', many: '{{count}} grup' },
  },
  classCount: {
    en: { one: '{{count}} class', other: '{{count}} classes' },
    pl: { one: '{{count}} termin zajęć', few: '{{count}} terminy zajęć', many: '{{count}} terminów zajęć' },
  },
  requestCount: {
    en: { one: '{{count}} request', other: '{{count}} requests' },
    pl: { one: '{{count}} zgłoszenie', few: '{{count}} zgłoszenia', many: '{{count}} zgłoszeń' },
  },
  skippedSeries: { en: 'Weekly times left out: {{count}}', pl: 'Pominięte terminy tygodniowe: {{count}}' },
  skippedSeriesHint: {
    en: 'Their rooms were deleted. Add those classes in the timetable.',
    pl: 'Ich sale zostały usunięte. Dodaj te zajęcia w grafiku.',
  },
  openRequests: { en: 'Review the requests', pl: 'Przejrzyj zgłoszenia' },
  openGroups: { en: 'See the groups', pl: 'Zobacz grupy' },
  shareLink: { en: 'Share the enrolment link', pl: 'Udostępnij link do zapisów' },
});
