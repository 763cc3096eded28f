import type { ImportAnswer, ImportQuestionName } from '@attendance/contract';
import { defineMessages } from '../../../i18n/defineMessages';

type MessageKey = ImportQuestionName | `${ImportQuestionName}Example` | ImportAnswer;

export const useQuestionMessages = defineMessages<MessageKey>('importQuestions', {
  firstRow: { en: 'What is in the first row?', pl: 'Co jest w pierwszym wierszu?' },
  firstRowExample: { en: '{{value}}', pl: '{{value}}' },
  headings: { en: 'Column headings', pl: 'Nagłówki kolumn' },
  child: { en: 'The first child', pl: 'Pierwsze dziecko' },

  dateOrder: { en: 'What comes first in dates?', pl: 'Co jest pierwsze w datach?' },
  dateOrderExample: { en: 'born {{value}}', pl: 'data urodzenia {{value}}' },
  dayFirst: { en: 'The day', pl: 'Dzień' },
  monthFirst: { en: 'The month', pl: 'Miesiąc' },

  discountUnit: { en: 'What are discounts without a unit?', pl: 'Jak rozumieć zniżki bez jednostki?' },
  discountUnitExample: { en: 'a discount of {{value}}', pl: 'zniżka {{value}}' },
  percent: { en: 'Percentages', pl: 'Jako procenty' },
  amount: { en: 'Amounts in złoty', pl: 'Jako kwoty w złotych' },

  balanceSign: { en: 'What does a minus mean in balances?', pl: 'Co oznacza minus w saldach?' },
  balanceSignExample: { en: 'a balance of {{value}}', pl: 'saldo {{value}}' },
  negativeIsDebt: {
    en: 'The family owes money. A positive amount is credit.',
    pl: 'Zaległość rodziny. Kwota dodatnia to nadpłata.',
  },
  positiveIsDebt: {
    en: 'The family has credit. A positive amount is owed.',
    pl: 'Nadpłatę rodziny. Kwota dodatnia to zaległość.',
  },

  repeatedBalances: {
    en: 'What if a family has the same balance in several rows?',
    pl: 'Co zrobić, gdy saldo rodziny powtarza się w kilku wierszach?',
  },
  repeatedBalancesExample: { en: '{{value}} again', pl: 'ponownie {{value}}' },
  countEach: { en: 'Add the rows up', pl: 'Zsumuj wiersze' },
  countOnce: { en: 'Count it once', pl: 'Policz je raz' },

  namesakeGuardians: {
    en: 'Who are guardians with the same name but no common e-mail or phone?',
    pl: 'Kim są opiekunowie o tym samym imieniu i nazwisku, bez wspólnego e-maila i telefonu?',
  },
  namesakeGuardiansExample: { en: 'guardian {{value}}', pl: 'opiekun {{value}}' },
  samePerson: {
    en: 'One person, who sees all these children',
    pl: 'To jedna osoba, która zobaczy wszystkie te dzieci',
  },
  differentPeople: {
    en: 'Different people. You can merge them later.',
    pl: 'To różne osoby. Możesz je później scalić.',
  },

  registeredGuardians: {
    en: 'What if a guardian’s details match someone who already has an account?',
    pl: 'Co zrobić, gdy dane opiekuna pasują do osoby, która ma już konto?',
  },
  registeredGuardiansExample: { en: 'the account of {{value}}', pl: 'konto: {{value}}' },
  inviteSeparately: {
    en: 'Show the children only after an e-mailed invitation is accepted (safer)',
    pl: 'Pokaż dzieci dopiero po przyjęciu zaproszenia z e-maila (bezpieczniej)',
  },
  linkAccounts: {
    en: 'I know these accounts. Show them the children now.',
    pl: 'Znam te konta. Pokaż im dzieci od razu.',
  },

  fullGroups: { en: 'What if a group has too few places?', pl: 'Co zrobić, gdy w grupie brakuje miejsc?' },
  fullGroupsExample: { en: 'group {{value}}', pl: 'grupa {{value}}' },
  raiseCapacity: { en: 'Add the missing places', pl: 'Dodaj brakujące miejsca' },
  keepCapacity: {
    en: 'Import the remaining children without that group',
    pl: 'Pozostałe dzieci zaimportuj bez tej grupy',
  },
});
