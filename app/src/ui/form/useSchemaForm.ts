import type { Shape } from '@attendance/contract';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { ApiError, hasErrorCode } from '../../api/apiError';
import { createInputOrder, type InputOrder } from './inputOrder';

export interface SchemaForm<Values extends FieldValues> extends UseFormReturn<Values> {
  /** Validates and calls `onSubmit`. It never rejects: errors land in the fields or in `submitError`. */
  submit: () => Promise<void>;
  submitError: unknown;
  inputOrder: InputOrder;
}

interface SchemaFormOptions<Values extends FieldValues> {
  /** An input schema from the contract, so that the form and the server share their rules. */
  schema: Shape<Values>;
  defaultValues?: DefaultValues<NoInfer<Values>>;
  onSubmit: (values: NoInfer<Values>) => Promise<unknown>;
}

export function useSchemaForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Values>): SchemaForm<Values> {
  // yupResolver bundles its own copy of yup, which would add 8 kB to the first download.
  const resolver = standardSchemaResolver((schema as AnyObjectSchema).noUnknown()) as Resolver<Values>;
  const form = useForm<Values>({ resolver, defaultValues });
  const [submitError, setSubmitError] = useState<unknown>(null);
  const [inputOrder] = useState(createInputOrder);
  const isSubmitting = useRef(false);

  function showError(error: unknown): void {
    const fieldName = hasErrorCode(error, 'validation_failed')
      ? (error.extras.field as Path<Values>)
      : undefined;
    if (error instanceof ApiError && fieldName && form.getValues(fieldName) !== undefined) {
      // Like the resolver, this stores a ValidationIssue where the library's types expect text.
      form.setError(fieldName, { message: error.extras.issue as unknown as string }, { shouldFocus: true });
      setSubmitError(new ApiError('validation_failed'));
    } else {
      setSubmitError(error);
    }
  }

  async function submit(): Promise<void> {
    if (isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    setSubmitError(null);
    try {
      await form.handleSubmit(
        (values) => onSubmit(values),
        () => setSubmitError(new ApiError('validation_failed')),
      )();
    } catch (error) {
      showError(error);
    } finally {
      isSubmitting.current = false;
    }
  }

  const isCorrected =
    hasErrorCode(submitError, 'validation_failed') &&
    !submitError.extras.issue &&
    Object.keys(form.formState.errors).length === 0;
  return { ...form, inputOrder, submit, submitError: isCorrected ? null : submitError };
}
