export type ValidationCode =
  | 'required'
  | 'invalid'
  | 'tooShort'
  | 'tooLong'
  | 'email'
  | 'phone'
  | 'date'
  | 'time'
  | 'integerRange'
  | 'amountRange'
  | 'listSize'
  | 'endAfterStart'
  | 'dateRangeTooLong'
  | 'futureDate'
  | 'pastDate'
  | 'consent'
  | 'accountNumber'
  | 'taxId'
  | 'duplicate'
  | 'commonPassword';

/** The message of a failed yup rule. The app translates `code`; `min` and `max` fill the text. */
export type ValidationIssue = { code: ValidationCode; min?: number; max?: number };

export function createIssue(
  code: ValidationCode,
  limits: Omit<ValidationIssue, 'code'> = {},
): ValidationIssue {
  return { code, ...limits };
}

/** Maps yup's built-in string messages to the generic issue. */
export function toValidationIssue(message: unknown): ValidationIssue {
  const isIssue = typeof message === 'object' && message !== null && 'code' in message;
  return isIssue ? (message as ValidationIssue) : createIssue('invalid');
}
