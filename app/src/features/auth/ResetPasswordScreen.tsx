import { newPasswordInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { hasErrorCode } from '../../api/apiError';
import { useScreenNavigation, useScreenParams } from '../../navigation/useScreenNavigation';
import { useServices } from '../../services';
import { useCaller } from '../../session/useSession';
import { Button } from '../../ui/Button';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { showToast } from '../../ui/overlay/overlayStore';
import { Text } from '../../ui/Text';
import { AuthScreen } from './AuthScreen';
import { useAuthMessages } from './messages';

export function ResetPasswordScreen(): ReactElement {
  const t = useAuthMessages();
  const { callApi, session } = useServices();
  const caller = useCaller();
  const { replaceScreen } = useScreenNavigation();
  const { token } = useScreenParams<'ResetPassword'>();
  const form = useSchemaForm({
    schema: newPasswordInput,
    onSubmit: async ({ newPassword }) => {
      // useApiWrite would refetch with the session that the reset has just ended.
      const { email } = await callApi('resetPassword', { token, newPassword }, { caller });
      showToast(t('passwordChanged'));
      if (caller.userId) {
        await session.signOut();
      }
      await session.signIn({ email, password: newPassword });
    },
  });
  return (
    <AuthScreen title={t('resetTitle')}>
      <Text color="muted">{t('resetHint')}</Text>
      <TextField
        form={form}
        name="newPassword"
        kind="newPassword"
        label={t('newPassword')}
        hint={t('passwordHint')}
      />
      <SubmitButton form={form} submitLabel={t('savePassword')} />
      {hasErrorCode(form.submitError, 'reset_link_invalid') && (
        <Button label={t('sendAgain')} onPress={() => replaceScreen('ForgotPassword')} />
      )}
    </AuthScreen>
  );
}
