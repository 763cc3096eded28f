import { rejectionInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { FormDialog } from '../../../ui/form/FormDialog';
import { TextField } from '../../../ui/form/TextField';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { showToast } from '../../../ui/overlay/overlayStore';
import { useRequestsMessages } from './messages';

interface RejectDialogProps {
  requestIds: string[];
  onRejected: () => void;
  onClose: () => void;
}

export function RejectDialog({ requestIds, onRejected, onClose }: RejectDialogProps): ReactElement {
  const t = useRequestsMessages();
  const write = useApiWrite();
  const count = requestIds.length;
  const form = useSchemaForm({
    schema: rejectionInput,
    defaultValues: { requestIds },
    onSubmit: async (values) => {
      await write('rejectRequests', values);
      onRejected();
      showToast(t('rejectedCount', { count }));
    },
  });
  return (
    <FormDialog
      title={t('rejectTitle', { count })}
      form={form}
      submitLabel={t('reject')}
      isDestructive
      onClose={onClose}
    >
      <TextField
        form={form}
        name="reason"
        kind="multiline"
        label={t('reason')}
        hint={t('reasonHint')}
        isOptional
      />
    </FormDialog>
  );
}
