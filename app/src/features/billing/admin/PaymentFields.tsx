import { MANUAL_PAYMENT_METHODS, type Infer, type refundInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { ChipsField } from '../../../ui/form/ChoiceFields';
import { DateField } from '../../../ui/form/DateField';
import { AmountField } from '../../../ui/form/ParsedField';
import { TextField } from '../../../ui/form/TextField';
import type { SchemaForm } from '../../../ui/form/useSchemaForm';
import { useBillingMessages } from '../messages';
import { useAdminBillingMessages } from './messages';

type PaymentValues = Infer<typeof refundInput>;

interface PaymentFieldsProps<Values extends PaymentValues> {
  form: SchemaForm<Values>;
  amountHint?: string;
}

/** The fields that a payment and a refund share. */
export function PaymentFields<Values extends PaymentValues>({
  form,
  amountHint,
}: PaymentFieldsProps<Values>): ReactElement {
  const t = useAdminBillingMessages();
  const common = useCommonMessages();
  const billingText = useBillingMessages();
  const methodOptions = MANUAL_PAYMENT_METHODS.map((value) => ({ value, label: billingText(value) }));
  return (
    <>
      <AmountField form={form} name={'amount' as Path<Values>} label={common('amount')} hint={amountHint} />
      <ChipsField form={form} name={'method' as Path<Values>} label={t('method')} options={methodOptions} />
      <DateField form={form} name={'date' as Path<Values>} label={common('date')} />
      <TextField
        form={form}
        name={'note' as Path<Values>}
        label={t('note')}
        hint={t('noteHint')}
        isOptional
      />
    </>
  );
}
