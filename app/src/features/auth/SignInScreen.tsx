import { signInInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { isConnectionError } from '../../api/apiError';
import { UserFacingError } from '../../i18n/useErrorText';
import { setPendingPath } from '../../navigation/pendingPath';
import { useScreenParams } from '../../navigation/useScreenNavigation';
import { useServices } from '../../services';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Stack } from '../../ui/layout/Stack';
import { Screen } from '../../ui/screen/Screen';
import { useAuthMessages } from './messages';

export function SignInScreen(): ReactElement {
  const t = useAuthMessages();
  const { session } = useServices();
  const { next } = useScreenParams<'SignIn'>();
  const form = useSchemaForm({
    schema: signInInput,
    onSubmit: async (credentials) => {
      if (next) {
        setPendingPath(next);
      }
      try {
        await session.signIn(credentials);
      } catch (error) {
        throw isConnectionError(error) ? new UserFacingError(t('signInUnavailable')) : error;
      }
    },
  });
  return (
    <Screen title={t('signIn')}>
      <Stack gap="lg">
        <TextField form={form} name="email" kind="email" label={t('email')} />
        <TextField form={form} name="password" kind="password" label={t('password')} />
        <SubmitButton form={form} submitLabel={t('signIn')} />
      </Stack>
    </Screen>
  );
}
