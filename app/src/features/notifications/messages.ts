import { defineMessages } from '../../i18n/defineMessages';

export const useNotificationsMessages = defineMessages('notifications', {
  title: { en: 'Notifications', pl: 'Powiadomienia' },
  unreadLabel: {
    en: 'Notifications, {{unreadCount}} unread',
    pl: 'Powiadomienia, nieprzeczytane: {{unreadCount}}',
  },
  emptyTitle: { en: 'No notifications yet', pl: 'Nie ma jeszcze powiadomień' },
  emptyMessage: {
    en: 'Changed and cancelled classes, enrolment decisions and news will appear here.',
    pl: 'Tu pojawią się zmiany w planie, odwołane zajęcia, decyzje o zapisach i aktualności.',
  },
  markAllSeen: { en: 'Mark all as read', pl: 'Oznacz wszystkie jako przeczytane' },
  markSeen: { en: 'Mark as read: {{title}}', pl: 'Oznacz jako przeczytane: {{title}}' },
  unread: { en: 'New', pl: 'Nowe' },
  moreNotifications: {
    en: { one: '{{count}} more notification', other: '{{count}} more notifications' },
    pl: {
      one: 'Jeszcze {{count}} powiadomienie',
      few: 'Jeszcze {{count}} powiadomienia',
      many: 'Jeszcze {{count}} powiadomień',
    },
  },
  moreChanges: {
    en: { one: '{{count}} more change', other: '{{count}} more changes' },
    pl: {
      one: 'Jeszcze {{count}} zmiana w planie',
      few: 'Jeszcze {{count}} zmiany w planie',
      many: 'Jeszcze {{count}} zmian w planie',
    },
  },
  dismiss: { en: 'Dismiss notification', pl: 'Ukryj powiadomienie' },
  permissionTitle: { en: 'Never miss a cancelled class', pl: 'Nie przegap odwołanych zajęć' },
  permissionMessage: {
    en: 'This device can alert you while the app is open. Changes also come by e-mail.',
    pl: 'To urządzenie może Cię powiadamiać, gdy aplikacja jest otwarta. Zmiany wysyłamy też e-mailem.',
  },
  turnOn: { en: 'Turn on notifications', pl: 'Włącz powiadomienia' },
  unseenTitle: { en: 'Not seen yet', pl: 'Jeszcze nie wiedzą' },
  awareCount: {
    en: 'Guardians who know about the cancellation: {{awareCount}} of {{totalCount}}.',
    pl: 'Opiekunowie, którzy wiedzą o odwołaniu: {{awareCount}} z {{totalCount}}.',
  },
  everyoneAware: {
    en: 'Every family knows about the cancellation',
    pl: 'Wszystkie rodziny wiedzą o odwołaniu',
  },
  informedHint: { en: 'Tick those you have told.', pl: 'Odhacz osoby już powiadomione.' },
  noLogin: { en: 'No account', pl: 'Bez konta' },
  noPhone: { en: 'No phone number', pl: 'Brak numeru telefonu' },
  informed: { en: 'Told by the office', pl: 'Przekazano' },
  markInformed: { en: 'Mark as told: {{name}}', pl: 'Oznacz jako przekazane: {{name}}' },
  unmarkInformed: { en: 'Mark as not told: {{name}}', pl: 'Cofnij oznaczenie: {{name}}' },
});
