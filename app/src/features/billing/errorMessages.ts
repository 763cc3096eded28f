import type { billingErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const billingErrorMessages: Record<keyof typeof billingErrors, Message> = {
  nothing_to_pay: {
    en: 'These charges have already been paid or cancelled.',
    pl: 'Te należności są już opłacone lub anulowane.',
  },
  no_children_to_charge: {
    en: 'No child is enrolled in this group.',
    pl: 'Do tej grupy nie jest zapisane żadne dziecko.',
  },
  online_payment_not_voidable: {
    en: 'A confirmed online payment cannot be voided. Record a refund instead.',
    pl: 'Potwierdzonej płatności online nie można unieważnić. Zamiast tego zapisz zwrot.',
  },
  refund_exceeds_credit: {
    en: 'A refund cannot exceed the credit. Cancel the paid charge first.',
    pl: 'Zwrot nie może przekroczyć nadpłaty. Najpierw anuluj opłaconą należność.',
  },
  payment_already_refunded: {
    en: 'This money has been refunded. Void the refund first.',
    pl: 'Te pieniądze zostały już zwrócone. Najpierw unieważnij zwrot.',
  },
};
