import { passwordResetInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { hasErrorCode } from '../../api/apiError';
import { useLanguage } from '../../i18n/defineMessages';
import { useScreenNavigation, useScreenParams } from '../../navigation/useScreenNavigation';
import { useServices } from '../../services';
import { useCaller } from '../../session/useSession';
import { Button } from '../../ui/Button';
import { CheckboxField } from '../../ui/form/ChoiceFields';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/overlay/overlayStore';
import { Text } from '../../ui/Text';
import { AuthScreen } from './AuthScreen';
import { useAuthMessages } from './messages';

export function ResetPasswordScreen(): ReactElement {
  const t = useAuthMessages();
  const { callApi, session } = useServices();
  const language = useLanguage();
  const caller = useCaller();
  const { replaceScreen } = useScreenNavigation();
  const { token } = useScreenParams<'ResetPassword'>();
  const form = useSchemaForm({
    schema: passwordResetInput,
    onSubmit: async (values) => {
      // useApiWrite would refetch with the session that the reset has just ended.
      const { email } = await callApi('resetPassword', { ...values, token, language }, { caller });
      showToast(t('passwordChanged'));
      if (caller.userId) {
        await session.signOut();
      }
      await session.signIn({ email, password: values.newPassword });
    },
  });
  const isAccountReplaced = useWatch({ control: form.control, name: 'isAccountReplaced' }) === true;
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
      <CheckboxField form={form} name="isAccountReplaced" label={t('replaceAccount')} />
      {isAccountReplaced && (
        <>
          <Notice tone="warning" title={t('replaceAccountTitle')} message={t('replaceAccountMessage')} />
          <TextField form={form} name="displayName" kind="name" label={t('fullName')} />
        </>
      )}
      <SubmitButton form={form} submitLabel={t('savePassword')} />
      {hasErrorCode(form.submitError, 'reset_link_invalid') && (
        <Button label={t('sendAgain')} onPress={() => replaceScreen('ForgotPassword')} />
      )}
    </AuthScreen>
  );
}
