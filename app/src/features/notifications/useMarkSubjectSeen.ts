import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { refetchAfterChange } from '../../api/refetchQueries';
import { useServices } from '../../services';
import { useCaller } from '../../session/useSession';

/**
 * Marks the notifications about `targetId` as seen when its screen opens. Those that arrive later
 * stay unseen, because an open screen does not prove that anyone is looking at it.
 */
export function useMarkSubjectSeen(targetId: string): void {
  const { callApi } = useServices();
  const caller = useCaller();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  const markSeen = useEffectEvent(async (subjectId: string) => {
    if (!isOnline || caller.previewGuardianId) {
      return;
    }
    const { markedCount } = await callApi('markNotificationsSeen', { targetId: subjectId }, { caller });
    if (markedCount > 0) {
      await refetchAfterChange(queryClient);
    }
  });

  useEffect(() => {
    markSeen(targetId).catch(console.warn);
  }, [targetId]);
}
