import { defineMessages } from '../../../i18n/defineMessages';

export const usePreviewMessages = defineMessages('preview', {
  title: { en: 'Guardian preview', pl: 'Podgląd opiekuna' },
  introduction: {
    en: 'See the app as a guardian sees it, even if they have no account. Nothing can be changed or marked as read.',
    pl: 'Zobacz aplikację oczami opiekuna, nawet jeśli nie ma konta. W podglądzie niczego nie zmienisz ani nie oznaczysz jako przeczytane.',
  },
  banner: { en: 'Preview: {{name}}', pl: 'Podgląd: {{name}}' },
  readOnly: { en: 'Read-only', pl: 'Tylko do odczytu' },
  exit: { en: 'Exit', pl: 'Zakończ' },
  exitPreview: { en: 'Exit preview', pl: 'Zakończ podgląd' },
});
