import { createIssue } from '@attendance/contract';
import { dictionary } from '@zxcvbn-ts/language-common';
import { createValidationError } from '../../core/errors';

export function assertUncommonPassword(password: string, fieldName: string): void {
  if (dictionary['passwords-common'].includes(password.toLowerCase())) {
    throw createValidationError(fieldName, createIssue('commonPassword'));
  }
}
