import type { paymentsErrors } from '@attendance/contract';
import type { Message } from '../../i18n/defineMessages';

export const paymentsErrorMessages: Record<keyof typeof paymentsErrors, Message> = {
  operator_unavailable: { en: 'Payment operator unavailable', pl: 'Operator płatności jest niedostępny' },
  operator_keys_rejected: {
    en: 'The operator refused these keys. Check them and their environment.',
    pl: 'Operator odrzucił te klucze. Sprawdź je oraz wybrane środowisko.',
  },
  operator_not_configured: {
    en: 'The school does not take payments through this operator',
    pl: 'Szkoła nie przyjmuje płatności przez tego operatora',
  },
  sandbox_disabled: {
    en: 'The school already takes real payments, so test keys cannot be used',
    pl: 'Szkoła przyjmuje już prawdziwe płatności, więc nie można użyć kluczy testowych',
  },
  online_payment_too_large: {
    en: 'One online payment can be at most 100,000 PLN. Choose fewer charges.',
    pl: 'Jedna płatność online może wynosić najwyżej 100 000 zł. Wybierz mniej opłat.',
  },
};
