import { passwordChangeInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { showToast } from '../../ui/overlay/overlayStore';
import { Text } from '../../ui/Text';
import { useAuthMessages } from '../auth/messages';
import { useAccountMessages } from './messages';

export function ChangePasswordDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useAccountMessages();
  const authText = useAuthMessages();
  const write = useApiWrite();
  const form = useSchemaForm({
    schema: passwordChangeInput,
    onSubmit: async (values) => {
      await write('changePassword', values);
      onClose();
      showToast(authText('passwordChanged'));
    },
  });
  return (
    <FormDialog title={t('changePassword')} form={form} onClose={onClose}>
      <Text color="muted">{t('changePasswordHint')}</Text>
      <TextField form={form} name="currentPassword" kind="password" label={t('currentPassword')} />
      <TextField
        form={form}
        name="newPassword"
        kind="newPassword"
        label={authText('newPassword')}
        hint={authText('passwordHint')}
      />
    </FormDialog>
  );
}
