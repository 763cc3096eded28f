import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Stack } from '../layout/Stack';
import { Screen, type ScreenProps } from '../screen/Screen';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';
import { useDiscardConfirmation } from './useDiscardConfirmation';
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
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(useHasUnsavedChanges(form), ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return (
    <Screen
      {...screenProps}
      footer={<SubmitButton form={form} submitLabel={submitLabel} isDestructive={isDestructive} />}
    >
      <Stack gap="lg">{children}</Stack>
    </Screen>
  );
}
