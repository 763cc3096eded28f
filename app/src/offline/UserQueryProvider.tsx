import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { PERSISTED_QUERY_LIFETIME_MS } from '../api/useApiQuery';
import { useServices, type Services } from '../services';
import { getCacheKeyPrefix } from '../session/storageKeys';
import { useCaller } from '../session/useSession';

/** Increment this when the response of a persisted query changes incompatibly. */
const CACHE_VERSION = '1';
const STALE_TIME_MS = 10_000;

function createProviderProps(
  { platform, session }: Services,
  userId: string | null,
): PersistQueryClientProviderProps {
  const { storage } = platform;
  const persister = createAsyncStoragePersister({
    key: `${getCacheKeyPrefix(userId ?? 'visitor')}queries`,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      setItem: async (key, value) => {
        // A throttled write must not recreate the cache after sign-out deleted it.
        if (session.store.getState().account?.id === userId) {
          await storage.setItem(key, value);
        }
      },
    },
  });
  return {
    client: new QueryClient({ defaultOptions: { queries: { retry: false, staleTime: STALE_TIME_MS } } }),
    persistOptions: {
      persister,
      buster: CACHE_VERSION,
      maxAge: PERSISTED_QUERY_LIFETIME_MS,
      dehydrateOptions: {
        // The default keeps only successful queries, which drops cached data after one failed refetch.
        shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
        shouldDehydrateMutation: () => false,
      },
      hydrateOptions: { defaultOptions: { queries: { gcTime: PERSISTED_QUERY_LIFETIME_MS } } },
    },
  };
}

/** Gives each user a separate query client and a separate stored cache. */
export function UserQueryProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { userId } = useCaller();
  const providerProps = useMemo(() => createProviderProps(services, userId), [services, userId]);
  return (
    <PersistQueryClientProvider key={userId} {...providerProps}>
      {children}
    </PersistQueryClientProvider>
  );
}
