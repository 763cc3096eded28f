import { DEFAULT_MAKEUP_WINDOW_DAYS, groupInput, type GroupSummary } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useFormatters } from '../../i18n/useFormatters';
import { useSchoolTime } from '../../session/useSchoolTime';
import { DateField } from '../../ui/form/DateField';
import { FormDialog } from '../../ui/form/FormDialog';
import { AmountField, IntegerField } from '../../ui/form/ParsedField';
import { SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Columns } from '../../ui/layout/Columns';
import { requestConfirmation } from '../../ui/overlay/overlayStore';
import { useGroupsMessages } from './messages';

interface GroupFormDialogProps {
  group?: GroupSummary;
  onCreated?: (groupId: string) => void;
  onClose: () => void;
}

export function GroupFormDialog({ group, onCreated, onClose }: GroupFormDialogProps): ReactElement {
  const t = useGroupsMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const { formatDate } = useFormatters();
  const today = useSchoolTime().date;
  const { data: teachers = [] } = useApiQuery('listTeachers', {});

  async function confirmLastDate(lastDate: string | null): Promise<boolean> {
    if (!group || lastDate === null || (group.lastDate !== null && lastDate >= group.lastDate)) {
      return true;
    }
    return requestConfirmation({
      title: t('earlierEndTitle', { date: formatDate(lastDate) }),
      message: t('earlierEndMessage'),
      confirmLabel: t('earlierEndConfirmation'),
    });
  }

  const form = useSchemaForm({
    schema: groupInput,
    defaultValues: group ?? { firstDate: today, makeupWindowDays: DEFAULT_MAKEUP_WINDOW_DAYS },
    onSubmit: async (values) => {
      if (!(await confirmLastDate(values.lastDate))) {
        return;
      }
      if (group) {
        await write('updateGroup', { groupId: group.id, ...values });
      } else {
        const { id } = await write('createGroup', values);
        onCreated?.(id);
      }
      onClose();
    },
  });
  const teacherOptions = [
    { value: null, label: t('noTeacher') },
    ...teachers.map((teacher) => ({ value: teacher.id, label: teacher.name })),
  ];
  return (
    <FormDialog title={t(group ? 'editGroup' : 'addGroup')} form={form} onClose={onClose}>
      <TextField form={form} name="name" label={common('name')} />
      <Columns minColumnWidth={130}>
        <IntegerField form={form} name="capacity" label={common('capacity')} />
        <AmountField
          form={form}
          name="monthlyPrice"
          label={t('monthlyPrice')}
          hint={group && t('priceChangeHint')}
        />
      </Columns>
      <SelectField form={form} name="teacherId" label={common('teacher')} options={teacherOptions} />
      <Columns minColumnWidth={200}>
        <DateField form={form} name="firstDate" label={common('firstDate')} />
        <DateField form={form} name="lastDate" label={common('lastDate')} isOptional />
      </Columns>
      <Columns minColumnWidth={200}>
        <IntegerField
          form={form}
          name="makeupWindowDays"
          label={t('makeupWindow')}
          hint={t('makeupWindowHint')}
          unit={t('daysUnit')}
        />
        <TextField form={form} name="category" label={t('category')} hint={t('categoryHint')} isOptional />
      </Columns>
    </FormDialog>
  );
}
