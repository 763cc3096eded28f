import type { LiveNotification } from '@attendance/contract';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import type { Notifier } from '../../platform/notifier';
import { useServices } from '../../services';
import { useCaller } from '../../session/useSession';
import { NotificationBanner } from './NotificationBanner';
import { useLiveSocket } from './useLiveSocket';

/** A person with two roles can get one event twice. The copy for `membershipId` is kept. */
function removeRoleDuplicates(
  notifications: LiveNotification[],
  membershipId: string | null,
): LiveNotification[] {
  const currentTargetIds = notifications
    .filter((notification) => notification.membershipId === membershipId)
    .map(({ payload }) => payload.targetId);
  return notifications.filter(
    (notification) =>
      notification.membershipId === membershipId || !currentTargetIds.includes(notification.payload.targetId),
  );
}

function notifySafely(notifier: Notifier, notification: LiveNotification): Promise<boolean> {
  return notifier.notify(notification).catch((error: unknown) => {
    console.warn(error);
    return false;
  });
}

/** Owns the socket, shows what arrives on it and opens the subject of a tapped notification. */
export function NotificationHost(): ReactElement | null {
  const { notifier } = useServices().platform;
  const { membershipId } = useCaller();
  const { openScreen } = useScreenNavigation();
  const [bannerNotifications, setBannerNotifications] = useState<LiveNotification[]>([]);
  const dismissBanner = useCallback(() => setBannerNotifications([]), []);
  // The server repeats a notification whose acknowledgement was lost.
  const shownIds = useRef(new Set<string>());

  async function showNotifications(received: LiveNotification[]): Promise<void> {
    const notifications = received.filter(({ id }) => !shownIds.current.has(id));
    notifications.forEach(({ id }) => shownIds.current.add(id));
    for (const notification of removeRoleDuplicates(notifications, membershipId)) {
      const isShownBySystem = await notifySafely(notifier, notification);
      if (!isShownBySystem) {
        setBannerNotifications((previous) => [...previous, notification]);
      }
    }
  }

  useLiveSocket((notifications) => void showNotifications(notifications));
  useEffect(
    () => notifier.subscribeToTaps((notificationId) => openScreen('NotificationLink', { notificationId })),
    [notifier, openScreen],
  );

  const latestNotification = bannerNotifications.at(-1);
  return latestNotification ? (
    <NotificationBanner
      key={latestNotification.id}
      notification={latestNotification}
      otherCount={bannerNotifications.length - 1}
      onDismiss={dismissBanner}
    />
  ) : null;
}
