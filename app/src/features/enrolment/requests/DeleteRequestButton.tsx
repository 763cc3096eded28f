import type { ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { Button } from '../../../ui/Button';
import { requestConfirmation, showToast } from '../../../ui/overlay/overlayStore';
import { useRequestsMessages } from './messages';

interface DeleteRequestButtonProps {
  requestId: string;
  onDeleted: () => void;
}

export function DeleteRequestButton({ requestId, onDeleted }: DeleteRequestButtonProps): ReactElement {
  const t = useRequestsMessages();
  const common = useCommonMessages();
  const write = useApiWrite();

  async function deleteRequest(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: common('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write('deleteVisitorRequest', { requestId });
      onDeleted();
      showToast(t('deleted'));
    }
  }

  return <Button variant="destructive" label={t('deleteRequest')} onPress={deleteRequest} />;
}
