import { passwordConfirmationInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { setPendingPath } from '../../navigation/pendingPath';
import { useUnsentMarkCount } from '../../offline/useAttendanceQueue';
import { useServices } from '../../services';
import { useAccount } from '../../session/useSession';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/overlay/overlayStore';
import { Text } from '../../ui/Text';
import { usePrivacyMessages } from './messages';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = usePrivacyMessages();
  const write = useApiWrite();
  const { session } = useServices();
  const hasUnsentMarks = useUnsentMarkCount() > 0;
  const isGuardian = useAccount().memberships.some(({ role }) => role === 'guardian');
  const form = useSchemaForm({
    schema: passwordConfirmationInput,
    onSubmit: async (values) => {
      await write('deleteAccount', values);
      setPendingPath(null);
      await session.signOut();
      showToast(t('accountDeleted'));
    },
  });
  return (
    <FormDialog
      title={t('deleteAccountTitle')}
      form={form}
      submitLabel={t('deleteAccount')}
      isDestructive
      onClose={onClose}
    >
      <Text>{t('deleteAccountMessage')}</Text>
      {isGuardian && (
        <Notice tone="warning" title={t('schoolRecordsTitle')} message={t('schoolRecordsMessage')} />
      )}
      {hasUnsentMarks && <Notice tone="warning" title={t('unsentMarks')} />}
      <TextField form={form} name="password" kind="password" label={t('password')} />
    </FormDialog>
  );
}
