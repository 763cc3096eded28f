import type { ApiResult } from '@attendance/contract';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { setPendingPath } from '../../navigation/pendingPath';
import { useScreenParams } from '../../navigation/useScreenNavigation';
import { useServices } from '../../services';
import { useCaller } from '../../session/useSession';
import { showErrorToast } from '../../ui/overlay/overlayStore';
import { Screen } from '../../ui/screen/Screen';
import { LoadingState, QueryView } from '../../ui/state/QueryView';
import { useNotificationsMessages } from './messages';
import { useOpenNotification } from './useOpenNotification';

/** The destination of mail links and taps. It switches membership if needed, then opens the subject. */
export function NotificationLinkScreen(): ReactElement {
  const t = useNotificationsMessages();
  const { notificationId } = useScreenParams<'NotificationLink'>();
  const { session } = useServices();
  const { membershipId, previewGuardianId } = useCaller();
  const openNotification = useOpenNotification({ isReplacing: true });
  const query = useApiQuery('getNotificationTarget', { notificationId });

  const openTarget = useEffectEvent((target: ApiResult<'getNotificationTarget'>) => {
    if (target.membershipId === membershipId && !previewGuardianId) {
      openNotification({ ...target, id: notificationId, isSeen: false });
    } else {
      setPendingPath(`/notifications/${notificationId}`);
      session.reloadAccount(target.membershipId).catch(showErrorToast);
    }
  });

  useEffect(() => {
    if (query.data) {
      openTarget(query.data);
    }
  }, [query.data]);

  return (
    <Screen title={t('title')}>
      <QueryView query={query}>{() => <LoadingState />}</QueryView>
    </Screen>
  );
}
