import { refundInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { FormDialog } from '../../../ui/form/FormDialog';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Notice } from '../../../ui/Notice';
import { showToast } from '../../../ui/overlay/overlayStore';
import { useAdminBillingMessages } from './messages';
import { PaymentFields } from './PaymentFields';

interface RefundDialogProps {
  guardianId: string;
  creditAmount: number;
  onClose: () => void;
}

export function RefundDialog({ guardianId, creditAmount, onClose }: RefundDialogProps): ReactElement {
  const t = useAdminBillingMessages();
  const { formatAmount } = useFormatters();
  const { date } = useSchoolTime();
  const write = useApiWrite();
  const form = useSchemaForm({
    schema: refundInput,
    defaultValues: { amount: creditAmount, method: 'transfer', date },
    onSubmit: async (values) => {
      await write('recordRefund', { guardianId, ...values });
      onClose();
      showToast(t('refundRecorded', { amount: formatAmount(values.amount) }));
    },
  });
  return (
    <FormDialog title={t('recordRefund')} form={form} onClose={onClose}>
      <Notice title={t('refundNotice', { amount: formatAmount(creditAmount) })} message={t('refundHint')} />
      <PaymentFields form={form} />
    </FormDialog>
  );
}
