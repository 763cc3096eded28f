import { useState, type ComponentType, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldProps } from '../../ui/form/FieldFrame';
import { SelectButton } from '../../ui/form/SelectField';
import type { PickerDialogProps } from './PersonPickerDialog';
import type { Person } from './PersonSearchList';

export interface PickerFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The name of the person whose id is the field's default value. */
  defaultName?: string;
}

interface PersonPickerFieldProps<Values extends FieldValues> extends PickerFieldProps<Values> {
  PickerDialog: ComponentType<PickerDialogProps<Person>>;
}

/** A field whose value is the id of the person chosen in `PickerDialog`. */
export function PersonPickerField<Values extends FieldValues>({
  PickerDialog,
  defaultName,
  ...props
}: PersonPickerFieldProps<Values>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [selectedName, setSelectedName] = useState(defaultName);
  return (
    <FieldFrame {...props}>
      {({ value, onChange }, isInvalid) => (
        <>
          <SelectButton
            label={props.label}
            valueText={value ? selectedName : undefined}
            isInvalid={isInvalid}
            onPress={() => setIsOpen(true)}
          />
          {isOpen && (
            <PickerDialog
              title={props.label}
              onSelect={(person) => {
                setSelectedName(person.name);
                onChange(person.id);
              }}
              onClose={() => setIsOpen(false)}
            />
          )}
        </>
      )}
    </FieldFrame>
  );
}
