import { defineMessages } from '../../i18n/defineMessages';

export const usePrivacyMessages = defineMessages('privacy', {
  title: { en: 'Privacy', pl: 'Prywatność' },
  password: { en: 'Your password', pl: 'Twoje hasło' },
  irreversibleConfirmation: {
    en: 'I understand that this cannot be undone',
    pl: 'Rozumiem, że tego nie można cofnąć',
  },
  downloadTitle: { en: 'A copy of your data', pl: 'Kopia Twoich danych' },
  downloadMessage: {
    en: 'One JSON file with your account, your children’s attendance and fees, your payments and your messages.',
    pl: 'Jeden plik JSON z danymi konta, obecnościami i opłatami dzieci oraz Twoimi wpłatami i wiadomościami.',
  },
  download: { en: 'Download my data', pl: 'Pobierz moje dane' },
  downloadHint: {
    en: 'The file holds personal data, so keep it somewhere safe.',
    pl: 'Plik zawiera dane osobowe, więc przechowuj go w bezpiecznym miejscu.',
  },
  confirmDownload: { en: 'Download', pl: 'Pobierz' },
  deletionTitle: { en: 'Deleting your account', pl: 'Usunięcie konta' },
  deletionMessage: {
    en: 'Your profile, photo and survey answers are erased. You lose access to every school, and the app stops e-mailing you.',
    pl: 'Usuniemy Twój profil, zdjęcie i odpowiedzi w ankietach. Stracisz dostęp do wszystkich szkół i przestaniesz dostawać e-maile.',
  },
  deleteAccount: { en: 'Delete account', pl: 'Usuń konto' },
  deleteAccountTitle: { en: 'Delete your account?', pl: 'Usunąć konto?' },
  deleteAccountMessage: {
    en: 'You will be signed out on every device. This cannot be undone.',
    pl: 'Wylogujemy Cię ze wszystkich urządzeń. Tego nie można cofnąć.',
  },
  schoolRecordsTitle: { en: 'Your children stay enrolled', pl: 'Dzieci pozostaną zapisane' },
  schoolRecordsMessage: {
    en: 'Fees still apply until you withdraw them. The school keeps its own record of your contacts, children and payments. To have that erased too, ask its office.',
    pl: 'Opłaty obowiązują do czasu ich wypisania. Szkoła zachowa własną kartotekę z Twoimi danymi kontaktowymi, dziećmi i wpłatami. O jej usunięcie poproś biuro szkoły.',
  },
  unsentMarks: {
    en: 'Attendance that this device has not sent yet will be lost.',
    pl: 'Obecności, których to urządzenie jeszcze nie wysłało, przepadną.',
  },
  accountDeleted: { en: 'Your account has been deleted', pl: 'Konto zostało usunięte' },
  soleAdminTitle: { en: 'You are the only admin of {{name}}', pl: '{{name}} nie ma innego administratora' },
  soleAdminMessage: {
    en: 'To delete your account, first make someone else an admin or delete the school.',
    pl: 'Aby usunąć konto, najpierw nadaj tę rolę innej osobie albo usuń szkołę.',
  },
  chooseAdmin: { en: 'Choose another admin', pl: 'Wybierz administratora' },
  deleteSchool: { en: 'Delete school', pl: 'Usuń szkołę' },
  deleteSchoolTitle: { en: 'Delete the school?', pl: 'Usunąć szkołę?' },
  deleteSchoolMessage: {
    en: 'All its families, groups, attendance, charges and payments are erased, and every guardian and teacher loses access at once. First export what you must keep for your accounts.',
    pl: 'Usuniemy wszystkie rodziny, grupy, obecności, należności i wpłaty, a opiekunowie i nauczyciele od razu stracą dostęp. Najpierw wyeksportuj dane potrzebne do księgowości.',
  },
  schoolDeleted: { en: 'The school has been deleted', pl: 'Szkoła została usunięta' },
  personalData: { en: 'Personal data', pl: 'Dane osobowe' },
  exportFamily: { en: 'Export family data', pl: 'Eksportuj dane rodziny' },
  exportFamilyHint: { en: 'A JSON file to hand to this guardian', pl: 'Plik JSON do przekazania tej osobie' },
  anonymiseFamily: { en: 'Anonymise family', pl: 'Zanonimizuj rodzinę' },
  anonymiseFamilyHint: {
    en: 'Erases names and contacts, keeps amounts',
    pl: 'Usuwa nazwiska i kontakty, zostawia kwoty',
  },
  anonymiseMessage: {
    en: 'These people’s names, contacts, birth dates, notes and messages are erased, along with any account used only for this school. Charges, payments and attendance stay without names, so the school’s totals do not change.',
    pl: 'Usuniemy nazwiska, kontakty, daty urodzenia, notatki i wiadomości tych osób, a także konta używane tylko w tej szkole. Należności, wpłaty i obecności zostaną bez nazwisk, więc sumy się nie zmienią.',
  },
  anonymise: { en: 'Anonymise', pl: 'Zanonimizuj' },
  enrolledTitle: {
    en: 'Still enrolled or waiting: {{names}}',
    pl: 'Trwające zapisy lub zgłoszenia: {{names}}',
  },
  enrolledMessage: {
    en: 'First withdraw them from their groups and close their requests. Then you can anonymise the family.',
    pl: 'Najpierw wypisz dzieci z grup i zamknij ich zgłoszenia. Potem możesz zanonimizować rodzinę.',
  },
  balanceTitle: { en: 'The family’s account is not settled', pl: 'Rodzina nie jest rozliczona' },
  guardianBalance: { en: '{{name}}: balance {{amount}}', pl: '{{name}}: saldo {{amount}}' },
  pendingPayment: {
    en: 'online payment of {{amount}} in progress',
    pl: 'trwa płatność online na {{amount}}',
  },
  balanceMessage: {
    en: 'The amounts stay in the books, but you will no longer see whose they are.',
    pl: 'Kwoty zostaną w rozliczeniach, ale nie sprawdzisz już, czyje są.',
  },
  anonymised: { en: 'This family has been anonymised', pl: 'Ta rodzina została zanonimizowana' },
});
