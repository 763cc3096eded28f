import { activationRequestInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useAccount } from '../../session/useSession';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Text } from '../../ui/Text';
import { useTrialMessages } from './messages';

export function ActivationDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTrialMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const { email, phone } = useAccount();
  const form = useSchemaForm({
    schema: activationRequestInput,
    defaultValues: { phone },
    onSubmit: async (values) => {
      await write('requestActivation', values);
      onClose();
    },
  });
  return (
    <FormDialog title={t('requestActivation')} form={form} submitLabel={t('send')} onClose={onClose}>
      <Text color="muted">{t('requestHint', { email })}</Text>
      <TextField form={form} name="phone" kind="phone" label={common('phone')} isOptional />
      <TextField form={form} name="message" kind="multiline" label={t('message')} isOptional />
    </FormDialog>
  );
}
