import { defineMessages } from '../../i18n/defineMessages';

export const useFamiliesMessages = defineMessages('families', {
  addChild: { en: 'Add child', pl: 'Dodaj dziecko' },
  childName: { en: 'Child’s name', pl: 'Imię i nazwisko dziecka' },
  safetyNote: { en: 'Safety note', pl: 'Ważne informacje' },
  safetyNoteHint: {
    en: 'Allergies, medicines or who collects the child. Teachers see this.',
    pl: 'Alergie, leki, osoby odbierające dziecko. Zobaczą to nauczyciele.',
  },
  noPeople: { en: 'Add a child under Families first', pl: 'Najpierw dodaj dziecko w sekcji Rodziny' },
  searchPeople: { en: 'Search by name or phone', pl: 'Szukaj: nazwisko lub telefon' },
  noChildren: { en: 'No children', pl: 'Brak dzieci' },
  age: {
    en: { one: '{{count}} year old', other: '{{count}} years old' },
    pl: { one: '{{count}} rok', few: '{{count}} lata', many: '{{count}} lat' },
  },
  ageUnderOne: { en: 'Under 1', pl: 'Poniżej roku' },
  children: { en: 'Children', pl: 'Dzieci' },
  editChild: { en: 'Edit child', pl: 'Edytuj dane dziecka' },
  notEnrolled: { en: 'Not in a group', pl: 'Bez grupy' },
  noChildrenTitle: {
    en: 'No children yet — join with a code',
    pl: 'Nie ma jeszcze dzieci — dołącz za pomocą kodu',
  },
  noChildrenMessage: {
    en: 'If your child already attends, open the school’s e-mailed invitation or ask the office to link you. Otherwise add your child here.',
    pl: 'Jeśli dziecko już chodzi na zajęcia, otwórz zaproszenie z e-maila lub zgłoś się do biura. Jeśli nie, dodaj je tutaj.',
  },
  archived: { en: 'Archived', pl: 'Archiwum' },
  restore: { en: 'Restore', pl: 'Przywróć' },
  archiveChildTitle: { en: 'Archive {{name}}?', pl: 'Zarchiwizować profil: {{name}}?' },
  archiveChildMessage: {
    en: 'The child leaves lists and searches. Attendance and charges stay.',
    pl: 'Dziecko zniknie z list i wyszukiwania. Obecności i należności pozostaną.',
  },
  archivedChildNotice: { en: 'This profile is archived', pl: 'Ten profil jest w archiwum' },
  deleteChildTitle: { en: 'Delete {{name}}?', pl: 'Usunąć profil: {{name}}?' },
  issueFirstCharge: { en: 'Issue the first charge now', pl: 'Nalicz teraz pierwszą opłatę' },
  issueFirstChargeHint: {
    en: 'The monthly price, for the month of the first class. Otherwise monthly billing issues it.',
    pl: 'Cena za miesiąc pierwszych zajęć. Możesz ją też naliczyć później, z opłatami miesięcznymi.',
  },
});
