import { childInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { FormDialog } from '../../ui/form/FormDialog';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { ChildFields } from './ChildFields';
import { useFamiliesMessages } from './messages';

interface AddChildDialogProps {
  onAdded?: (childId: string) => void;
  onClose: () => void;
}

/** A guardian's form for adding their own child. */
export function AddChildDialog({ onAdded, onClose }: AddChildDialogProps): ReactElement {
  const t = useFamiliesMessages();
  const write = useApiWrite();
  const form = useSchemaForm({
    schema: childInput,
    onSubmit: async (values) => {
      const { id } = await write('addOwnChild', values);
      onClose();
      onAdded?.(id);
    },
  });
  return (
    <FormDialog title={t('addChild')} form={form} onClose={onClose}>
      <ChildFields form={form} />
    </FormDialog>
  );
}
