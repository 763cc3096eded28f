import { useCommonMessages } from '../../i18n/commonMessages';
import { requestConfirmation } from '../overlay/overlayStore';

export function useDiscardConfirmation(): () => Promise<boolean> {
  const common = useCommonMessages();
  return () =>
    requestConfirmation({
      title: common('discardTitle'),
      message: common('discardMessage'),
      confirmLabel: common('discard'),
      cancelLabel: common('keepEditing'),
      isDestructive: true,
    });
}
