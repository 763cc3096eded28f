import { INVITATION_VALID_DAYS, STAFF_ROLES, staffInvitationInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { ChipsField } from '../../ui/form/ChoiceFields';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { showToast } from '../../ui/overlay/overlayStore';
import { GroupSelectField } from '../groups/GroupSelectField';
import { useRoleDescription } from '../members/messages';
import { useInvitationsMessages } from './messages';

interface InviteStaffDialogProps {
  defaultGroupId?: string;
  onClose: () => void;
}

export function InviteStaffDialog({ defaultGroupId, onClose }: InviteStaffDialogProps): ReactElement {
  const t = useInvitationsMessages();
  const common = useCommonMessages();
  const getRoleDescription = useRoleDescription();
  const write = useApiWrite();
  const form = useSchemaForm({
    schema: staffInvitationInput,
    defaultValues: { role: 'teacher', groupIds: defaultGroupId ? [defaultGroupId] : null },
    onSubmit: async (values) => {
      await write('inviteStaff', values);
      onClose();
      showToast(t('sent', { email: values.email }));
    },
  });
  const role = useWatch({ control: form.control, name: 'role' });
  return (
    <FormDialog title={t('inviteStaff')} form={form} submitLabel={t('send')} onClose={onClose}>
      <TextField
        form={form}
        name="email"
        kind="email"
        label={common('email')}
        hint={t('emailHint', { dayCount: INVITATION_VALID_DAYS })}
      />
      <ChipsField
        form={form}
        name="role"
        label={common('role')}
        hint={getRoleDescription(role)}
        options={STAFF_ROLES.map((value) => ({ value, label: common(value) }))}
      />
      {role === 'teacher' && (
        <GroupSelectField
          form={form}
          name="groupIds"
          label={common('groups')}
          hint={t('groupsHint')}
          isOptional
          isMultiple
        />
      )}
    </FormDialog>
  );
}
