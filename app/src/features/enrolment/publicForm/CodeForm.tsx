import { enrolmentCodeInput } from '@attendance/contract';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { defineApiQuery } from '../../../api/defineApiQuery';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { useServices } from '../../../services';
import { useCaller } from '../../../session/useSession';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { TextField } from '../../../ui/form/TextField';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Stack } from '../../../ui/layout/Stack';
import { Text } from '../../../ui/Text';
import { usePublicFormMessages } from './messages';

export function CodeForm(): ReactElement {
  const t = usePublicFormMessages();
  const { callApi } = useServices();
  const caller = useCaller();
  const queryClient = useQueryClient();
  const { setParams } = useScreenNavigation();
  const form = useSchemaForm({
    schema: enrolmentCodeInput,
    onSubmit: async (values) => {
      const query = defineApiQuery(callApi, ['getPublicEnrolmentForm', values, caller]);
      await queryClient.fetchQuery({ ...query, networkMode: 'always' });
      setParams(values);
    },
  });
  return (
    <Stack gap="lg">
      <Text color="muted">{t('codeIntro')}</Text>
      <TextField form={form} name="code" kind="code" label={t('code')} />
      <SubmitButton form={form} submitLabel={t('showGroups')} />
    </Stack>
  );
}
