import { passwordResetRequestInput } from '@attendance/contract';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useScreenParams } from '../../navigation/useScreenNavigation';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { EmptyState } from '../../ui/state/EmptyState';
import { Text } from '../../ui/Text';
import { AuthScreen } from './AuthScreen';
import { useAuthMessages } from './messages';

export function ForgotPasswordScreen(): ReactElement {
  const t = useAuthMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const { email } = useScreenParams<'ForgotPassword'>();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useSchemaForm({
    schema: passwordResetRequestInput,
    defaultValues: { email },
    onSubmit: async (values) => {
      await write('requestPasswordReset', values);
      setRecipient(values.email);
    },
  });
  return (
    <AuthScreen title={t('forgotPassword')}>
      {recipient ? (
        <EmptyState
          icon={MailCheck}
          title={t('linkSentTitle')}
          message={t('linkSentMessage', { email: recipient })}
          action={{ label: t('sendAgain'), onPress: () => setRecipient(null) }}
        />
      ) : (
        <>
          <Text color="muted">{t('forgotPasswordHint')}</Text>
          <TextField form={form} name="email" kind="email" label={common('email')} />
          <SubmitButton form={form} submitLabel={t('sendLink')} />
        </>
      )}
    </AuthScreen>
  );
}
