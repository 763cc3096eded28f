import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useErrorText } from '../../i18n/useErrorText';
import { Button } from '../Button';
import { Stack } from '../layout/Stack';
import { Notice } from '../Notice';
import type { SchemaForm } from './useSchemaForm';

export interface SubmitButtonProps<Values extends FieldValues> {
  form: SchemaForm<Values>;
  submitLabel?: string;
  isDestructive?: boolean;
}

/** The form's main button, with the reason above it when the last attempt failed. */
export function SubmitButton<Values extends FieldValues>({
  form,
  submitLabel,
  isDestructive,
}: SubmitButtonProps<Values>): ReactElement {
  const common = useCommonMessages();
  const getErrorText = useErrorText();
  return (
    <Stack gap="sm">
      {form.submitError ? <Notice tone="negative" title={getErrorText(form.submitError)} /> : null}
      <Button
        variant={isDestructive ? 'destructive' : 'filled'}
        label={submitLabel ?? common('save')}
        onPress={form.submit}
      />
    </Stack>
  );
}
