import type { JoinCode } from '@attendance/contract';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';
import { useJoinCodesMessages } from './messages';

export function JoinCodeBadges({ joinCode }: { joinCode: JoinCode }): ReactElement {
  const t = useJoinCodesMessages();
  const { formatDate } = useFormatters();
  const { status, expiresAt, useCount, maxUses } = joinCode;
  const isActive = status === 'active';
  return (
    <>
      <Badge
        tone={isActive ? 'positive' : 'warning'}
        icon={isActive ? Check : Ban}
        label={t(status, { date: formatDate(expiresAt.date) })}
      />
      <Badge
        label={maxUses === null ? t('useCount', { useCount }) : t('limitedUseCount', { useCount, maxUses })}
      />
    </>
  );
}
