import { defineMessages } from '../../i18n/defineMessages';

export const useScheduleMessages = defineMessages('schedule', {
  schedule: { en: 'Schedule', pl: 'Plan zajęć' },
  today: { en: 'Today', pl: 'Dziś' },
  week: { en: 'Week', pl: 'Tydzień' },
  all: { en: 'All', pl: 'Wszystkie' },
  allChildren: { en: 'Everyone', pl: 'Wszyscy' },
  previousWeek: { en: 'Previous week', pl: 'Poprzedni tydzień' },
  nextWeek: { en: 'Next week', pl: 'Następny tydzień' },
  thisWeek: { en: 'Today: back to this week', pl: 'Dziś: wróć do bieżącego tygodnia' },
  chooseWeek: { en: 'Choose a week', pl: 'Wybierz tydzień' },
  showPast: { en: 'Show past classes', pl: 'Pokaż minione zajęcia' },
  showUpcoming: { en: 'Show upcoming classes', pl: 'Pokaż nadchodzące zajęcia' },
  noClassesToday: { en: 'No classes today', pl: 'Dziś nie ma zajęć' },
  noClassesInWeek: { en: 'No classes this week', pl: 'W tym tygodniu nie ma zajęć' },
  noUpcomingClasses: { en: 'No upcoming classes', pl: 'Brak nadchodzących zajęć' },
  noPastClasses: { en: 'No past classes', pl: 'Brak minionych zajęć' },
  noMatchingClasses: { en: 'No classes match the filters', pl: 'Żadne zajęcia nie pasują do filtrów' },
  emptyTimetableHint: {
    en: 'Add a group’s weekly classes once, and they repeat for the whole season.',
    pl: 'Dodaj cotygodniowe zajęcia grupy raz, a powtórzą się przez cały sezon.',
  },
  clearFilters: { en: 'Clear filters', pl: 'Wyczyść filtry' },
  partialSchedule: {
    en: 'Only classes from {{firstDate}} to {{lastDate}} are saved on this device.',
    pl: 'Na tym urządzeniu są zapisane tylko zajęcia od {{firstDate}} do {{lastDate}}.',
  },
  dayOff: { en: 'Day off', pl: 'Dzień wolny' },
  daysOff: { en: 'Days off', pl: 'Dni wolne' },
  addClasses: { en: 'Add classes', pl: 'Dodaj zajęcia' },
  addOnDate: { en: '{{date}}: add a class', pl: '{{date}}: dodaj zajęcia' },
  moreClasses: { en: '+{{classCount}} more', pl: '+{{classCount}} więcej' },
});
