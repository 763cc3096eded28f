import type { Payment } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { useFormatters } from '../../../i18n/useFormatters';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/layout/Section';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { Dialog } from '../../../ui/overlay/Dialog';
import { showToast } from '../../../ui/overlay/overlayStore';
import { PaymentDialog } from '../../billing/admin/PaymentDialog';
import { AmountText } from '../../billing/AmountText';
import { useTransferMessages } from '../messages';
import { TransferCard, type TransferDialogProps } from './TransferCard';

/** Shows a booked, linked or ignored transfer, and the way to undo that decision. */
export function ResolvedTransferDialog({ transfer, onClose }: TransferDialogProps): ReactElement {
  const t = useTransferMessages();
  const { formatDate } = useFormatters();
  const write = useApiWrite();
  const [openPayment, setOpenPayment] = useState<Payment | null>(null);
  const { status, payments } = transfer;

  async function reopenTransfer(): Promise<void> {
    await write('reopenTransfer', { transferId: transfer.id });
    onClose();
    showToast(t('reopenedToast'));
  }

  if (openPayment) {
    return <PaymentDialog payment={openPayment} onClose={onClose} />;
  }
  return (
    <Dialog
      title={t('transfer')}
      onClose={onClose}
      footer={
        status !== 'booked' && (
          <Button label={t(status === 'linked' ? 'unlink' : 'restore')} onPress={reopenTransfer} />
        )
      }
    >
      <TransferCard transfer={transfer} />
      {payments.length > 0 && (
        <Section title={t('payment')} description={t(status === 'linked' ? 'linked' : 'bookedHint')}>
          <List>
            {payments.map((payment) => (
              <ListRow
                key={payment.id}
                title={payment.guardianName}
                trailing={<AmountText amount={payment.amount} caption={formatDate(payment.date, 'short')} />}
                onPress={() => setOpenPayment(payment)}
              />
            ))}
          </List>
        </Section>
      )}
    </Dialog>
  );
}
