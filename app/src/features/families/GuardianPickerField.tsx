import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { GuardianPickerDialog } from './GuardianPickerDialog';
import { PersonPickerField, type PickerFieldProps } from './PersonPickerField';

export function GuardianPickerField<Values extends FieldValues>(
  props: PickerFieldProps<Values>,
): ReactElement {
  return <PersonPickerField {...props} PickerDialog={GuardianPickerDialog} />;
}
