import type { makeupsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const makeupsErrorMessages: Record<keyof typeof makeupsErrors, Message> = {
  makeup_unavailable: {
    en: 'This make-up has expired or was cancelled',
    pl: 'To odrabianie wygasło lub zostało anulowane',
  },
  makeup_used: { en: 'The make-up has already been used', pl: 'Odrabianie zostało już wykorzystane' },
  booking_deadline_passed: {
    en: 'A booking can be changed until 2 hours before the class',
    pl: 'Rezerwację można zmienić najpóźniej 2 godziny przed zajęciami',
  },
  slot_unavailable: {
    en: 'This class is no longer available. Choose another.',
    pl: 'Ten termin nie jest już dostępny. Wybierz inny.',
  },
};
