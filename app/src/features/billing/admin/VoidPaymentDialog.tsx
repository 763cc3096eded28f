import { voidPaymentInput, type Payment } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { useFormatters } from '../../../i18n/useFormatters';
import { FormDialog } from '../../../ui/form/FormDialog';
import { TextField } from '../../../ui/form/TextField';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { showToast } from '../../../ui/overlay/overlayStore';
import { Text } from '../../../ui/Text';
import { useAdminBillingMessages } from './messages';

interface VoidPaymentDialogProps {
  payment: Payment;
  onVoided: () => void;
  onClose: () => void;
}

export function VoidPaymentDialog({ payment, onVoided, onClose }: VoidPaymentDialogProps): ReactElement {
  const t = useAdminBillingMessages();
  const { formatAmount } = useFormatters();
  const write = useApiWrite();
  const form = useSchemaForm({
    schema: voidPaymentInput,
    onSubmit: async (values) => {
      await write('voidPayment', { paymentId: payment.id, ...values });
      onVoided();
      showToast(t('paymentVoided'));
    },
  });
  return (
    <FormDialog
      title={t('voidTitle', { amount: formatAmount(payment.amount) })}
      submitLabel={t('void')}
      isDestructive
      form={form}
      onClose={onClose}
    >
      <Text variant="secondary" color="muted">
        {t('voidHint')}
      </Text>
      <TextField form={form} name="reason" label={t('voidReason')} />
    </FormDialog>
  );
}
