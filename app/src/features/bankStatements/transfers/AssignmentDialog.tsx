import type { RecordedPayment } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { Avatar } from '../../../ui/Avatar';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/layout/Stack';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { Notice } from '../../../ui/Notice';
import { Dialog } from '../../../ui/overlay/Dialog';
import { showToast } from '../../../ui/overlay/overlayStore';
import { GuardianPickerDialog } from '../../families/GuardianPickerDialog';
import { useTransferMessages } from '../messages';
import { RecordedPaymentDialog } from './RecordedPaymentDialog';
import { TransferCard, type TransferDialogProps } from './TransferCard';

interface PendingAssignment {
  guardianId: string;
  recordedPayment: RecordedPayment;
}

export function AssignmentDialog({ transfer, onClose }: TransferDialogProps): ReactElement {
  const t = useTransferMessages();
  const write = useApiWrite();
  const [isChoosingFamily, setIsChoosingFamily] = useState(false);
  const [pendingAssignment, setPendingAssignment] = useState<PendingAssignment | null>(null);
  const { id: transferId, match, warning } = transfer;

  async function assignTransfer(guardianId: string, isRecordedPayment?: boolean): Promise<void> {
    const { recordedPayment } = await write('assignTransfer', { transferId, guardianId, isRecordedPayment });
    if (recordedPayment) {
      setPendingAssignment({ guardianId, recordedPayment });
    } else {
      onClose();
      showToast(t('assignedToast'));
    }
  }

  async function ignoreTransfer(): Promise<void> {
    await write('ignoreTransfer', { transferId });
    onClose();
    showToast(t('ignoredToast'));
  }

  const actions = (
    <Stack gap="sm">
      {match && (
        <Button
          variant={warning ? undefined : 'filled'}
          label={t('assignTo', { name: match.guardianName })}
          onPress={() => assignTransfer(match.guardianId)}
        />
      )}
      <Button
        variant={match || warning ? undefined : 'filled'}
        label={t(match ? 'chooseOtherFamily' : 'chooseFamily')}
        onPress={() => setIsChoosingFamily(true)}
      />
      <Button variant="plain" label={t('ignore')} onPress={ignoreTransfer} />
    </Stack>
  );
  return (
    <Dialog title={t('transfer')} onClose={onClose} footer={actions}>
      {warning && <Notice tone="warning" title={t(warning)} message={t(`${warning}Hint`)} />}
      <TransferCard transfer={transfer} />
      {match && (
        <List>
          <ListRow
            leading={<Avatar name={match.guardianName} />}
            title={match.guardianName}
            subtitle={match.childNames.join(', ')}
          >
            <Badge label={t(match.kind)} />
          </ListRow>
        </List>
      )}
      {isChoosingFamily && (
        <GuardianPickerDialog
          title={t('chooseFamily')}
          onSelect={({ id }) => assignTransfer(id)}
          onClose={() => setIsChoosingFamily(false)}
        />
      )}
      {pendingAssignment && (
        <RecordedPaymentDialog
          transfer={transfer}
          recordedPayment={pendingAssignment.recordedPayment}
          onAnswer={(isRecordedPayment) => assignTransfer(pendingAssignment.guardianId, isRecordedPayment)}
          onClose={() => setPendingAssignment(null)}
        />
      )}
    </Dialog>
  );
}
