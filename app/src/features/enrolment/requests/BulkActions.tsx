import type { BulkApproval } from '@attendance/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { Button } from '../../../ui/Button';
import { Row, Stack } from '../../../ui/layout/Stack';
import { ActionMenu } from '../../../ui/overlay/ActionMenu';
import { requestConfirmation, showToast } from '../../../ui/overlay/overlayStore';
import { useRequestsMessages } from './messages';
import { RejectDialog } from './RejectDialog';

interface BulkActionsProps {
  requestIds: string[];
  onApproved: (approval: BulkApproval) => void;
  onDone: () => void;
}

export function BulkActions({ requestIds, onApproved, onDone }: BulkActionsProps): ReactElement {
  const t = useRequestsMessages();
  const write = useApiWrite();
  const [isRejecting, setIsRejecting] = useState(false);
  const count = requestIds.length;

  async function approveRequests(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('approveTitle', { count }),
      message: t('approveMessage'),
      confirmLabel: t('approve'),
    });
    if (isConfirmed) {
      onApproved(await write('approveRequests', { requestIds }));
      onDone();
    }
  }

  async function waitlistRequests(): Promise<void> {
    await write('waitlistRequests', { requestIds });
    onDone();
    showToast(t('waitlisted'));
  }

  return (
    <Row>
      <Stack fills>
        <Button variant="filled" label={t('approve')} onPress={approveRequests} />
      </Stack>
      <ActionMenu
        title={t('selectedCount', { count })}
        actions={[
          { label: t('moveToWaitingList'), icon: Hourglass, onPress: waitlistRequests },
          { label: t('reject'), icon: X, isDestructive: true, onPress: () => setIsRejecting(true) },
        ]}
      />
      {isRejecting && (
        <RejectDialog requestIds={requestIds} onRejected={onDone} onClose={() => setIsRejecting(false)} />
      )}
    </Row>
  );
}
