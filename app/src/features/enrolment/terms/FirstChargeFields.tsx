import { calculateRemainingShare, type EnrolmentTerms, type FirstChargePreview } from '@attendance/contract';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { capitalizeText, useFormatters } from '../../../i18n/useFormatters';
import { Chips } from '../../../ui/controls/Chips';
import { AmountField } from '../../../ui/form/ParsedField';
import { SelectField } from '../../../ui/form/SelectField';
import type { SchemaForm } from '../../../ui/form/useSchemaForm';
import { Columns } from '../../../ui/layout/Columns';
import { Stack } from '../../../ui/layout/Stack';
import { useEnrolmentMessages } from '../messages';

interface FirstChargeFieldsProps {
  form: SchemaForm<EnrolmentTerms>;
  preview: FirstChargePreview;
  /** The monthly price after the discount. */
  price: number;
}

export function FirstChargeFields({ form, preview, price }: FirstChargeFieldsProps): ReactElement {
  const t = useEnrolmentMessages();
  const { formatAmount, formatDate } = useFormatters();
  const { control, setValue } = form;
  const [month, amount] = useWatch({ control, name: ['month', 'amount'] });

  useEffect(() => setValue('month', preview.firstMonth), [setValue, preview.firstMonth]);
  // A share applies to one month, so another month starts from the full price.
  useEffect(() => setValue('amount', price), [setValue, price, month]);

  const {
    classCount = 0,
    remainingClassCount = 0,
    isCharged,
  } = preview.months.find((option) => option.month === month) ?? {};
  const share = calculateRemainingShare(price, { classCount, remainingClassCount });
  return (
    <Stack gap="xs">
      <Columns minColumnWidth={150}>
        <SelectField
          form={form}
          name="month"
          label={t('chargeMonth')}
          hint={isCharged ? t('alreadyCharged') : undefined}
          options={preview.months.map((option) => ({
            value: option.month,
            label: capitalizeText(formatDate(option.month, 'month')),
          }))}
        />
        {!isCharged && <AmountField form={form} name="amount" label={t('firstCharge')} />}
      </Columns>
      {!isCharged && share < price && (
        <Chips
          label={t('firstCharge')}
          options={[
            { value: price, label: t('fullPrice') },
            {
              value: share,
              label: t('share', { remainingClassCount, classCount, amount: formatAmount(share) }),
            },
          ]}
          value={amount}
          onChange={(value) => setValue('amount', value, { shouldValidate: true })}
        />
      )}
    </Stack>
  );
}
