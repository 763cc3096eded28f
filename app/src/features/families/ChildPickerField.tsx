import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldProps } from '../../ui/form/FieldFrame';
import { SelectButton } from '../../ui/form/SelectField';
import { ChildPickerDialog } from './ChildPickerDialog';

/** A field whose value is a child's id. */
export function ChildPickerField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [selectedName, setSelectedName] = useState<string>();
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
            <ChildPickerDialog
              title={props.label}
              onSelect={(child) => {
                setSelectedName(child.name);
                onChange(child.id);
              }}
              onClose={() => setIsOpen(false)}
            />
          )}
        </>
      )}
    </FieldFrame>
  );
}
