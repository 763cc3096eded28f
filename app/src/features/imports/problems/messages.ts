import type { ImportProblem } from '@attendance/contract';
import { defineMessages } from '../../../i18n/defineMessages';
import { cellProblemMessages } from '../../spreadsheets/cellProblemMessages';

export const useProblemText = defineMessages<ImportProblem['code']>('importProblems', {
  ...cellProblemMessages,
  childNameMissing: { en: 'The child’s name is missing.', pl: 'Brakuje imienia i nazwiska dziecka.' },
  guardianMissing: {
    en: 'There is no guardian. Add a name, an e-mail address or a phone number.',
    pl: 'Brakuje opiekuna. Wpisz imię i nazwisko, e-mail albo telefon.',
  },
  textTooLong: {
    en: 'The text is too long. A name can have {{nameLength}} characters, and a note {{noteLength}}.',
    pl: 'Tekst jest za długi. Nazwa może mieć {{nameLength}} znaków, a informacja o dziecku {{noteLength}}.',
  },
  unreadableText: {
    en: '“{{value}}” has unreadable letters. Try another encoding.',
    pl: 'W „{{value}}” są nieczytelne litery. Wybierz inne kodowanie.',
  },
  invalidName: { en: '“{{value}}” is not a name.', pl: '„{{value}}” nie jest imieniem ani nazwiskiem.' },
  invalidEmail: {
    en: '“{{value}}” is not one valid e-mail address.',
    pl: '„{{value}}” nie jest jednym poprawnym adresem e-mail.',
  },
  futureBirthDate: { en: '“{{value}}” is in the future.', pl: '„{{value}}” to data z przyszłości.' },
  invalidDiscount: {
    en: '“{{value}}” is not a discount. Write a whole percentage (10%) or an amount (20 zł).',
    pl: '„{{value}}” nie jest zniżką. Wpisz pełne procenty (10%) albo kwotę (20 zł).',
  },
  invalidCapacity: {
    en: '“{{value}}” is not a whole number from 1 to {{capacity}}.',
    pl: '„{{value}}” nie jest liczbą całkowitą od 1 do {{capacity}}.',
  },
  amountOutOfRange: {
    en: '“{{value}}” is negative or too large.',
    pl: 'Kwota „{{value}}” jest ujemna albo za wysoka.',
  },
  similarChild: {
    en: 'This may be {{value}}, who is already in the app. Make the row match, or add the child by hand.',
    pl: 'W aplikacji jest już podobne dziecko: {{value}}. Wpisz w wierszu te same dane albo dodaj dziecko ręcznie.',
  },
  similarRow: {
    en: 'Another row has {{value}} with another birth date or guardian. Make the rows match.',
    pl: 'W innym wierszu jest {{value}} z inną datą urodzenia lub innym opiekunem. Wpisz w obu te same dane.',
  },
  ambiguousChild: {
    en: 'The row fits several children of this name. Give the birth date and the guardians’ contacts of one of them.',
    pl: 'Wiersz pasuje do kilkorga dzieci o tym imieniu i nazwisku. Wpisz datę urodzenia i dane kontaktowe opiekunów jednego z nich.',
  },
  conflictingDetails: {
    en: 'This child or their guardian has other details in another row or in the app. Make them match.',
    pl: 'To dziecko lub jego opiekun ma odmienne dane w innym wierszu albo w aplikacji. Wpisz wszędzie te same dane.',
  },
  addedByGuardian: {
    en: '{{value}} already has this child in their account. Check the account before importing the row.',
    pl: '{{value}} ma już to dziecko na swoim koncie. Sprawdź to konto, zanim zaimportujesz ten wiersz.',
  },
  tooManyChildren: {
    en: '{{value}} would have more than {{childCount}} children. Check the guardian’s details.',
    pl: 'Opiekun ({{value}}) może mieć najwyżej {{childCount}} dzieci. Sprawdź jego dane.',
  },
  fullDiscount: {
    en: 'The discount was read as 100%, so the classes are free.',
    pl: 'Zniżkę odczytaliśmy jako 100%, więc zajęcia są bezpłatne.',
  },
  discountNotApplied: {
    en: 'The discount is left out, because the row has several groups. Give each group its own row.',
    pl: 'Pomijamy zniżkę, bo w wierszu jest kilka grup. Wpisz każdą grupę w osobnym wierszu.',
  },
  guardianMerged: {
    en: 'The guardian’s details differ slightly. These are used: {{value}}.',
    pl: 'Dane opiekuna nieco się różnią. Używamy tych: {{value}}.',
  },
  guardianNotAdded: {
    en: '{{value}} is not added to this child. You can add a guardian on the child’s page.',
    pl: 'Nie dopisujemy temu dziecku opiekuna: {{value}}. Możesz to zrobić w profilu dziecka.',
  },
  sharedEmail: {
    en: 'Another guardian also has {{value}}. Both invitations would go to that mailbox.',
    pl: 'Adres {{value}} ma też inny opiekun. Oba zaproszenia trafią do tej skrzynki.',
  },
  archivedChild: {
    en: 'This child is archived, and stays so.',
    pl: 'To dziecko jest w archiwum i w nim zostaje.',
  },
  noteAdded: {
    en: 'This child is already in the app, and gets the safety note “{{value}}”.',
    pl: 'To dziecko jest już w aplikacji. Dopisujemy mu ważne informacje: „{{value}}”.',
  },
  noteNotAdded: {
    en: '“{{value}}” is left out, because the child has another safety note. You can add it on the child’s page.',
    pl: 'Pomijamy „{{value}}”, bo dziecko ma już inne ważne informacje. Możesz je uzupełnić w profilu dziecka.',
  },
  repeatedEnrolment: {
    en: 'An earlier row already puts this child in {{value}}. That row’s discount applies.',
    pl: 'Wcześniejszy wiersz zapisuje już to dziecko do grupy {{value}}. Liczy się zniżka z tamtego wiersza.',
  },
  groupUnresolved: {
    en: 'Not enrolled in “{{value}}” until you choose which group that is.',
    pl: 'Bez zapisu do „{{value}}”, dopóki nie wskażesz, która to grupa.',
  },
  groupFull: {
    en: 'Not enrolled in {{value}}, because it is full.',
    pl: 'Bez zapisu do grupy {{value}}, bo nie ma w niej miejsc.',
  },
  priceDiffers: {
    en: 'The price differs from that of {{value}}, which applies. Write a lower fee as a discount.',
    pl: 'Cena różni się od obowiązującej ceny grupy {{value}}. Niższą opłatę wpisz jako zniżkę.',
  },
  balanceNotRecorded: {
    en: 'The balance is left out, because {{value}} already has charges or payments.',
    pl: 'Pomijamy saldo, bo {{value}} ma już opłaty lub wpłaty.',
  },
});

export const useProblemSectionMessages = defineMessages('importProblemSections', {
  errors: { en: 'Rows to correct', pl: 'Wiersze do poprawy' },
  warnings: { en: 'Worth checking', pl: 'Warto sprawdzić' },
});
