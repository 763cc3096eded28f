import { defineMessages } from '../../i18n/defineMessages';

export const useTrialMessages = defineMessages('trial', {
  title: { en: 'Trial and activation', pl: 'Okres próbny i aktywacja' },
  trial: {
    en: { one: '{{count}} day left', other: '{{count}} days left' },
    pl: { one: 'Został {{count}} dzień', few: 'Zostały {{count}} dni', many: 'Zostało {{count}} dni' },
  },
  expired: { en: 'The trial has ended', pl: 'Okres próbny minął' },
  active: { en: 'The school is active', pl: 'Szkoła jest aktywna' },
  trialDetail: {
    en: 'Everything is free until the end of {{date}}. No card is needed.',
    pl: 'Do {{date}} włącznie korzystasz ze wszystkiego za darmo i bez karty.',
  },
  expiredDetail: {
    en: 'Its last day was {{date}}. Your data is safe, and the panel is read-only until the school is activated.',
    pl: 'Ostatni dzień: {{date}}. Dane są bezpieczne, a do czasu aktywacji panel działa tylko do odczytu.',
  },
  activeDetail: {
    en: 'Every feature is available, with no end date.',
    pl: 'Wszystkie funkcje są dostępne bez ograniczeń czasowych.',
  },
  bannerMessage: { en: 'The panel is read-only.', pl: 'Panel działa tylko do odczytu.' },
  bannerAction: { en: 'Activate', pl: 'Aktywuj' },
  requestActivation: { en: 'Request activation', pl: 'Poproś o aktywację' },
  requestHint: { en: 'We will reply to {{email}}.', pl: 'Odpowiemy na adres {{email}}.' },
  message: { en: 'Message', pl: 'Wiadomość' },
  send: { en: 'Send request', pl: 'Wyślij prośbę' },
  requested: { en: 'Request sent: {{time}}', pl: 'Prośbę wysłano: {{time}}' },
  requestedMessage: { en: 'We will be in touch by e-mail.', pl: 'Odezwiemy się e-mailem.' },
  continuing: { en: 'Keeps working after the trial', pl: 'Po okresie próbnym nadal działa' },
  reading: { en: 'Viewing and exporting all data', pl: 'Przeglądanie i eksport wszystkich danych' },
  attendance: {
    en: 'Attendance, absence reports and withdrawals',
    pl: 'Obecności, zgłaszanie nieobecności i rezygnacje',
  },
  payments: { en: 'Payments from guardians', pl: 'Wpłaty od opiekunów' },
  revoking: { en: 'Removing someone’s access', pl: 'Odbieranie dostępu' },
  paused: { en: 'Pauses until activation', pl: 'Czeka na aktywację' },
  editing: { en: 'Editing in the admin panel', pl: 'Edycja w panelu administratora' },
  billing: { en: 'Automatic monthly charges', pl: 'Automatyczne naliczanie opłat' },
  enrolment: { en: 'New enrolment requests', pl: 'Nowe zgłoszenia do grup' },
});
