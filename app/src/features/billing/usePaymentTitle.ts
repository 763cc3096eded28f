import { OPERATOR_NAMES, type Payment } from '@attendance/contract';
import { joinDetails } from '../../i18n/useFormatters';
import { useBillingMessages } from './messages';

/** Returns a function that names a payment by its method, such as "PayU" or "Refund · Cash". */
export function usePaymentTitle(): (payment: Payment) => string {
  const t = useBillingMessages();
  return ({ amount, method, provider }) =>
    joinDetails(amount < 0 && t('refund'), provider ? OPERATOR_NAMES[provider] : t(method));
}
