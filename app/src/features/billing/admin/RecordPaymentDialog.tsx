import { manualPaymentInput, sumUnpaidAmounts, type Charge } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiQuery } from '../../../api/useApiQuery';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { toggleItem } from '../../../ui/controls/toggleItem';
import { FormDialog } from '../../../ui/form/FormDialog';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Section } from '../../../ui/layout/Section';
import { showToast } from '../../../ui/overlay/overlayStore';
import { QueryView } from '../../../ui/state/QueryView';
import { ChargeChecklist } from '../ChargeChecklist';
import { useBillingMessages } from '../messages';
import { useAdminBillingMessages } from './messages';
import { PaymentFields } from './PaymentFields';
import { useRecordPayment } from './useRecordPayment';

interface RecordPaymentDialogProps {
  guardianId: string;
  defaultAmount?: number;
  onClose: () => void;
}

export function RecordPaymentDialog({
  guardianId,
  defaultAmount,
  onClose,
}: RecordPaymentDialogProps): ReactElement {
  const t = useAdminBillingMessages();
  const billingText = useBillingMessages();
  const { formatAmount } = useFormatters();
  const { date } = useSchoolTime();
  const recordPayment = useRecordPayment();
  const query = useApiQuery('getGuardianBilling', { guardianId });
  const form = useSchemaForm({
    schema: manualPaymentInput,
    defaultValues: { amount: defaultAmount, method: 'cash', date, chargeIds: [] },
    onSubmit: async (values) => {
      if (await recordPayment({ guardianId, ...values })) {
        onClose();
        showToast(t('paymentRecorded', { amount: formatAmount(values.amount) }));
      }
    },
  });
  const [amount, chargeIds] = useWatch({ control: form.control, name: ['amount', 'chargeIds'] });
  const surplus = query.data ? amount - query.data.balance.dueAmount : 0;

  function toggleCharge(openCharges: Charge[], chargeId: string): void {
    const sumCharges = (ids: string[]): number =>
      sumUnpaidAmounts(openCharges.filter(({ id }) => ids.includes(id)));
    const selectedIds = toggleItem(chargeIds, chargeId);
    const isAmountSuggested = !amount || amount === defaultAmount || amount === sumCharges(chargeIds);
    form.setValue('chargeIds', selectedIds);
    if (isAmountSuggested && selectedIds.length > 0) {
      form.setValue('amount', sumCharges(selectedIds), { shouldValidate: true });
    } else if (isAmountSuggested) {
      form.resetField('amount');
    }
  }

  return (
    <FormDialog
      title={t('recordPayment')}
      submitLabel={amount > 0 ? t('saveAmount', { amount: formatAmount(amount) }) : undefined}
      form={form}
      onClose={onClose}
    >
      <QueryView query={query}>
        {({ guardianName, openCharges }) => (
          <Section
            title={guardianName}
            description={openCharges.length > 0 ? t('chooseChargesHint') : billingText('allPaid')}
          >
            <ChargeChecklist
              openCharges={openCharges}
              selectedIds={chargeIds}
              onToggle={(chargeId) => toggleCharge(openCharges, chargeId)}
            />
          </Section>
        )}
      </QueryView>
      <PaymentFields
        form={form}
        amountHint={surplus > 0 ? t('surplusHint', { amount: formatAmount(surplus) }) : undefined}
      />
    </FormDialog>
  );
}
