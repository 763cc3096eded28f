import type { PreviewTransfer } from '@attendance/contract';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { Translate } from '../../i18n/defineMessages';
import { useFormatters } from '../../i18n/useFormatters';
import { Badge, type BadgeProps } from '../../ui/Badge';
import { ListRow } from '../../ui/list/ListRow';
import { AmountText } from '../billing/AmountText';
import { useTransferMessages } from './messages';
import { removeAddress } from './removeAddress';

export type Transfer = Omit<PreviewTransfer, 'rowNumber'>;

interface TransferRowProps {
  transfer: Transfer;
  /** Replaces the suggestion and the warnings, for a transfer that has been assigned. */
  badges?: BadgeProps[];
  onPress?: () => void;
}

type BadgeKey = 'suggestion' | 'possiblyRecorded' | NonNullable<Transfer['warning']>;

function listOpenBadges({ match, warning, recordedPayment }: Transfer, t: Translate<BadgeKey>): BadgeProps[] {
  const badges: (BadgeProps | null)[] = [
    match && { label: t('suggestion', { name: match.guardianName }), tone: 'accent', icon: Lightbulb },
    warning && { label: t(warning), tone: 'warning', icon: TriangleAlert },
    recordedPayment && { label: t('possiblyRecorded'), tone: 'warning', icon: TriangleAlert },
  ];
  return badges.filter((badge) => badge !== null);
}

export function TransferRow({ transfer, badges, onPress }: TransferRowProps): ReactElement {
  const t = useTransferMessages();
  const { formatDate } = useFormatters();
  const shownBadges = badges ?? listOpenBadges(transfer, t);
  return (
    <ListRow
      title={removeAddress(transfer.senderName) || t('transfer')}
      subtitle={transfer.title}
      trailing={<AmountText amount={transfer.amount} caption={formatDate(transfer.date, 'short')} />}
      onPress={onPress}
    >
      {shownBadges.length > 0 && shownBadges.map((badge) => <Badge key={badge.label} {...badge} />)}
    </ListRow>
  );
}
