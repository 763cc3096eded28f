import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Stack } from '../layout/Stack';
import { Screen, type ScreenProps } from '../screen/Screen';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';
import { useRemovalConfirmation } from './useDiscardConfirmation';
import { useHasUnsavedChanges } from './useHasUnsavedChanges';

type FormScreenProps<Values extends FieldValues> = SubmitButtonProps<Values> & Omit<ScreenProps, 'footer'>;

/** A long form on its own screen. Leaving it with unsaved changes asks first. */
export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  isDestructive,
  children,
  ...screenProps
}: FormScreenProps<Values>): ReactElement {
  useRemovalConfirmation(useHasUnsavedChanges(form));
  return (
    <Screen
      {...screenProps}
      footer={<SubmitButton form={form} submitLabel={submitLabel} isDestructive={isDestructive} />}
    >
      <Stack gap="lg">{children}</Stack>
    </Screen>
  );
}
