import { defineMessages } from '../../../i18n/defineMessages';

export const useHomeMessages = defineMessages('home', {
  today: { en: 'Today', pl: 'Dziś' },
  inProgress: { en: 'In progress', pl: 'Trwają teraz' },
  alsoToday: { en: 'Also today', pl: 'Także dziś' },
  noClassesToday: { en: 'No classes today', pl: 'Dziś nie ma zajęć' },
  nextClasses: { en: 'Coming up', pl: 'Kolejne zajęcia' },
  outdatedSchedule: {
    en: 'Go online to see today’s classes',
    pl: 'Połącz się z internetem, aby zobaczyć dzisiejsze zajęcia',
  },
  makeups: { en: 'Make-ups', pl: 'Odrabianie' },
  enrolment: { en: 'Enrolment', pl: 'Zapisy' },
  chooseGroup: { en: 'Not in a group yet. Choose classes.', pl: 'Jeszcze bez grupy. Wybierz zajęcia.' },
  news: { en: 'Latest news', pl: 'Aktualności' },
  openNews: { en: 'All news', pl: 'Wszystkie' },
});
