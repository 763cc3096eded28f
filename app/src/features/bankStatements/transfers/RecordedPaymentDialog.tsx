import type { RecordedPayment } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/layout/Stack';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { Dialog } from '../../../ui/overlay/Dialog';
import { AmountText } from '../../billing/AmountText';
import { useBillingMessages } from '../../billing/messages';
import { useTransferMessages } from '../messages';
import { TransferRow } from '../TransferRow';
import type { TransferDialogProps } from './TransferCard';

interface RecordedPaymentDialogProps extends TransferDialogProps {
  recordedPayment: RecordedPayment;
  onAnswer: (isRecordedPayment: boolean) => Promise<void>;
}

/** Asks whether a transfer is a payment that the office has recorded by hand. */
export function RecordedPaymentDialog({
  transfer,
  recordedPayment,
  onAnswer,
  onClose,
}: RecordedPaymentDialogProps): ReactElement {
  const t = useTransferMessages();
  const billingText = useBillingMessages();
  const { formatDate } = useFormatters();
  return (
    <Dialog
      title={t('recordedQuestion')}
      onClose={onClose}
      footer={
        <Stack gap="sm">
          <Button variant="filled" label={t('samePayment')} onPress={() => onAnswer(true)} />
          <Button label={t('otherPayment')} onPress={() => onAnswer(false)} />
        </Stack>
      }
    >
      <List>
        <TransferRow transfer={transfer} badges={[{ label: t('fromStatement'), tone: 'accent' }]} />
        <ListRow
          title={recordedPayment.guardianName}
          subtitle={billingText(recordedPayment.method)}
          trailing={
            <AmountText amount={transfer.amount} caption={formatDate(recordedPayment.date, 'short')} />
          }
        >
          <Badge label={t('linked')} />
        </ListRow>
      </List>
    </Dialog>
  );
}
