import { childUpdateInput, type ChildProfile } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { FormDialog } from '../../../ui/form/FormDialog';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { ChildFields } from '../ChildFields';
import { useFamiliesMessages } from '../messages';

export function EditChildDialog({
  child,
  onClose,
}: {
  child: ChildProfile;
  onClose: () => void;
}): ReactElement {
  const t = useFamiliesMessages();
  const write = useApiWrite();
  const form = useSchemaForm({
    schema: childUpdateInput,
    defaultValues: child,
    onSubmit: async (values) => {
      await write('updateChild', { childId: child.id, ...values });
      onClose();
    },
  });
  return (
    <FormDialog title={t('editChild')} form={form} onClose={onClose}>
      <ChildFields form={form} />
    </FormDialog>
  );
}
