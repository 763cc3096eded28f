import type { ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { Button } from '../../../ui/Button';
import { showToast } from '../../../ui/overlay/overlayStore';
import { useDeletionConfirmation } from '../../../ui/overlay/useDeletionConfirmation';
import { useRequestsMessages } from './messages';

interface DeleteRequestButtonProps {
  requestId: string;
  onDeleted: () => void;
}

export function DeleteRequestButton({ requestId, onDeleted }: DeleteRequestButtonProps): ReactElement {
  const t = useRequestsMessages();
  const requestDeletionConfirmation = useDeletionConfirmation();
  const write = useApiWrite();

  async function deleteRequest(): Promise<void> {
    if (await requestDeletionConfirmation(t('deleteTitle'), t('deleteMessage'))) {
      await write('deleteVisitorRequest', { requestId });
      onDeleted();
      showToast(t('deleted'));
    }
  }

  return <Button variant="destructive" label={t('deleteRequest')} onPress={deleteRequest} />;
}
