import { defineMessages } from '../../../i18n/defineMessages';

export const useSurveyMessages = defineMessages('surveys', {
  sendAnswers: { en: 'Send answers', pl: 'Wyślij odpowiedzi' },
  changeAnswers: { en: 'Save changes', pl: 'Zapisz zmiany' },
  answeredTitle: { en: 'Thank you for answering', pl: 'Dziękujemy za odpowiedzi' },
  answeredMessage: {
    en: 'You can change your answers while the survey is open.',
    pl: 'Możesz je zmienić, dopóki ankieta jest otwarta.',
  },
  closed: { en: 'This survey is closed', pl: 'Ta ankieta jest już zamknięta' },
  results: { en: 'Results', pl: 'Wyniki' },
  respondentCount: {
    en: { one: '{{count}} person answered', other: '{{count}} people answered' },
    pl: {
      one: 'Odpowiedziała {{count}} osoba',
      few: 'Odpowiedziały {{count}} osoby',
      many: 'Odpowiedziało {{count}} osób',
    },
  },
  nonRespondents: { en: 'Not answered yet', pl: 'Bez odpowiedzi' },
  personCount: {
    en: { one: '{{count}} person', other: '{{count}} people' },
    pl: { one: '{{count}} osoba', few: '{{count}} osoby', many: '{{count}} osób' },
  },
  everyoneAnswered: { en: 'Everyone has answered', pl: 'Mamy odpowiedzi od wszystkich' },
  noLogin: { en: 'No account', pl: 'Bez konta' },
  recordAnswers: { en: 'Record answers: {{name}}', pl: 'Wpisz odpowiedzi: {{name}}' },
});
