import { buildTransferQrPayload, formatAccountNumber, type BankTransfer } from '@attendance/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useFormatters } from '../../i18n/useFormatters';
import { CopyButton } from '../../ui/CopyButton';
import { createAmountCodec } from '../../ui/form/textCodecs';
import { Section } from '../../ui/layout/Section';
import { Row, Stack } from '../../ui/layout/Stack';
import { List } from '../../ui/list/List';
import { Notice } from '../../ui/Notice';
import { QrCode } from '../../ui/qr/QrCode';
import { QueryView } from '../../ui/state/QueryView';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { useBillingMessages } from './messages';
import { useOwnBilling } from './useOwnBilling';

// Polish banks' forms take a decimal comma in every language.
const bankAmountCodec = createAmountCodec(',');

interface CopyRowProps {
  label: string;
  text: string;
  copiedText?: string;
}

function CopyRow({ label, text, copiedText = text }: CopyRowProps): ReactElement {
  return (
    <Row gap="none" style={styles.row}>
      <Stack gap="none" fills>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text isStrong selectable>
          {text}
        </Text>
      </Stack>
      <CopyButton name={label} value={copiedText} />
    </Row>
  );
}

function TransferSection({ transfer, amount }: { transfer: BankTransfer; amount: number }): ReactElement {
  const t = useBillingMessages();
  const common = useCommonMessages();
  const { formatAmount } = useFormatters();
  return (
    <Section title={t('payByTransfer')} description={t('transferHint')}>
      <List>
        <CopyRow label={t('recipient')} text={transfer.recipient} />
        <CopyRow
          label={t('accountNumber')}
          text={formatAccountNumber(transfer.accountNumber)}
          copiedText={transfer.accountNumber}
        />
        {amount > 0 && (
          <CopyRow
            label={common('amount')}
            text={formatAmount(amount)}
            copiedText={bankAmountCodec.formatValue(amount)}
          />
        )}
        <CopyRow label={t('transferTitle')} text={transfer.title} />
        <Stack gap="sm" style={styles.qrCode}>
          <QrCode
            value={buildTransferQrPayload(transfer, amount)}
            label={t('transferQrCode')}
            size={168}
            errorCorrection="L"
          />
          <Text variant="secondary" color="muted" align="center">
            {t('transferQrHint')}
          </Text>
        </Stack>
      </List>
    </Section>
  );
}

/** The signed-in guardian's transfer details. `amount` defaults to everything that is due. */
export function TransferDetails({ amount }: { amount?: number }): ReactElement {
  const t = useBillingMessages();
  const query = useOwnBilling();
  return (
    <QueryView query={query}>
      {({ transfer, balance }) =>
        transfer ? (
          <TransferSection transfer={transfer} amount={amount ?? balance.dueAmount} />
        ) : (
          <Notice tone="neutral" title={t('noAccountNumber')} message={t('noAccountNumberHint')} />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  qrCode: { padding: spacing.lg },
});
