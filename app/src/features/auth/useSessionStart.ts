import { isConnectionError } from '../../api/apiError';
import { UserFacingError } from '../../i18n/useErrorText';
import { setPendingPath } from '../../navigation/pendingPath';
import { useAuthMessages } from './messages';

/** Returns a function that runs a sign-in or registration request, after which `nextPath` opens. */
export function useSessionStart(
  nextPath: string | undefined,
): (request: () => Promise<void>) => Promise<void> {
  const t = useAuthMessages();
  return async (request) => {
    if (nextPath) {
      setPendingPath(nextPath);
    }
    try {
      await request();
    } catch (error) {
      throw isConnectionError(error) ? new UserFacingError(t('signInUnavailable')) : error;
    }
  };
}
