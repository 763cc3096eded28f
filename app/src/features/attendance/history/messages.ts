import { defineMessages } from '../../../i18n/defineMessages';

export const useHistoryMessages = defineMessages('groupHistory', {
  title: { en: 'Group history', pl: 'Historia obecności' },
  overall: { en: 'attendance in all classes so far', pl: 'frekwencja ze wszystkich zajęć' },
  earlier: { en: 'Earlier classes', pl: 'Wcześniejsze zajęcia' },
  later: { en: 'Later classes', pl: 'Późniejsze zajęcia' },
  participant: { en: 'Participant', pl: 'Uczestnik' },
  guest: { en: 'guest', pl: 'odrabianie' },
  openClass: { en: 'Attendance on {{date}}', pl: 'Obecność: {{date}}' },
  emptyTitle: { en: 'No attendance yet', pl: 'Nie ma jeszcze historii' },
  emptyMessage: {
    en: 'The history starts with the first class that has children enrolled.',
    pl: 'Historia zacznie się od pierwszych zajęć z zapisanymi dziećmi.',
  },
});
