import { ValidationError, type Schema } from 'yup';

/** Returns `text` as `schema` normalizes it, or null if it is invalid. */
export function validateText(schema: Schema<string>, text: string): string | null {
  try {
    return schema.validateSync(text, { disableStackTrace: true });
  } catch (error) {
    if (ValidationError.isError(error)) {
      return null;
    }
    throw error;
  }
}
