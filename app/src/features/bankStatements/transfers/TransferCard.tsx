import { formatAccountNumber, type ImportedTransfer } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import { Card } from '../../../ui/layout/Card';
import { Row, Stack } from '../../../ui/layout/Stack';
import { Text } from '../../../ui/Text';
import { useTransferMessages } from '../messages';

export interface TransferDialogProps {
  transfer: ImportedTransfer;
  onClose: () => void;
}

export function TransferCard({ transfer }: { transfer: ImportedTransfer }): ReactElement {
  const t = useTransferMessages();
  const { formatAmount, formatDate } = useFormatters();
  const details = [
    { label: t('sender'), value: transfer.senderName },
    { label: t('transferTitle'), value: transfer.title },
    { label: t('senderAccount'), value: formatAccountNumber(transfer.senderAccount ?? '') },
  ].filter(({ value }) => value !== '');
  return (
    <Card>
      <Row wraps justify="space-between">
        <Text variant="title" isTabular>
          {formatAmount(transfer.amount)}
        </Text>
        <Text color="muted">{formatDate(transfer.date)}</Text>
      </Row>
      {details.map(({ label, value }) => (
        <Stack key={label} gap="none">
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </Stack>
      ))}
    </Card>
  );
}
