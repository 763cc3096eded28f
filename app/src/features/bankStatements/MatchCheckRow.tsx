import type { ReactElement } from 'react';
import { joinDetails, useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';
import { CheckRow } from '../../ui/controls/CheckRow';
import { AmountText } from '../billing/AmountText';
import { useTransferMessages } from './messages';
import { removeAddress } from './removeAddress';
import type { Transfer } from './TransferRow';

interface MatchCheckRowProps {
  transfer: Transfer;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: () => void;
}

/** A transfer under the name of the guardian for whom it is about to be booked. */
export function MatchCheckRow({ transfer, ...checkProps }: MatchCheckRowProps): ReactElement {
  const t = useTransferMessages();
  const { formatDate } = useFormatters();
  const { match } = transfer;
  const hasReference = match?.kind === 'reference';
  return (
    <CheckRow
      {...checkProps}
      label={match?.guardianName ?? t('transfer')}
      description={joinDetails(!hasReference && removeAddress(transfer.senderName), transfer.title)}
      trailing={<AmountText amount={transfer.amount} caption={formatDate(transfer.date, 'short')} />}
    >
      {match && !hasReference && <Badge label={t(match.kind)} />}
    </CheckRow>
  );
}
