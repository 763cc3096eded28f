import { guardianLinkInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiWrite } from '../../../api/useApiWrite';
import { SwitchField } from '../../../ui/form/ChoiceFields';
import { FormDialog } from '../../../ui/form/FormDialog';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Text } from '../../../ui/Text';
import { isInvitableChoice, NEW_GUARDIAN } from './guardianChoice';
import { GuardianChoiceFields } from './GuardianChoiceFields';
import { useGuardiansMessages } from './messages';

export function LinkGuardianDialog({
  childId,
  onClose,
}: {
  childId: string;
  onClose: () => void;
}): ReactElement {
  const t = useGuardiansMessages();
  const write = useApiWrite();
  const form = useSchemaForm({
    schema: guardianLinkInput,
    defaultValues: { guardian: NEW_GUARDIAN, sendsInvitation: true },
    onSubmit: async (values) => {
      await write('linkGuardian', { childId, ...values });
      onClose();
    },
  });
  const choice = useWatch({ control: form.control, name: 'guardian' });
  return (
    <FormDialog title={t('addGuardian')} form={form} onClose={onClose}>
      <Text variant="secondary" color="muted">
        {t('addGuardianHint')}
      </Text>
      <GuardianChoiceFields form={form} name="guardian" />
      {isInvitableChoice(choice) && (
        <SwitchField form={form} name="sendsInvitation" label={t('invite')} hint={t('inviteHint')} />
      )}
    </FormDialog>
  );
}
