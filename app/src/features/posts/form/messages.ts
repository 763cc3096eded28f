import { defineMessages } from '../../../i18n/defineMessages';

export const usePostFormMessages = defineMessages('postForm', {
  editPost: { en: 'Edit post', pl: 'Edytuj publikację' },
  publish: { en: 'Publish', pl: 'Opublikuj' },
  published: { en: 'Published', pl: 'Opublikowano' },
  confirmTitle: { en: 'Publish now?', pl: 'Opublikować?' },
  confirmMessage: {
    en: 'A notification and an e-mail will go to {{recipients}}.',
    pl: 'Powiadomienie i e-mail trafią do {{recipients}}.',
  },
  title: { en: 'Title', pl: 'Tytuł' },
  body: { en: 'Text', pl: 'Treść' },
  audience: { en: 'Audience', pl: 'Odbiorcy' },
  chosenGroups: { en: 'Selected groups', pl: 'Wybrane grupy' },
  reach: { en: 'Reaches {{recipients}}', pl: 'Dotrze do {{recipients}}' },
  recipients: { en: '{{guardians}} and {{teachers}}', pl: '{{guardians}} i {{teachers}}' },
  guardianCount: {
    en: { one: '{{count}} guardian', other: '{{count}} guardians' },
    pl: { one: '{{count}} opiekuna', few: '{{count}} opiekunów', many: '{{count}} opiekunów' },
  },
  teacherCount: {
    en: { one: '{{count}} teacher', other: '{{count}} teachers' },
    pl: { one: '{{count}} nauczyciela', few: '{{count}} nauczycieli', many: '{{count}} nauczycieli' },
  },
  mailOnly: {
    en: 'Without an account, so by e-mail only: {{mailOnlyCount}}.',
    pl: 'Bez konta, więc tylko e-mailem: {{mailOnlyCount}}.',
  },
  unreachable: {
    en: 'With neither an account nor an e-mail, so tell them yourself: {{unreachableCount}}.',
    pl: 'Bez konta i adresu e-mail, do powiadomienia osobiście: {{unreachableCount}}.',
  },
  eventTime: { en: 'Time', pl: 'Godzina' },
  eventPlace: { en: 'Place', pl: 'Miejsce' },
  surveyLastDate: { en: 'Last day to answer', pl: 'Ostatni dzień na odpowiedź' },
  attachment: { en: 'Attachment', pl: 'Załącznik' },
  attachmentHint: { en: 'A PDF or a picture, up to {{max}} MB', pl: 'PDF lub zdjęcie, do {{max}} MB' },
  chooseFile: { en: 'Choose a file', pl: 'Wybierz plik' },
  choosePhoto: { en: 'Add a photo', pl: 'Dodaj zdjęcie' },
  uploadInProgress: {
    en: 'The attachment is still uploading. Try again in a moment.',
    pl: 'Załącznik jeszcze się wysyła. Spróbuj za chwilę.',
  },
  removeFile: { en: 'Remove attachment', pl: 'Usuń załącznik' },
  question: { en: 'Question {{number}}', pl: 'Pytanie {{number}}' },
  option: { en: 'Answer {{number}}', pl: 'Odpowiedź {{number}}' },
  addQuestion: { en: 'Add question', pl: 'Dodaj pytanie' },
  addOption: { en: 'Add answer', pl: 'Dodaj odpowiedź' },
  removeQuestion: { en: 'Remove question {{number}}', pl: 'Usuń pytanie {{number}}' },
  removeOption: { en: 'Remove answer {{number}}', pl: 'Usuń odpowiedź {{number}}' },
  frozenTitle: { en: 'The questions can no longer change', pl: 'Pytań nie można już zmienić' },
  frozenMessage: { en: 'Someone has already answered them.', pl: 'Ankieta ma już pierwsze odpowiedzi.' },
  repeatNotification: { en: 'Notify everyone again', pl: 'Powiadom wszystkich ponownie' },
  repeatNotificationHint: {
    en: 'Otherwise only people added to the audience are notified.',
    pl: 'Bez tego powiadomimy tylko nowych odbiorców.',
  },
});
