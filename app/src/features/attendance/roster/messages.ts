import { defineMessages } from '../../../i18n/defineMessages';

export const useRosterMessages = defineMessages('roster', {
  title: { en: 'Attendance', pl: 'Obecność' },
  allPresent: { en: 'All present', pl: 'Wszyscy obecni' },
  presentCount: { en: '{{present}} of {{total}}', pl: '{{present}} z {{total}}' },
  presentCaption: { en: 'present', pl: 'na zajęciach' },
  present: { en: 'Present', pl: 'Jest' },
  absent: { en: 'Absent', pl: 'Nie ma' },
  excused: { en: 'Excused', pl: 'Uspraw.' },
  guest: { en: 'Make-up guest', pl: 'Odrabia zajęcia' },
  safetyNote: { en: 'Safety note', pl: 'Ważne informacje' },
  openChild: { en: '{{name}}: contacts and details', pl: '{{name}}: kontakt i szczegóły' },
  guardians: { en: 'Guardians', pl: 'Opiekunowie' },
  contactsHint: {
    en: 'Tap a name for the guardians’ contacts.',
    pl: 'Wybierz imię, aby zobaczyć kontakt do opiekunów.',
  },
  absenceAndMakeup: { en: 'Absence and make-up', pl: 'Nieobecność i odrabianie' },
  childProfile: { en: 'Child profile', pl: 'Profil dziecka' },
  saveCount: { en: 'Save ({{count}})', pl: 'Zapisz ({{count}})' },
  storageFailed: { en: 'Attendance was not saved', pl: 'Nie udało się zapisać obecności' },
  storageFailedHint: {
    en: 'This device’s storage is full or unavailable. Keep the app open, free some space and save again.',
    pl: 'Pamięć urządzenia jest pełna lub niedostępna. Nie zamykaj aplikacji, zwolnij miejsce i zapisz ponownie.',
  },
  cancelled: { en: 'This class is cancelled', pl: 'Te zajęcia są odwołane' },
  cancelledHint: { en: 'Attendance cannot be taken.', pl: 'Nie można sprawdzić obecności.' },
  opensOn: { en: 'Attendance can be taken from {{date}}', pl: 'Obecność można sprawdzić od {{date}}' },
  emptyTitle: { en: 'Nobody is enrolled', pl: 'Lista jest pusta' },
  emptyMessage: {
    en: 'Children appear here once the office enrols them in this group.',
    pl: 'Dzieci pojawią się tutaj, gdy biuro zapisze je do tej grupy.',
  },
  groupHistory: { en: 'Group history', pl: 'Historia obecności' },
  grantMakeups: { en: 'Grant everyone a make-up', pl: 'Przyznaj wszystkim odrabianie' },
  discardDraft: { en: 'Discard unsaved changes', pl: 'Odrzuć niezapisane zmiany' },
});
