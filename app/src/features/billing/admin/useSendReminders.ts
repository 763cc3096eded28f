import type { FamilyArrears } from '@attendance/contract';
import { useApiWrite } from '../../../api/useApiWrite';
import { joinDetails } from '../../../i18n/useFormatters';
import { requestConfirmation, showToast } from '../../../ui/overlay/overlayStore';
import { useAdminBillingMessages } from './messages';

/** Returns a function that reminds `family`, or every family in arrears when it is omitted. */
export function useSendReminders(): (family?: FamilyArrears) => Promise<void> {
  const t = useAdminBillingMessages();
  const write = useApiWrite();
  return async (family) => {
    const title = family ? t('remindTitle', { name: family.guardianName }) : t('remindAllTitle');
    const isConfirmed = await requestConfirmation({
      title,
      message: t('remindMessage'),
      confirmLabel: t('send'),
    });
    if (!isConfirmed) {
      return;
    }
    const { sentCount, withoutEmailCount, alreadyRemindedCount } = await write('sendPaymentReminders', {
      guardianId: family?.guardianId,
    });
    showToast(
      joinDetails(
        t('remindersSent', { count: sentCount }),
        withoutEmailCount > 0 && t('withoutEmailCount', { count: withoutEmailCount }),
        alreadyRemindedCount > 0 && t('alreadyRemindedCount', { count: alreadyRemindedCount }),
      ),
    );
  };
}
