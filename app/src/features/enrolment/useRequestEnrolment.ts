import { useApiWrite } from '../../api/useApiWrite';
import { showToast } from '../../ui/overlay/overlayStore';
import { useEnrolmentMessages } from './messages';

/** Returns a function that requests a place and shows the resulting status. */
export function useRequestEnrolment(): (childId: string, groupId: string) => Promise<void> {
  const t = useEnrolmentMessages();
  const write = useApiWrite();
  return async (childId, groupId) => {
    const { position } = await write('requestEnrolment', { childId, groupId });
    showToast(position === null ? t('requestSent') : t('waitlistPosition', { position }));
  };
}
