import { AUDIT_ACTION_KINDS, type AuditKind, type AuditLogEntry } from '@attendance/contract';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { joinDetails, useFormatters } from '../../i18n/useFormatters';
import { IconTile, type IconTileProps } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { useAuditMessages } from './messages';
import { useAuditSentence } from './useAuditSentence';

const KIND_TILES: Record<AuditKind, IconTileProps> = {
  money: { icon: Wallet, tone: 'positive' },
  roles: { icon: KeyRound, tone: 'warning' },
  enrolments: { icon: UserPlus, tone: 'accent' },
  data: { icon: Eye, tone: 'neutral' },
};

export function AuditEventRow({ event }: { event: AuditLogEntry }): ReactElement {
  const t = useAuditMessages();
  const { formatDate } = useFormatters();
  const sentence = useAuditSentence(event);
  const { date, time } = event.createdAt;
  return (
    <ListRow
      leading={<IconTile {...KIND_TILES[AUDIT_ACTION_KINDS[event.action]]} />}
      title={sentence}
      subtitle={joinDetails(event.actorName ?? t('automatic'), `${formatDate(date)}, ${time}`)}
    />
  );
}
