import { useFormState, type FieldValues } from 'react-hook-form';
import type { SchemaForm } from './useSchemaForm';

/** False while submitting, so that `onSubmit` can navigate away. */
export function useHasUnsavedChanges<Values extends FieldValues>({ control }: SchemaForm<Values>): boolean {
  const { dirtyFields, isSubmitting } = useFormState({ control });
  return Object.keys(dirtyFields).length > 0 && !isSubmitting;
}
