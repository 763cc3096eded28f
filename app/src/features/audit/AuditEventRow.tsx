import { AUDIT_ACTION_KINDS, type AuditKind, type AuditLogEntry } from '@attendance/contract';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { joinDetails, useFormatters } from '../../i18n/useFormatters';
import { IconTile, type IconTileProps } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { Text } from '../../ui/Text';
import { useActionText, useAuditMessages, useRoleName } from './messages';
import { useAuditSubjectText } from './useAuditSubjectText';

const KIND_TILES: Record<AuditKind, IconTileProps> = {
  money: { icon: Wallet, tone: 'positive' },
  roles: { icon: KeyRound, tone: 'warning' },
  enrolments: { icon: UserPlus, tone: 'accent' },
  data: { icon: Eye, tone: 'neutral' },
};

export function AuditEventRow({ event }: { event: AuditLogEntry }): ReactElement {
  const t = useAuditMessages();
  const { formatDate } = useFormatters();
  const getActionText = useActionText();
  const getRoleName = useRoleName();
  const subjectText = useAuditSubjectText(event);
  const { date, time } = event.createdAt;
  return (
    <ListRow
      leading={<IconTile {...KIND_TILES[AUDIT_ACTION_KINDS[event.action]]} />}
      title={getActionText(event.action, { role: event.role ? getRoleName(event.role) : '' })}
      subtitle={subjectText}
    >
      <Text variant="caption" color="muted">
        {joinDetails(event.actorName ?? t('automatic'), `${formatDate(date)}, ${time}`)}
      </Text>
    </ListRow>
  );
}
