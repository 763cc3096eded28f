import type { ApiArgs, BookedTransfer } from '@attendance/contract';
import { hasErrorCode } from '../../../api/apiError';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { joinDetails, joinLines, useFormatters } from '../../../i18n/useFormatters';
import { requestConfirmation } from '../../../ui/overlay/overlayStore';
import { useAdminBillingMessages } from './messages';

/**
 * Returns a function that records a payment, and asks first if a statement may have booked it.
 * The function resolves to false when the admin declines.
 */
export function useRecordPayment(): (payment: ApiArgs<'recordPayment'>) => Promise<boolean> {
  const t = useAdminBillingMessages();
  const common = useCommonMessages();
  const { formatAmount, formatDate } = useFormatters();
  const write = useApiWrite();

  function confirmDifferentPayment({ date, amount, senderName, title }: BookedTransfer): Promise<boolean> {
    const transferText = joinLines(joinDetails(formatDate(date), formatAmount(amount)), senderName, title);
    return requestConfirmation({
      title: t('bookedTransferTitle'),
      message: `${t('bookedTransferMessage')}\n\n${transferText}`,
      confirmLabel: t('recordAnother'),
      cancelLabel: common('back'),
    });
  }

  return async (payment) => {
    try {
      await write('recordPayment', payment);
    } catch (error) {
      if (!hasErrorCode(error, 'transfer_already_booked')) {
        throw error;
      }
      if (!(await confirmDifferentPayment(error.extras.details as BookedTransfer))) {
        return false;
      }
      await write('recordPayment', { ...payment, isDifferentPayment: true });
    }
    return true;
  };
}
