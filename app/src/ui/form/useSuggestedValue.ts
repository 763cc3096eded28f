import { useEffect, useRef } from 'react';
import type { FieldValues, Path, PathValue } from 'react-hook-form';
import type { SchemaForm } from './useSchemaForm';

/** Keeps a field at `suggestion`, which may depend on other fields, until the person enters another value. */
export function useSuggestedValue<Values extends FieldValues, Name extends Path<Values>>(
  { getFieldState, getValues, setValue }: SchemaForm<Values>,
  name: Name,
  suggestion: PathValue<Values, Name> | undefined,
): void {
  const lastSuggestion = useRef(getValues(name));
  useEffect(() => {
    const value = getValues(name);
    if (suggestion !== undefined && (!value || value === lastSuggestion.current)) {
      lastSuggestion.current = suggestion;
      setValue(name, suggestion, { shouldValidate: getFieldState(name).invalid });
    }
  }, [getFieldState, getValues, setValue, name, suggestion]);
}
