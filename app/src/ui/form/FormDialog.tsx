import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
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
  const navigation = useNavigation();
  const hasUnsavedChanges = useHasUnsavedChanges(submitProps.form);
  const confirmDiscard = useDiscardConfirmation(hasUnsavedChanges);

  // A browser's Back would remove the screen together with the dialog.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (hasUnsavedChanges) {
          event.preventDefault();
          void confirmDiscard(onClose);
        }
      }),
    [navigation, hasUnsavedChanges, confirmDiscard, onClose],
  );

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
