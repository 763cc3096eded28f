import type { EnrolmentRequest } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout/Stack';
import { requestConfirmation, showToast } from '../../../ui/overlay/overlayStore';
import { useRequestsMessages } from './messages';
import { RejectDialog } from './RejectDialog';

interface RequestActionsProps {
  request: EnrolmentRequest;
  onDone: () => void;
}

/** The decisions other than approval. */
export function RequestActions({ request, onDone }: RequestActionsProps): ReactElement {
  const t = useRequestsMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const [isRejecting, setIsRejecting] = useState(false);

  async function waitlistRequest(): Promise<void> {
    await write('waitlistRequests', { requestIds: [request.id] });
    onDone();
    showToast(t('waitlisted'));
  }

  async function cancelRequest(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('cancelTitle'),
      message: t('cancelMessage'),
      confirmLabel: t('cancelRequest'),
      cancelLabel: common('back'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write('cancelEnrolmentRequest', { requestId: request.id });
      onDone();
    }
  }

  return (
    <>
      <Row wraps justify="space-between">
        {request.status === 'pending' ? (
          <Button label={t('moveToWaitingList')} onPress={waitlistRequest} />
        ) : (
          <Button label={t('cancelForFamily')} onPress={cancelRequest} />
        )}
        <Button variant="destructive" label={t('reject')} onPress={() => setIsRejecting(true)} />
      </Row>
      {isRejecting && (
        <RejectDialog requestIds={[request.id]} onRejected={onDone} onClose={() => setIsRejecting(false)} />
      )}
    </>
  );
}
