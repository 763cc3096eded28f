import { formatDate } from '../../core/formatDate';
import type { Language } from '../../core/language';
import type { Charge, Payment } from './shapes';

export const OPENING_BALANCE_TITLES: Record<Language, string> = {
  pl: 'Saldo początkowe',
  en: 'Opening balance',
};

export function formatChargeTitle(
  charge: Pick<Charge, 'kind' | 'description' | 'groupName' | 'month'>,
  language: Language,
): string {
  switch (charge.kind) {
    case 'monthly':
      return `${charge.groupName} · ${formatDate(charge.month, 'month', language)}`;
    case 'opening_balance':
      return OPENING_BALANCE_TITLES[language];
    case 'single':
      return charge.description;
  }
}

export function sumUnpaidAmounts(openCharges: readonly Pick<Charge, 'amount' | 'paidAmount'>[]): number {
  return openCharges.reduce((total, { amount, paidAmount }) => total + amount - paidAmount, 0);
}

/** Real money that an operator confirmed is corrected by a refund, never by voiding. */
export function isPaymentVoidable(payment: Pick<Payment, 'method' | 'status' | 'isSandbox'>): boolean {
  return payment.method !== 'online' || payment.status !== 'succeeded' || payment.isSandbox;
}
