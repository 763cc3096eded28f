import { moveInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { joinDetails } from '../../../i18n/useFormatters';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { DateField } from '../../../ui/form/DateField';
import { FormDialog } from '../../../ui/form/FormDialog';
import { SelectField } from '../../../ui/form/SelectField';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Section } from '../../../ui/layout/Section';
import { useGroupOptions } from '../../groups/useGroupOptions';
import { useEnrolmentMessages } from '../messages';
import type { EnrolmentDialogProps } from './enrolmentDialogProps';

export function MoveDialog({ enrolment, onClose }: EnrolmentDialogProps): ReactElement {
  const t = useEnrolmentMessages();
  const write = useApiWrite();
  const groupOptions = useGroupOptions().filter(({ value }) => value !== enrolment.groupId);
  const form = useSchemaForm({
    schema: moveInput,
    defaultValues: { firstDate: useSchoolTime().date },
    onSubmit: async (values) => {
      await write('moveEnrolment', { enrolmentId: enrolment.id, ...values });
      onClose();
    },
  });
  return (
    <FormDialog title={t('moveToGroup')} form={form} submitLabel={t('move')} onClose={onClose}>
      <Section title={joinDetails(enrolment.childName, enrolment.groupName)} description={t('moveHint')} />
      <SelectField form={form} name="groupId" label={t('newGroup')} options={groupOptions} />
      <DateField form={form} name="firstDate" label={t('moveDate')} />
    </FormDialog>
  );
}
