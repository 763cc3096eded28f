import { defineMessages } from '../../i18n/defineMessages';

export const useAuthMessages = defineMessages('auth', {
  headline: {
    en: 'Classes, attendance and fees in one place',
    pl: 'Zajęcia, obecności i\u00a0opłaty w\u00a0jednym\u00a0miejscu',
  },
  tagline: {
    en: 'For activity schools and clubs, their teachers and their families.',
    pl: 'Dla szkół, akademii i\u00a0klubów, ich nauczycieli i\u00a0rodziców.',
  },
  signIn: { en: 'Sign in', pl: 'Zaloguj się' },
  joinWithCodeHint: { en: 'Type or scan your school’s code', pl: 'Wpisz lub zeskanuj kod szkoły' },
  enrolWithoutAccount: { en: 'Enrol without account', pl: 'Zapisz dziecko bez konta' },
  enrolWithoutAccountHint: { en: 'Ask for a place for your child', pl: 'Wyślij zgłoszenie do grupy' },
  createSchool: { en: 'Create school', pl: 'Załóż szkołę' },
  createSchoolHint: { en: '30 days free, no card needed', pl: '30 dni za darmo, bez karty' },
  password: { en: 'Password', pl: 'Hasło' },
  newPassword: { en: 'New password', pl: 'Nowe hasło' },
  passwordHint: { en: 'At least 8 characters', pl: 'Co najmniej 8 znaków' },
  fullName: { en: 'Full name', pl: 'Imię i nazwisko' },
  signInUnavailable: { en: "Can't sign in, try again", pl: 'Nie udało się zalogować, spróbuj ponownie' },
  noAccount: { en: 'New here?', pl: 'Nie masz konta?' },
  hasAccount: { en: 'Have an account?', pl: 'Masz już konto?' },
  register: { en: 'Register', pl: 'Załóż konto' },
  registerForSchool: {
    en: 'Your own account comes first. Then we will set up the school in five short steps.',
    pl: 'Najpierw Twoje konto. Potem w pięciu krótkich krokach przygotujemy szkołę.',
  },
  forgotPassword: { en: 'Forgot password?', pl: 'Nie pamiętasz hasła?' },
  forgotPasswordHint: {
    en: 'Enter the address of your account and we will send you a link to set a new password.',
    pl: 'Podaj adres swojego konta, a wyślemy Ci link do ustawienia nowego hasła.',
  },
  sendLink: { en: 'Send link', pl: 'Wyślij link' },
  linkSentTitle: { en: 'Check your inbox', pl: 'Sprawdź pocztę' },
  linkSentMessage: {
    en: 'If {{email}} has an account, a link is on its way. It works for an hour. Look in the spam folder too.',
    pl: 'Jeśli adres {{email}} ma u nas konto, link jest już w drodze. Działa przez godzinę. Zajrzyj też do spamu.',
  },
  sendAgain: { en: 'Send another link', pl: 'Wyślij nowy link' },
  resetTitle: { en: 'Set a new password', pl: 'Ustaw nowe hasło' },
  replaceAccount: { en: 'Someone else created this account', pl: 'To konto założył ktoś inny' },
  replaceAccountTitle: {
    en: 'The existing account will be deleted',
    pl: 'Dotychczasowe konto zostanie usunięte',
  },
  replaceAccountMessage: {
    en: 'You get a new, empty account. To join a school, you will need its invitation or code.',
    pl: 'Dostaniesz nowe, puste konto. Do szkoły dołączysz z zaproszenia albo kodem.',
  },
  resetHint: {
    en: 'This signs you out on every other device and turns off your calendar feeds.',
    pl: 'Wylogujemy Cię na pozostałych urządzeniach i wyłączymy Twoje subskrypcje kalendarza.',
  },
  savePassword: { en: 'Save password', pl: 'Zapisz hasło' },
  passwordChanged: { en: 'Password changed', pl: 'Hasło zostało zmienione' },
  offerCaption: { en: 'You are invited to join', pl: 'Masz zaproszenie' },
  guardianOffer: {
    en: 'As a guardian you follow your children’s classes, report absences and pay fees.',
    pl: 'Jako opiekun zobaczysz plan zajęć dzieci, zgłosisz nieobecność i opłacisz zajęcia.',
  },
  teacherOffer: {
    en: 'As a teacher you see your classes and take attendance, also offline.',
    pl: 'Jako nauczyciel zobaczysz swoje zajęcia i sprawdzisz obecność, także bez internetu.',
  },
  adminOffer: {
    en: 'As an admin you manage the timetable, families and billing.',
    pl: 'Jako administrator zarządzasz grafikiem, rodzinami i rozliczeniami.',
  },
  signedInAs: { en: 'Signed in as {{email}}', pl: 'Korzystasz z konta {{email}}' },
  useAnotherAccount: { en: 'Use another account', pl: 'Użyj innego konta' },
});
