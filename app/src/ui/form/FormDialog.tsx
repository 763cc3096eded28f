import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Dialog } from '../overlay/Dialog';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useHasUnsavedChanges } from './useHasUnsavedChanges';

interface FormDialogProps<Values extends FieldValues> extends SubmitButtonProps<Values> {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a dialog. Dismissing it with unsaved changes asks first. */
export function FormDialog<Values extends FieldValues>({
  title,
  onClose,
  children,
  ...submitProps
}: FormDialogProps<Values>): ReactElement {
  const confirmDiscard = useDiscardConfirmation(useHasUnsavedChanges(submitProps.form));
  return (
    <Dialog
      title={title}
      onClose={() => void confirmDiscard(onClose)}
      footer={<SubmitButton {...submitProps} />}
    >
      {children}
    </Dialog>
  );
}
