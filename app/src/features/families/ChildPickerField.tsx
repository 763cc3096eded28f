import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChildPickerDialog } from './ChildPickerDialog';
import { PersonPickerField, type PickerFieldProps } from './PersonPickerField';

export function ChildPickerField<Values extends FieldValues>(props: PickerFieldProps<Values>): ReactElement {
  return <PersonPickerField {...props} PickerDialog={ChildPickerDialog} />;
}
