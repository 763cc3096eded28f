import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCommonMessages } from '../../i18n/commonMessages';
import { requestConfirmation } from '../overlay/overlayStore';

/** Returns a function that calls `discardChanges`, after a confirmation if `hasUnsavedChanges`. */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean,
): (discardChanges: () => void) => Promise<void> {
  const common = useCommonMessages();
  return async (discardChanges) => {
    const isConfirmed =
      !hasUnsavedChanges ||
      (await requestConfirmation({
        title: common('discardTitle'),
        message: common('discardMessage'),
        confirmLabel: common('discard'),
        cancelLabel: common('keepEditing'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      discardChanges();
    }
  };
}

/** Asks before a back button or a swipe removes the current screen, if `hasUnsavedChanges`. */
export function useRemovalConfirmation(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation(hasUnsavedChanges);
  usePreventRemove(
    hasUnsavedChanges,
    ({ data }) => void confirmDiscard(() => navigation.dispatch(data.action)),
  );
}
