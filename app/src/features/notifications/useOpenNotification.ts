import type { InboxItem } from '@attendance/contract';
import { useApiWrite } from '../../api/useApiWrite';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useAudience, useCaller } from '../../session/useSession';

type OpenedNotification = Pick<InboxItem, 'id' | 'event' | 'targetId' | 'isSeen'>;

/** Returns a function that marks a notification as seen and opens its subject. */
export function useOpenNotification({ isReplacing = false } = {}): (
  notification: OpenedNotification,
) => void {
  const write = useApiWrite();
  const audience = useAudience();
  const { previewGuardianId } = useCaller();
  const { openScreen, replaceScreen } = useScreenNavigation();
  const navigate = isReplacing ? replaceScreen : openScreen;

  return ({ id, event, targetId, isSeen }) => {
    if (!isSeen && !previewGuardianId) {
      write('markNotificationSeen', { notificationId: id }).catch(console.warn);
    }
    if (event === 'post_published') {
      navigate('PostDetail', { postId: targetId });
    } else if (event === 'enrolment_decided') {
      navigate('ChildProfile', { childId: targetId });
    } else if (audience === 'guardian') {
      navigate('ClassDetail', { classId: targetId });
    } else {
      navigate('Attendance', { classId: targetId });
    }
  };
}
