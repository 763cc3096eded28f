import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services';
import { useCaller } from './useSession';

/** On start, focus and reconnect: reloads the account, or completes a sign-out made offline. */
export function useSessionSync(): void {
  const { session } = useServices();
  const { userId } = useCaller();
  useQuery({
    queryKey: ['sessionSync', userId],
    queryFn: async () => {
      await (userId ? session.reloadAccount() : session.completePendingSignOut());
      return null;
    },
  });
}
