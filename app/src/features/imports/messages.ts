import { defineMessages } from '../../i18n/defineMessages';

export const useImportsMessages = defineMessages('imports', {
  title: { en: 'Import families', pl: 'Import rodzin' },
  introTitle: { en: 'Bring the list you already have', pl: 'Przenieś listę, którą już masz' },
  introMessage: {
    en: 'Children, guardians, groups, discounts and balances. You will see a preview before anything is saved.',
    pl: 'Dzieci, opiekunowie, grupy, zniżki i salda. Zanim cokolwiek zapiszemy, zobaczysz podgląd.',
  },
  template: { en: 'Download the template', pl: 'Pobierz szablon' },
  templateHint: {
    en: 'Optional. We recognise Polish and English headings in any order.',
    pl: 'Nie jest konieczny. Rozpoznajemy polskie i angielskie nagłówki w dowolnej kolejności.',
  },
  goodToKnow: { en: 'Good to know', pl: 'Warto wiedzieć' },
  noMailFact: {
    en: 'Guardians get invitations only when you send them.',
    pl: 'Opiekunowie dostaną zaproszenia dopiero wtedy, gdy je wyślesz.',
  },
  noChargeFact: {
    en: 'Importing does not charge a monthly fee.',
    pl: 'Import nie nalicza opłaty za miesiąc.',
  },
  repeatFact: {
    en: 'You can correct the file and import it again. Nobody is added twice.',
    pl: 'Możesz poprawić plik i zaimportować go ponownie. Nikogo nie dodamy dwa razy.',
  },
  importing: { en: 'Importing families…', pl: 'Importujemy rodziny…' },
  importingHint: {
    en: 'This takes a few seconds. Either everything is saved or nothing is.',
    pl: 'To potrwa kilka sekund. Zapiszemy wszystko albo nic.',
  },
  imported: { en: 'Import complete', pl: 'Import zakończony. Dodano:' },
  children: {
    en: { one: '{{count}} new child', other: '{{count}} new children' },
    pl: { one: '{{count}} dziecko', few: '{{count}} dzieci', many: '{{count}} dzieci' },
  },
  guardianCount: { en: 'New guardians', pl: 'Nowi opiekunowie' },
  groupCount: { en: 'New groups', pl: 'Nowe grupy' },
  enrolmentCount: { en: 'Enrolments', pl: 'Zapisy do grup' },
  debtAmount: { en: 'Owed to the school', pl: 'Zaległości rodzin' },
  creditAmount: { en: 'Families’ credit', pl: 'Nadpłaty rodzin' },
  existingChildCount: { en: 'Children already in the app', pl: 'Dzieci dodane wcześniej' },
  safetyNoteCount: { en: 'Safety notes filled in', pl: 'Uzupełnione ważne informacje' },
  skippedRowCount: { en: 'Rows skipped', pl: 'Pominięte wiersze' },
  skippedRowsHint: {
    en: 'Correct the skipped rows and import the whole file again. Only what is missing will be added.',
    pl: 'Popraw pominięte wiersze i zaimportuj ponownie cały plik. Dodamy tylko to, czego brakuje.',
  },
  nextSteps: { en: 'What next', pl: 'Co dalej' },
  setUpGroups: { en: 'Set up the new groups', pl: 'Uzupełnij nowe grupy' },
  setUpGroupsHint: {
    en: 'A group is billed only once it has a price and classes.',
    pl: 'Opłaty naliczysz dopiero wtedy, gdy grupa ma cenę i zajęcia.',
  },
  invite: { en: 'Invite guardians', pl: 'Zaproś opiekunów' },
  inviteHint: {
    en: 'By e-mail, now or later from Families. New guardians with an address: {{emailCount}} of {{totalCount}}.',
    pl: 'E-mailem, teraz albo później w sekcji Rodziny. Nowi opiekunowie z adresem: {{emailCount}} z {{totalCount}}.',
  },
  importAnother: { en: 'Import another file', pl: 'Importuj kolejny plik' },
  openFamilies: { en: 'Go to families', pl: 'Przejdź do rodzin' },
});
