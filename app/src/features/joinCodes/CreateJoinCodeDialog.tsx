import { JOIN_CODE_DEFAULTS, joinCodeInput, ROLES, type Role } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { FormDialog } from '../../ui/form/FormDialog';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { GroupSelectField } from '../groups/GroupSelectField';
import { useRoleDescription } from '../members/messages';
import { JoinCodeLimitFields } from './JoinCodeLimitFields';
import { useJoinCodesMessages } from './messages';

interface CreateJoinCodeDialogProps {
  onCreated: (joinCodeId: string) => void;
  onClose: () => void;
}

export function CreateJoinCodeDialog({ onCreated, onClose }: CreateJoinCodeDialogProps): ReactElement {
  const t = useJoinCodesMessages();
  const common = useCommonMessages();
  const getRoleDescription = useRoleDescription();
  const write = useApiWrite();
  const form = useSchemaForm({
    schema: joinCodeInput,
    defaultValues: { role: 'guardian', ...JOIN_CODE_DEFAULTS.guardian },
    onSubmit: async (values) => {
      const { id } = await write('createJoinCode', values);
      onClose();
      onCreated(id);
    },
  });
  const role = useWatch({ control: form.control, name: 'role' });

  function selectRole(selectedRole: Role): void {
    form.setValue('role', selectedRole);
    form.setValue('validDays', JOIN_CODE_DEFAULTS[selectedRole].validDays);
    form.setValue('maxUses', JOIN_CODE_DEFAULTS[selectedRole].maxUses);
  }

  return (
    <FormDialog title={t('newCode')} form={form} submitLabel={t('create')} onClose={onClose}>
      <FieldFrame form={form} name="role" label={common('role')} hint={getRoleDescription(role)}>
        {() => (
          <SegmentedControl
            label={common('role')}
            options={ROLES.map((value) => ({ value, label: common(value) }))}
            value={role}
            onChange={selectRole}
          />
        )}
      </FieldFrame>
      {role !== 'admin' && (
        <GroupSelectField
          form={form}
          name="groupId"
          label={common('group')}
          hint={t(`${role}GroupHint`)}
          isOptional
        />
      )}
      <JoinCodeLimitFields form={form} />
    </FormDialog>
  );
}
