import { defineMessages } from '../../i18n/defineMessages';

export const useInvitationsMessages = defineMessages('invitations', {
  inviteStaff: { en: 'Invite staff', pl: 'Zaproś do zespołu' },
  emailHint: {
    en: 'We will send a link that works once, for {{dayCount}} days.',
    pl: 'Wyślemy jednorazowy link, ważny przez {{dayCount}} dni.',
  },
  groupsHint: {
    en: 'On accepting, this person takes the chosen groups that have no teacher.',
    pl: 'Po przyjęciu zaproszenia ta osoba obejmie wybrane grupy, o ile nie mają nauczyciela.',
  },
  send: { en: 'Send invitation', pl: 'Wyślij zaproszenie' },
  sent: { en: 'Invitation sent to {{email}}', pl: 'Wysłano zaproszenie na adres {{email}}' },
  validUntil: { en: 'Invited, valid until {{date}}', pl: 'Zaproszenie ważne do {{date}}' },
  expired: { en: 'Invitation expired', pl: 'Zaproszenie wygasło' },
  revoke: { en: 'Revoke invitation', pl: 'Wycofaj zaproszenie' },
});
