import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../services';
import { useCaller } from '../session/useSession';
import { createUserStores } from './createUserStores';
import { UserStoresContext } from './useAttendanceQueue';

/** Lets the first render show stored data, in place of a spinner and a second render. */
function RestoredContent({ children }: { children: ReactNode }): ReactNode {
  return useIsRestoring() ? null : children;
}

/** Gives each user a separate query client, stored cache and attendance queue. */
export function UserQueryProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { userId } = useCaller();
  const stores = useMemo(() => createUserStores(services, userId ?? 'visitor'), [services, userId]);

  useEffect(() => {
    if (userId === null) {
      return;
    }
    stores.drafts.restore().catch(console.warn);
    return stores.queue.start();
  }, [stores, userId]);
  useEffect(() => stores.watchMemberships(), [stores]);

  return (
    <PersistQueryClientProvider
      key={userId}
      client={stores.queryClient}
      persistOptions={stores.persistOptions}
      // However recent, stored data misses what changed while the app was closed, such as a payment.
      onSuccess={() => stores.queryClient.invalidateQueries({ refetchType: 'none' })}
    >
      <UserStoresContext value={stores}>
        <RestoredContent>{children}</RestoredContent>
      </UserStoresContext>
    </PersistQueryClientProvider>
  );
}
