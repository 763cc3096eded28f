import { guardianInput, type Guardian } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { FormDialog } from '../../../ui/form/FormDialog';
import { TextField } from '../../../ui/form/TextField';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Notice } from '../../../ui/Notice';
import { useGuardiansMessages } from './messages';

export function EditGuardianDialog({
  guardian,
  onClose,
}: {
  guardian: Guardian;
  onClose: () => void;
}): ReactElement {
  const t = useGuardiansMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const form = useSchemaForm({
    schema: guardianInput,
    defaultValues: guardian,
    onSubmit: async (values) => {
      await write('updateGuardian', { guardianId: guardian.id, ...values });
      onClose();
    },
  });
  return (
    <FormDialog title={t('editGuardian')} form={form} onClose={onClose}>
      <TextField form={form} name="name" kind="name" label={t('guardianName')} />
      <TextField form={form} name="phone" kind="phone" label={common('phone')} isOptional />
      {guardian.loginStatus === 'active' ? (
        <Notice tone="neutral" title={t('loginEmailNotice', { email: guardian.email ?? '' })} />
      ) : (
        <TextField form={form} name="email" kind="email" label={common('email')} isOptional />
      )}
    </FormDialog>
  );
}
