import { isOpenRequestStatus, STALE_OFFER_HOURS, type EnrolmentRequest } from '@attendance/contract';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Badge } from '../../../ui/Badge';
import { OpenRequestBadge } from '../OpenRequestBadge';
import { useRequestsMessages } from './messages';

const CLOSED_BADGES = {
  approved: { tone: 'positive', icon: Check },
  rejected: { tone: 'negative', icon: X },
  withdrawn: { tone: 'neutral', icon: Undo },
} as const;

export function RequestBadges({ request }: { request: EnrolmentRequest }): ReactElement {
  const t = useRequestsMessages();
  const { status } = request;
  if (!isOpenRequestStatus(status)) {
    return <Badge {...CLOSED_BADGES[status]} label={t(status)} />;
  }
  return (
    <>
      <OpenRequestBadge request={request} />
      {request.isOfferStale && (
        <Badge tone="negative" icon={AlarmClock} label={t('staleOffer', { hours: STALE_OFFER_HOURS })} />
      )}
      {request.childMatches.length > 0 && <Badge tone="warning" icon={Copy} label={t('likelyDuplicate')} />}
    </>
  );
}
