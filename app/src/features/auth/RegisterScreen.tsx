import { registrationInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useLanguage } from '../../i18n/defineMessages';
import { useScreenNavigation, useScreenParams } from '../../navigation/useScreenNavigation';
import { useServices } from '../../services';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Text } from '../../ui/Text';
import { AlternativeAction } from './AlternativeAction';
import { AuthScreen } from './AuthScreen';
import { useAuthMessages } from './messages';
import { useSessionStart } from './useSessionStart';

export const CREATE_SCHOOL_PATH = '/create-school';

export function RegisterScreen(): ReactElement {
  const t = useAuthMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const { session } = useServices();
  const { replaceScreen } = useScreenNavigation();
  const { next, email } = useScreenParams<'Register'>();
  const startSession = useSessionStart(next);
  const form = useSchemaForm({
    schema: registrationInput,
    defaultValues: { email },
    onSubmit: (registration) => startSession(() => session.register({ ...registration, language })),
  });
  return (
    <AuthScreen title={t('register')}>
      {next === CREATE_SCHOOL_PATH && <Text color="muted">{t('registerForSchool')}</Text>}
      <TextField form={form} name="displayName" kind="name" label={t('fullName')} />
      <TextField form={form} name="email" kind="email" label={common('email')} />
      <TextField
        form={form}
        name="password"
        kind="newPassword"
        label={t('password')}
        hint={t('passwordHint')}
      />
      <SubmitButton form={form} submitLabel={t('register')} />
      <AlternativeAction
        prompt={t('hasAccount')}
        label={t('signIn')}
        onPress={() => replaceScreen('SignIn', { next, email: form.getValues('email') })}
      />
    </AuthScreen>
  );
}
