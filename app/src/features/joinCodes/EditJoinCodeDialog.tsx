import { joinCodeInput, type JoinCode } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { FormDialog } from '../../ui/form/FormDialog';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { JoinCodeLimitFields } from './JoinCodeLimitFields';
import { useJoinCodesMessages } from './messages';

interface EditJoinCodeDialogProps {
  joinCode: JoinCode;
  onClose: () => void;
}

export function EditJoinCodeDialog({ joinCode, onClose }: EditJoinCodeDialogProps): ReactElement {
  const t = useJoinCodesMessages();
  const write = useApiWrite();
  const form = useSchemaForm({
    schema: joinCodeInput,
    defaultValues: { role: joinCode.role, maxUses: joinCode.maxUses },
    onSubmit: async ({ validDays, maxUses }) => {
      await write('updateJoinCode', { joinCodeId: joinCode.id, validDays, maxUses });
      onClose();
    },
  });
  return (
    <FormDialog title={joinCode.code} form={form} onClose={onClose}>
      <JoinCodeLimitFields form={form} validDaysHint={t('renewalHint')} />
    </FormDialog>
  );
}
