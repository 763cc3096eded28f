import { defineMessages } from '../../../i18n/defineMessages';

export const usePublicFormMessages = defineMessages('publicEnrolment', {
  title: { en: 'Enrol a child', pl: 'Zapisz dziecko' },
  codeIntro: {
    en: 'Enter the code from the school’s poster or message. You do not need an account.',
    pl: 'Wpisz kod z plakatu lub wiadomości od szkoły. Konto nie jest potrzebne.',
  },
  code: { en: 'School code', pl: 'Kod szkoły' },
  showGroups: { en: 'Show groups', pl: 'Pokaż grupy' },
  formIntro: {
    en: 'Choose a group and leave your details. You pay nothing now and need no account.',
    pl: 'Wybierz grupę i zostaw kontakt. Teraz nic nie płacisz i nie potrzebujesz konta.',
  },
  changeGroup: { en: 'Change group', pl: 'Zmień grupę' },
  guardian: { en: 'Parent or guardian', pl: 'Rodzic lub opiekun' },
  childName: { en: 'Child’s full name', pl: 'Imię i nazwisko dziecka' },
  guardianName: { en: 'Your full name', pl: 'Twoje imię i nazwisko' },
  emailHint: { en: 'The school’s decision will come here.', pl: 'Na ten adres przyjdzie decyzja szkoły.' },
  consent: { en: 'I agree', pl: 'Wyrażam zgodę' },
  sendRequest: { en: 'Send request', pl: 'Wyślij zgłoszenie' },
  sentTitle: { en: 'Request sent', pl: 'Zgłoszenie wysłane' },
  pendingStatus: { en: 'Awaiting approval', pl: 'Czeka na decyzję szkoły' },
  waitlistStatus: { en: 'Waiting list, position {{position}}', pl: 'Lista rezerwowa, pozycja {{position}}' },
  nextSteps: { en: 'What happens next', pl: 'Co dalej' },
  mailStep: { en: 'A confirmation by e-mail', pl: 'Potwierdzenie e-mailem' },
  pendingStep: { en: 'The school decides', pl: 'Decyzja szkoły' },
  pendingStepDetail: { en: 'We will write as soon as it has.', pl: 'Napiszemy, gdy tylko zapadnie.' },
  waitlistStep: { en: 'Waiting for a place', pl: 'Oczekiwanie na miejsce' },
  waitlistStepDetail: {
    en: 'Places go to children in the order of the list. We will write when it is your turn.',
    pl: 'Szkoła przydziela miejsca w kolejności z listy. Napiszemy, gdy przyjdzie Wasza kolej.',
  },
  invitationStep: { en: 'An invitation to the app', pl: 'Zaproszenie do aplikacji' },
  invitationStepDetail: {
    en: 'After approval you get a link to the schedule and the first payment.',
    pl: 'Po przyjęciu dostaniesz link do planu zajęć i pierwszej płatności.',
  },
  sendAnother: { en: 'Enrol another child', pl: 'Zapisz kolejne dziecko' },
});
