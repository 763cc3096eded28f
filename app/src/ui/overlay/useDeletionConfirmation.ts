import { useCommonMessages } from '../../i18n/commonMessages';
import { requestConfirmation } from './overlayStore';

/** Returns a function that asks before a deletion. `message` defaults to "This cannot be undone." */
export function useDeletionConfirmation(): (title: string, message?: string) => Promise<boolean> {
  const common = useCommonMessages();
  return (title, message = common('irreversibleWarning')) =>
    requestConfirmation({ title, message, confirmLabel: common('delete'), isDestructive: true });
}
