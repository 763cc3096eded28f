import { addDays, singleChargeInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { ChipsField } from '../../../ui/form/ChoiceFields';
import { DateField } from '../../../ui/form/DateField';
import { FormDialog } from '../../../ui/form/FormDialog';
import { AmountField } from '../../../ui/form/ParsedField';
import { TextField } from '../../../ui/form/TextField';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Columns } from '../../../ui/layout/Columns';
import { ChildPickerField } from '../../families/ChildPickerField';
import { GroupSelectField } from '../../groups/GroupSelectField';
import { useAdminBillingMessages } from './messages';
import { useIssuedChargesToast } from './useIssuedChargesToast';

const DEFAULT_DAYS_UNTIL_DUE = 7;

interface NewChargeDialogProps {
  onIssued: (dueDate: string) => void;
  onClose: () => void;
}

export function NewChargeDialog({ onIssued, onClose }: NewChargeDialogProps): ReactElement {
  const t = useAdminBillingMessages();
  const common = useCommonMessages();
  const { date } = useSchoolTime();
  const write = useApiWrite();
  const showIssuedCharges = useIssuedChargesToast();
  const form = useSchemaForm({
    schema: singleChargeInput,
    defaultValues: { target: 'child', dueDate: addDays(date, DEFAULT_DAYS_UNTIL_DUE) },
    onSubmit: async (values) => {
      const issued = await write('createCharges', values);
      onClose();
      onIssued(values.dueDate);
      showIssuedCharges(issued);
    },
  });
  const isForGroup = useWatch({ control: form.control, name: 'target' }) === 'group';
  const targetOptions = [
    { value: 'child', label: t('oneChild') },
    { value: 'group', label: t('wholeGroup') },
  ];
  return (
    <FormDialog title={t('newCharge')} submitLabel={t('issueCharge')} form={form} onClose={onClose}>
      <ChipsField form={form} name="target" label={t('chargeTarget')} options={targetOptions} />
      {isForGroup ? (
        <GroupSelectField form={form} name="groupId" label={common('group')} />
      ) : (
        <ChildPickerField form={form} name="childId" label={common('child')} />
      )}
      <TextField
        form={form}
        name="description"
        label={t('description')}
        placeholder={t('descriptionPlaceholder')}
      />
      <Columns minColumnWidth={200} gap="lg">
        <AmountField
          form={form}
          name="amount"
          label={common('amount')}
          hint={isForGroup ? t('amountPerChildHint') : undefined}
        />
        <DateField form={form} name="dueDate" label={t('dueDate')} />
      </Columns>
    </FormDialog>
  );
}
