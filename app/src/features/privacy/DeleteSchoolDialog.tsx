import { schoolDeletionInput, type SchoolName } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { setPendingPath } from '../../navigation/pendingPath';
import { useServices } from '../../services';
import { selectMembership, useSessionState } from '../../session/useSession';
import { CheckboxField } from '../../ui/form/ChoiceFields';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/overlay/overlayStore';
import { usePrivacyMessages } from './messages';

interface DeleteSchoolDialogProps {
  school: SchoolName;
  onClose: () => void;
}

export function DeleteSchoolDialog({ school, onClose }: DeleteSchoolDialogProps): ReactElement {
  const t = usePrivacyMessages();
  const write = useApiWrite();
  const { session } = useServices();
  const isCurrentSchool = useSessionState(selectMembership)?.schoolId === school.id;
  const form = useSchemaForm({
    schema: schoolDeletionInput,
    onSubmit: async (values) => {
      // Losing the current membership replaces the navigator, possibly before the response arrives.
      setPendingPath(isCurrentSchool ? '/profile/privacy' : null);
      try {
        await write('deleteSchool', { ...values, schoolId: school.id });
      } catch (error) {
        setPendingPath(null);
        throw error;
      }
      await session.reloadAccount();
      onClose();
      showToast(t('schoolDeleted'));
    },
  });
  return (
    <FormDialog
      title={t('deleteSchoolTitle')}
      form={form}
      submitLabel={t('deleteSchool')}
      isDestructive
      onClose={onClose}
    >
      <Notice tone="warning" title={school.name} message={t('deleteSchoolMessage')} />
      <CheckboxField form={form} name="isConfirmed" label={t('irreversibleConfirmation')} />
      <TextField form={form} name="password" kind="password" label={t('password')} />
    </FormDialog>
  );
}
