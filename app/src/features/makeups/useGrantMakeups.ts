import { useApiWrite } from '../../api/useApiWrite';
import { requestConfirmation, showToast } from '../../ui/overlay/overlayStore';
import { useMakeupsMessages } from './messages';

/** Returns a function that, once confirmed, grants a make-up to one child or to a whole class. */
export function useGrantMakeups(): (classId: string, childId?: string) => Promise<void> {
  const t = useMakeupsMessages();
  const write = useApiWrite();
  return async (classId, childId) => {
    const isConfirmed = await requestConfirmation({
      title: t(childId ? 'grantChildTitle' : 'grantClassTitle'),
      message: t('grantMessage'),
      confirmLabel: t('grant'),
    });
    if (isConfirmed) {
      const { grantedCount } = await write('grantMakeups', { classId, childId });
      showToast(grantedCount > 0 ? t('grantedCount', { count: grantedCount }) : t('nothingGranted'));
    }
  };
}
