import { classCancellationInput, type ManagedClass } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { FormDialog } from '../../../ui/form/FormDialog';
import { TextField } from '../../../ui/form/TextField';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { List } from '../../../ui/list/List';
import { Notice } from '../../../ui/Notice';
import { ClassRow } from '../ClassRow';
import { useEditingMessages } from './messages';

export function CancelClassDialog({
  item,
  onClose,
}: {
  item: ManagedClass;
  onClose: () => void;
}): ReactElement {
  const t = useEditingMessages();
  const write = useApiWrite();
  const hasEnded = item.endsAt <= useSchoolTime().instant;
  const form = useSchemaForm({
    schema: classCancellationInput,
    onSubmit: async (values) => {
      await write('cancelClass', { classId: item.id, ...values });
      onClose();
    },
  });
  return (
    <FormDialog
      title={t('cancelClass')}
      submitLabel={t('cancelClass')}
      isDestructive
      form={form}
      onClose={onClose}
    >
      <List>
        <ClassRow item={item} showsDate />
      </List>
      <TextField
        form={form}
        name="reason"
        label={t('reason')}
        placeholder={t('reasonPlaceholder')}
        isOptional
      />
      {!hasEnded && (
        <Notice
          title={t('notificationHint')}
          message={item.guestCount > 0 ? t('makeupsReturnedHint') : null}
        />
      )}
    </FormDialog>
  );
}
