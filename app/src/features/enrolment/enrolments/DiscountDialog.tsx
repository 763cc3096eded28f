import { calculateDiscountedPrice, discountInput, type DiscountInput } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiWrite } from '../../../api/useApiWrite';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { FormDialog } from '../../../ui/form/FormDialog';
import { AmountField, IntegerField } from '../../../ui/form/ParsedField';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Notice } from '../../../ui/Notice';
import { useEnrolmentMessages } from '../messages';
import { useMonthlyPriceText } from '../openGroups/useMonthlyPriceText';
import type { EnrolmentDialogProps } from './enrolmentDialogProps';

const DISCOUNT_KINDS = ['discountPercent', 'discountAmount', 'noDiscount'] as const;
type DiscountKind = (typeof DISCOUNT_KINDS)[number];

const NO_DISCOUNT: DiscountInput = { discountPercent: null, discountAmount: null };

export function DiscountDialog({ enrolment, onClose }: EnrolmentDialogProps): ReactElement {
  const t = useEnrolmentMessages();
  const write = useApiWrite();
  const getPriceText = useMonthlyPriceText();
  const { discountPercent, discountAmount } = enrolment;
  const [kind, setKind] = useState<DiscountKind>(
    discountAmount === null ? 'discountPercent' : 'discountAmount',
  );
  const form = useSchemaForm({
    schema: discountInput,
    defaultValues: { discountPercent, discountAmount },
    onSubmit: async (values) => {
      await write('setEnrolmentDiscount', { enrolmentId: enrolment.id, ...values });
      onClose();
    },
  });
  const discount = { ...NO_DISCOUNT, ...useWatch({ control: form.control }) };
  const price = calculateDiscountedPrice(
    enrolment.monthlyPrice,
    discountInput.isValidSync(discount) ? discount : NO_DISCOUNT,
  );

  function changeKind(nextKind: DiscountKind): void {
    if (nextKind !== kind) {
      setKind(nextKind);
      form.reset(NO_DISCOUNT, { keepDefaultValues: true });
    }
  }

  return (
    <FormDialog title={t('discount')} form={form} onClose={onClose}>
      <SegmentedControl
        label={t('discount')}
        options={DISCOUNT_KINDS.map((value) => ({ value, label: t(value) }))}
        value={kind}
        onChange={changeKind}
      />
      {kind === 'discountPercent' && <IntegerField form={form} name={kind} label={t(kind)} unit="%" />}
      {kind === 'discountAmount' && <AmountField form={form} name={kind} label={t(kind)} />}
      <Notice title={`${enrolment.groupName}: ${getPriceText(price)}`} message={t('discountHint')} />
    </FormDialog>
  );
}
