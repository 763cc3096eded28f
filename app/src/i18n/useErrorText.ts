import { ApiError } from '../api/apiError';
import { defineMessages } from './defineMessages';
import { errorMessages } from './errorMessages';
import { useValidationText } from './useValidationText';

/** An error whose message is already translated for the user. */
export class UserFacingError extends Error {}

const useErrorMessages = defineMessages('errors', errorMessages);

/** Returns a function that describes any thrown value. An error's `details` fill its placeholders. */
export function useErrorText(): (error: unknown) => string {
  const t = useErrorMessages();
  const getValidationText = useValidationText();
  return (error) => {
    if (error instanceof UserFacingError) {
      return error.message;
    }
    if (!(error instanceof ApiError) || !(error.code in errorMessages)) {
      return t('internal_error');
    }
    const { issue, details } = error.extras;
    return issue
      ? getValidationText(issue)
      : t(error.code, details as Record<string, string | number> | undefined);
  };
}
