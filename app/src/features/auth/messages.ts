import { defineMessages } from '../../i18n/defineMessages';

export const useAuthMessages = defineMessages('auth', {
  headline: {
    en: 'Classes, attendance and fees in one place',
    pl: 'Zajęcia, obecności i opłaty w jednym miejscu',
  },
  tagline: {
    en: 'For dance, swimming and football schools, their teachers and their families.',
    pl: 'Dla szkół tańca, pływania i piłki nożnej, ich nauczycieli i rodziców.',
  },
  signIn: { en: 'Sign in', pl: 'Zaloguj się' },
  joinWithCode: { en: 'Join with code', pl: 'Dołącz z kodem' },
  enrolWithoutAccount: { en: 'Enrol without account', pl: 'Zapisz dziecko bez konta' },
  createSchool: { en: 'Create school', pl: 'Załóż szkołę' },
  email: { en: 'E-mail', pl: 'E-mail' },
  password: { en: 'Password', pl: 'Hasło' },
  signInUnavailable: { en: "Can't sign in, try again", pl: 'Nie można się zalogować, spróbuj ponownie' },
});
