import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services';
import type { ButtonProps } from '../../ui/Button';
import { useNotificationsMessages } from './messages';

/** The button that opens the system's permission prompt, for as long as that prompt can appear. */
export function usePermissionAction(): ButtonProps | undefined {
  const t = useNotificationsMessages();
  const { notifier } = useServices().platform;
  const query = useQuery({
    queryKey: ['canRequestNotificationPermission'],
    queryFn: () => notifier.canRequestPermission(),
    networkMode: 'always',
  });

  async function requestPermission(): Promise<void> {
    await notifier.requestPermission();
    await query.refetch();
  }

  return query.data ? { label: t('turnOn'), onPress: requestPermission } : undefined;
}
