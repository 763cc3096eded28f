import { substituteInput, type ManagedClass } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { DateField } from '../../../ui/form/DateField';
import { FormDialog } from '../../../ui/form/FormDialog';
import { SelectField } from '../../../ui/form/SelectField';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { useClashConfirmation } from '../useClashConfirmation';
import { useEditingMessages } from './messages';

export function SubstituteDialog({
  item,
  onClose,
}: {
  item: ManagedClass;
  onClose: () => void;
}): ReactElement {
  const t = useEditingMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const runWithClashConfirmation = useClashConfirmation();
  const { data: teachers = [] } = useApiQuery('listTeachers', {});
  const form = useSchemaForm({
    schema: substituteInput,
    defaultValues: { teacherId: item.hasSubstitute ? item.teacherId : null, lastDate: null },
    onSubmit: (values) =>
      runWithClashConfirmation(async (allowsClashes) => {
        await write('setSubstitute', { classId: item.id, ...values, allowsClashes });
        onClose();
      }),
  });
  const teacherOptions = teachers
    .filter(({ id }) => id !== item.groupTeacherId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FormDialog title={t('substitute')} form={form} onClose={onClose}>
      <SelectField
        form={form}
        name="teacherId"
        label={common('teacher')}
        options={[{ value: null, label: t('noSubstitute') }, ...teacherOptions]}
      />
      <DateField
        form={form}
        name="lastDate"
        label={t('lastDate')}
        hint={t('substituteUntilHint')}
        isOptional
      />
    </FormDialog>
  );
}
