import { useFormatters } from '../../../i18n/useFormatters';
import { useOpenGroupsMessages } from './messages';

export function useMonthlyPriceText(): (price: number) => string {
  const t = useOpenGroupsMessages();
  const { formatAmount } = useFormatters();
  return (price) => (price === 0 ? t('freeOfCharge') : t('monthlyPrice', { amount: formatAmount(price) }));
}
