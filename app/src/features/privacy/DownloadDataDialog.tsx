import { passwordConfirmationInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useServices } from '../../services';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Text } from '../../ui/Text';
import { usePrivacyMessages } from './messages';

export function DownloadDataDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = usePrivacyMessages();
  const write = useApiWrite();
  const { platform } = useServices();
  const form = useSchemaForm({
    schema: passwordConfirmationInput,
    onSubmit: async (values) => {
      await platform.files.saveFile(await write('exportOwnData', values));
      onClose();
    },
  });
  return (
    <FormDialog title={t('download')} form={form} submitLabel={t('confirmDownload')} onClose={onClose}>
      <Text color="muted">{t('downloadHint')}</Text>
      <TextField form={form} name="password" kind="password" label={t('password')} />
    </FormDialog>
  );
}
