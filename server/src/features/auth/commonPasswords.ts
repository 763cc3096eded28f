import { createIssue } from '@attendance/contract';
import { createValidationError } from '../../core/errors';

export async function assertUncommonPassword(password: string, fieldName: string): Promise<void> {
  // Loaded on first use, because the dictionary takes megabytes of memory.
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  if (dictionary['passwords-common'].includes(password.toLowerCase())) {
    throw createValidationError(fieldName, createIssue('commonPassword'));
  }
}
