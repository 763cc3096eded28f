import { field, type GroupChoice, type ImportedGroup, type Infer } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { object } from 'yup';
import { FormDialog } from '../../../ui/form/FormDialog';
import { AmountField } from '../../../ui/form/ParsedField';
import { SelectField } from '../../../ui/form/SelectField';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { useGroupOptions } from '../../groups/useGroupOptions';
import { usePreviewMessages } from './messages';

const groupChoiceSchema = object({
  groupId: field.optional(field.id),
  monthlyPrice: field.price.when('groupId', { is: Boolean, then: (schema) => schema.notRequired().strip() }),
});

interface GroupChoiceDialogProps {
  group: ImportedGroup;
  onChoose: (choice: GroupChoice) => void;
  onClose: () => void;
}

export function GroupChoiceDialog({ group, onChoose, onClose }: GroupChoiceDialogProps): ReactElement {
  const t = usePreviewMessages();
  const groupOptions = useGroupOptions();
  const form = useSchemaForm<Infer<typeof groupChoiceSchema>>({
    schema: group.canCreate ? groupChoiceSchema : groupChoiceSchema.shape({ groupId: field.id }),
    defaultValues: {
      groupId: group.target?.id ?? null,
      monthlyPrice: group.target?.monthlyPrice ?? undefined,
    },
    onSubmit: async ({ groupId, monthlyPrice }) => {
      onChoose(groupId ? { groupId } : { monthlyPrice });
      onClose();
    },
  });
  const selectedGroupId = useWatch({ control: form.control, name: 'groupId' });
  return (
    <FormDialog title={group.name} form={form} onClose={onClose}>
      <SelectField
        form={form}
        name="groupId"
        label={t('targetGroup')}
        options={group.canCreate ? [{ value: null, label: t('newGroup') }, ...groupOptions] : groupOptions}
      />
      {group.canCreate && selectedGroupId === null && (
        <AmountField form={form} name="monthlyPrice" label={t('monthlyPrice')} />
      )}
    </FormDialog>
  );
}
