import type { ChildRequest } from '@attendance/contract';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { joinDetails } from '../../i18n/useFormatters';
import { ListRow } from '../../ui/list/ListRow';
import { ActionMenu } from '../../ui/overlay/ActionMenu';
import { requestConfirmation } from '../../ui/overlay/overlayStore';
import { useEnrolmentMessages } from './messages';
import { OpenRequestBadge } from './OpenRequestBadge';

const CANCEL_LABELS = { pending: 'cancelRequest', waitlist: 'leaveWaitingList' } as const;

interface ChildRequestRowProps {
  request: ChildRequest;
  isChildNameHidden?: boolean;
}

export function ChildRequestRow({ request, isChildNameHidden }: ChildRequestRowProps): ReactElement {
  const t = useEnrolmentMessages();
  const write = useApiWrite();
  const fullTitle = joinDetails(request.childName, request.groupName);
  const title = isChildNameHidden ? request.groupName : fullTitle;
  const cancelLabel = t(request.isOffered ? 'declineOffer' : CANCEL_LABELS[request.status]);

  async function cancelRequest(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: fullTitle,
      message: t('cancelRequestMessage'),
      confirmLabel: cancelLabel,
      cancelLabel: t('keepRequest'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write('cancelEnrolmentRequest', { requestId: request.id });
    }
  }

  return (
    <ListRow
      title={title}
      subtitle={request.isOffered ? t('offerHint') : null}
      actions={
        request.canCancel && (
          <ActionMenu
            title={title}
            actions={[{ label: cancelLabel, icon: X, isDestructive: true, onPress: cancelRequest }]}
          />
        )
      }
    >
      <OpenRequestBadge request={request} />
    </ListRow>
  );
}
