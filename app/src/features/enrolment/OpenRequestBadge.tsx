import type { ChildRequest } from '@attendance/contract';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';
import { useEnrolmentMessages } from './messages';

export function OpenRequestBadge({
  request,
}: {
  request: Pick<ChildRequest, 'position' | 'isOffered'>;
}): ReactElement {
  const t = useEnrolmentMessages();
  const { position, isOffered } = request;
  if (isOffered) {
    return <Badge tone="positive" icon={Ticket} label={t('offered')} />;
  }
  if (position !== null) {
    return <Badge icon={Hourglass} label={t('waitlistPosition', { position })} />;
  }
  return <Badge tone="accent" icon={Clock} label={t('pending')} />;
}
