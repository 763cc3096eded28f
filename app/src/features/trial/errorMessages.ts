import type { trialErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const trialErrorMessages: Record<keyof typeof trialErrors, Message> = {
  activation_already_requested: {
    en: 'We already have your request. You can send another 24 hours after it.',
    pl: 'Mamy już Twoją prośbę. Kolejną można wysłać po 24 godzinach.',
  },
  school_already_active: { en: 'This school is already active', pl: 'Ta szkoła jest już aktywna' },
};
