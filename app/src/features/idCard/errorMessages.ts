import type { idCardErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const idCardErrorMessages: Record<keyof typeof idCardErrors, Message> = {
  id_code_unrecognised: { en: 'This code is not an ID card', pl: 'Ten kod nie jest legitymacją' },
  id_code_altered: { en: 'This code has been altered', pl: 'Ten kod został zmieniony' },
  id_code_revoked: {
    en: 'This code is from before a password change. Ask the person to open their card while online.',
    pl: 'To kod sprzed zmiany hasła. Poproś o otwarcie legitymacji z włączonym internetem.',
  },
  id_code_other_day: {
    en: 'This code is for another day. Ask the person to open their card in the app.',
    pl: 'To kod z innego dnia. Poproś o otwarcie legitymacji w aplikacji.',
  },
  id_code_other_school: { en: 'This card is from another school', pl: 'To legitymacja innej szkoły' },
  id_holder_not_member: {
    en: 'This person is no longer a member of the school',
    pl: 'Ta osoba nie należy już do szkoły',
  },
};
