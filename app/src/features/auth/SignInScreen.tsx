import { signInInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useScreenNavigation, useScreenParams } from '../../navigation/useScreenNavigation';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Stack } from '../../ui/layout/Stack';
import { AlternativeAction } from './AlternativeAction';
import { AuthScreen } from './AuthScreen';
import { useAuthMessages } from './messages';
import { useSessionStart } from './useSessionStart';

export function SignInScreen(): ReactElement {
  const t = useAuthMessages();
  const common = useCommonMessages();
  const { session } = useServices();
  const { openScreen, replaceScreen } = useScreenNavigation();
  const { next, email } = useScreenParams<'SignIn'>();
  const startSession = useSessionStart(next);
  const form = useSchemaForm({
    schema: signInInput,
    defaultValues: { email },
    onSubmit: (credentials) => startSession(() => session.signIn(credentials)),
  });
  return (
    <AuthScreen title={t('signIn')}>
      <TextField form={form} name="email" kind="email" label={common('email')} />
      <TextField form={form} name="password" kind="password" label={t('password')} />
      <SubmitButton form={form} submitLabel={t('signIn')} />
      <Stack gap="none">
        <Button
          variant="plain"
          label={t('forgotPassword')}
          onPress={() => openScreen('ForgotPassword', { email: form.getValues('email') })}
        />
        <AlternativeAction
          prompt={t('noAccount')}
          label={t('register')}
          onPress={() => replaceScreen('Register', { next, email: form.getValues('email') })}
        />
      </Stack>
    </AuthScreen>
  );
}
