import { defineMessages } from '../../i18n/defineMessages';

export const usePostsMessages = defineMessages('posts', {
  news: { en: 'Announcement', pl: 'Ogłoszenie' },
  document: { en: 'Document', pl: 'Dokument' },
  event: { en: 'Event', pl: 'Wydarzenie' },
  survey: { en: 'Survey', pl: 'Ankieta' },
  documentFilter: { en: 'Documents', pl: 'Dokumenty' },
  eventFilter: { en: 'Events', pl: 'Wydarzenia' },
  surveyFilter: { en: 'Surveys', pl: 'Ankiety' },
  newsFilter: { en: 'Announcements', pl: 'Ogłoszenia' },
  type: { en: 'Type', pl: 'Rodzaj' },
  emptyTitle: { en: 'No news yet', pl: 'Nie ma jeszcze aktualności' },
  emptyMessage: {
    en: 'Announcements, documents, events and surveys from the school will appear here.',
    pl: 'Tu pojawią się ogłoszenia, dokumenty, wydarzenia i ankiety ze szkoły.',
  },
  adminEmptyTitle: { en: 'Nothing published yet', pl: 'Nie ma jeszcze publikacji' },
  adminEmptyMessage: {
    en: 'Write to everyone or to chosen groups. They get a notification and an e-mail.',
    pl: 'Napisz do wszystkich albo do wybranych grup. Odbiorcy dostaną powiadomienie i e-mail.',
  },
  newPost: { en: 'New post', pl: 'Nowa publikacja' },
  unread: { en: 'New', pl: 'Nowe' },
  edited: { en: 'edited', pl: 'edytowano' },
  withdrawn: { en: 'Withdrawn', pl: 'Wycofano' },
  withdrawnMessage: {
    en: 'Only admins can see this post.',
    pl: 'Tę publikację widzą tylko administratorzy.',
  },
  everyone: { en: 'Everyone', pl: 'Wszyscy' },
  allDay: { en: 'All day', pl: 'Cały dzień' },
  withdraw: { en: 'Withdraw', pl: 'Wycofaj' },
  withdrawTitle: { en: 'Withdraw this post?', pl: 'Wycofać publikację?' },
  withdrawMessage: {
    en: 'Guardians and teachers will no longer see it. E-mails already sent cannot be recalled.',
    pl: 'Opiekunowie i nauczyciele przestaną ją widzieć. Wysłanych e-maili nie da się cofnąć.',
  },
  openExternally: { en: 'Open in the browser', pl: 'Otwórz w przeglądarce' },
  awaitingAnswer: { en: 'Waiting for your answer', pl: 'Czeka na odpowiedź' },
  answered: { en: 'Answered', pl: 'Wypełniono' },
  closed: { en: 'Closed', pl: 'Zamknięta' },
  answerBy: { en: 'Answer by {{date}}', pl: 'Odpowiedzi do {{date}}' },
});
