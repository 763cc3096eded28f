import type { ChargeTotals } from '@attendance/contract';
import { useFormatters } from '../../../i18n/useFormatters';
import { showToast } from '../../../ui/overlay/overlayStore';
import { useAdminBillingMessages } from './messages';

export function useIssuedChargesToast(): (issued: ChargeTotals) => void {
  const t = useAdminBillingMessages();
  const { formatAmount } = useFormatters();
  return ({ chargeCount, totalAmount }) =>
    showToast(t('chargesIssued', { count: chargeCount, amount: formatAmount(totalAmount) }));
}
