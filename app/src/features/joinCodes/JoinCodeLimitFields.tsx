import type { Infer, joinCodeInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipsField } from '../../ui/form/ChoiceFields';
import { IntegerField } from '../../ui/form/ParsedField';
import type { SchemaForm } from '../../ui/form/useSchemaForm';
import { useJoinCodesMessages } from './messages';

const VALID_DAY_COUNTS = [7, 30, 90, 365];

interface JoinCodeLimitFieldsProps {
  form: SchemaForm<Infer<typeof joinCodeInput>>;
  validDaysHint?: string;
}

export function JoinCodeLimitFields({ form, validDaysHint }: JoinCodeLimitFieldsProps): ReactElement {
  const t = useJoinCodesMessages();
  const canBeUnlimited = useWatch({ control: form.control, name: 'role' }) === 'guardian';
  return (
    <>
      <ChipsField
        form={form}
        name="validDays"
        label={t('validDays')}
        hint={validDaysHint}
        options={VALID_DAY_COUNTS.map((count) => ({ value: count, label: t('dayCount', { count }) }))}
      />
      <IntegerField
        form={form}
        name="maxUses"
        label={t('maxUses')}
        isOptional={canBeUnlimited}
        hint={canBeUnlimited ? t('unlimitedHint') : undefined}
      />
    </>
  );
}
