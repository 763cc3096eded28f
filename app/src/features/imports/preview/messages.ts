import { defineMessages } from '../../../i18n/defineMessages';

export const usePreviewMessages = defineMessages('importPreview', {
  preview: { en: 'Preview. Nothing is saved yet.', pl: 'Podgląd. Po potwierdzeniu dodamy:' },
  import: { en: 'Import', pl: 'Importuj' },
  updating: { en: 'Updating the preview…', pl: 'Odświeżamy podgląd…' },
  unansweredQuestions: {
    en: { one: 'Answer {{count}} question first', other: 'Answer {{count}} questions first' },
    pl: {
      one: 'Najpierw odpowiedz na {{count}} pytanie',
      few: 'Najpierw odpowiedz na {{count}} pytania',
      many: 'Najpierw odpowiedz na {{count}} pytań',
    },
  },
  skippedRows: {
    en: { one: '{{count}} row will be skipped', other: '{{count}} rows will be skipped' },
    pl: {
      one: 'Pominiemy {{count}} wiersz',
      few: 'Pominiemy {{count}} wiersze',
      many: 'Pominiemy {{count}} wierszy',
    },
  },
  nothingNew: { en: 'This file has nothing new to add', pl: 'W tym pliku nie ma nic nowego do dodania' },
  assignColumns: { en: 'Assign the columns first', pl: 'Najpierw przypisz kolumny' },
  childColumnMissing: {
    en: 'Which column holds the child’s name?',
    pl: 'W której kolumnie jest imię i nazwisko dziecka?',
  },
  guardianColumnMissing: {
    en: 'Which column holds the guardian’s name, e-mail or phone?',
    pl: 'W której kolumnie jest opiekun, jego e-mail albo telefon?',
  },
  balanceColumnsOverlap: {
    en: 'Import either Balance, or Amount owed and Credit. Together they would count twice.',
    pl: 'Zaimportuj albo Saldo, albo Zaległość i Nadpłatę. Razem liczyłyby się podwójnie.',
  },
  groupsHint: {
    en: 'Choose one to set its price or match it to a group you already have.',
    pl: 'Wybierz grupę, aby ustalić jej cenę albo połączyć ją z istniejącą.',
  },
  groupChildren: {
    en: { one: '{{count}} child', other: '{{count}} children' },
    pl: { one: '{{count}} dziecko', few: '{{count}} dzieci', many: '{{count}} dzieci' },
  },
  newGroup: { en: 'New group', pl: 'Nowa grupa' },
  noPrice: { en: 'No price', pl: 'Bez ceny' },
  chooseGroup: { en: 'Choose a group', pl: 'Wskaż grupę' },
  capacityRaised: { en: 'Places raised to {{capacity}}', pl: 'Limit miejsc wzrośnie do {{capacity}}' },
  targetGroup: { en: 'Enrol the children in', pl: 'Dokąd zapisać dzieci' },
  monthlyPrice: { en: 'Monthly price', pl: 'Cena za miesiąc' },
  newChildren: { en: 'New children', pl: 'Nowe dzieci' },
  debt: { en: 'Owes {{amount}}', pl: 'Zaległość {{amount}}' },
  credit: { en: 'Credit {{amount}}', pl: 'Nadpłata {{amount}}' },
});
