import type { LiveNotification } from '@attendance/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { refetchAfterChange } from '../../api/refetchQueries';
import { useLanguage } from '../../i18n/defineMessages';
import { useServices } from '../../services';
import { useCaller } from '../../session/useSession';
import { openLiveSocket } from './liveSocket';

// A random delay merges a burst of signals into one refetch and spreads a school's requests.
const MAX_REFETCH_DELAY_MS = 800;

/** Refetches open screens when the server signals a change, and reports arriving notifications. */
export function useLiveSocket(onNotifications: (notifications: LiveNotification[]) => void): void {
  const { platform, session } = useServices();
  const { userId, membershipId, previewGuardianId } = useCaller();
  const language = useLanguage();
  const queryClient = useQueryClient();
  const handleNotifications = useEffectEvent(onNotifications);

  useEffect(() => {
    // An acknowledgement is a write, so a preview has no socket.
    if (!userId || !membershipId || previewGuardianId) {
      return undefined;
    }
    let refetchTimer: ReturnType<typeof setTimeout> | undefined;

    function scheduleRefetch(): void {
      refetchTimer ??= setTimeout(() => {
        refetchTimer = undefined;
        void refetchAfterChange(queryClient);
      }, Math.random() * MAX_REFETCH_DELAY_MS);
    }

    const closeSocket = openLiveSocket({
      serverUrl: platform.serverUrl,
      authenticator: session,
      userId,
      membershipId,
      language,
      onNotifications: (notifications) => handleNotifications(notifications),
      onChange: scheduleRefetch,
    });
    return () => {
      closeSocket();
      clearTimeout(refetchTimer);
    };
  }, [platform, session, queryClient, userId, membershipId, previewGuardianId, language]);
}
