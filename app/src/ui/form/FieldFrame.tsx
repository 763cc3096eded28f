import type { ReactElement, ReactNode } from 'react';
import { useController, type ControllerRenderProps, type FieldValues, type Path } from 'react-hook-form';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useValidationText } from '../../i18n/useValidationText';
import { Stack } from '../layout/Stack';
import { Text } from '../Text';
import type { SchemaForm } from './useSchemaForm';

export interface FieldProps<Values extends FieldValues> {
  form: SchemaForm<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface FieldFrameProps<Values extends FieldValues> extends FieldProps<Values> {
  isLabelHidden?: boolean;
  children: (field: ControllerRenderProps<Values>, isInvalid: boolean) => ReactNode;
}

/** Binds a control to the form and draws its label, hint and error. */
export function FieldFrame<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  isOptional,
  isLabelHidden,
  children,
}: FieldFrameProps<Values>): ReactElement {
  const common = useCommonMessages();
  const getValidationText = useValidationText();
  const { field, fieldState } = useController({ control: form.control, name });
  const { error } = fieldState;
  return (
    <Stack gap="xs">
      {!isLabelHidden && (
        <Text variant="secondary" isStrong>
          {isOptional ? common('optionalLabel', { label }) : label}
        </Text>
      )}
      {children(field, error !== undefined)}
      {error && (
        <Text role="alert" variant="caption" color="negative">
          {getValidationText(error.message ?? error.root?.message)}
        </Text>
      )}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
