import { profileInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useAccount } from '../../session/useSession';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { useAuthMessages } from '../auth/messages';
import { useAccountMessages } from './messages';

export function ProfileDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useAccountMessages();
  const common = useCommonMessages();
  const authText = useAuthMessages();
  const write = useApiWrite();
  const { displayName, phone } = useAccount();
  const form = useSchemaForm({
    schema: profileInput,
    defaultValues: { displayName, phone },
    onSubmit: async (values) => {
      await write('updateProfile', values);
      onClose();
    },
  });
  return (
    <FormDialog title={t('editProfile')} form={form} onClose={onClose}>
      <TextField form={form} name="displayName" kind="name" label={authText('fullName')} />
      <TextField
        form={form}
        name="phone"
        kind="phone"
        label={common('phone')}
        hint={t('phoneHint')}
        isOptional
      />
    </FormDialog>
  );
}
