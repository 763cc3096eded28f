import type { Account } from '@attendance/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { createStore, type StoreApi } from 'zustand';
import type { Caller } from '../api/apiClient';
import { hasErrorCode } from '../api/apiError';
import { PERSISTED_QUERY_LIFETIME_MS } from '../api/defineApiQuery';
import type { Services } from '../services';
import { getCacheKeyPrefix } from '../session/storageKeys';
import { AttendanceDrafts } from './attendanceDrafts';
import { AttendanceQueue } from './attendanceQueue';
import { createChunkedStorage } from './chunkedStorage';

/** Increment this when the response of a persisted query changes incompatibly. The journal is unaffected. */
const CACHE_VERSION = '1';
const STALE_TIME_MS = 10_000;

type PersistOptions = PersistQueryClientProviderProps['persistOptions'];

export interface UserStores {
  queryClient: QueryClient;
  persistOptions: PersistOptions;
  /** The routes whose results are in storage, and so are available after a restart without a network. */
  storedRouteNames: StoreApi<string[]>;
  queue: AttendanceQueue;
  drafts: AttendanceDrafts;
  /** Drops a membership's cached queries when it ends. Returns the function that stops watching. */
  watchMemberships: () => () => void;
}

function listRouteNames({ clientState }: PersistedClient): string[] {
  return clientState.queries.map(({ queryKey }) => String(queryKey[0]));
}

function hasEndedMembership({ queryKey }: Query, account: Account | null): boolean {
  const membershipId = (queryKey[2] as Caller | undefined)?.membershipId;
  return Boolean(membershipId) && !account?.memberships.some(({ id }) => id === membershipId);
}

/** The library's default keeps only successful queries, which drops cached data after one failed refetch. */
function shouldStoreQuery(query: Query, account: Account | null): boolean {
  const { meta, state } = query;
  if (meta?.isPersisted !== true || state.data === undefined || hasEndedMembership(query, account)) {
    return false;
  }
  return Date.now() - state.dataUpdatedAt < PERSISTED_QUERY_LIFETIME_MS;
}

function createQueryClient(): QueryClient {
  const queryCache = new QueryCache({
    onError: (error, query) => {
      // What the server now refuses must not reappear offline.
      if (query.meta?.isPersisted && hasErrorCode(error, 'not_found', 'forbidden')) {
        query.setState({ data: undefined });
      }
    },
  });
  return new QueryClient({
    queryCache,
    defaultOptions: { queries: { retry: false, staleTime: STALE_TIME_MS } },
  });
}

function createPersistOptions(
  { platform, session }: Services,
  userId: string,
  storedRouteNames: UserStores['storedRouteNames'],
): PersistOptions {
  const storage = createChunkedStorage(platform.storage);
  let serializedRouteNames: string[] = [];
  const persister = createAsyncStoragePersister({
    key: `${getCacheKeyPrefix(userId)}queries`,
    serialize: (cache) => {
      serializedRouteNames = listRouteNames(cache);
      return JSON.stringify(cache);
    },
    deserialize: (text) => {
      const cache = JSON.parse(text) as PersistedClient;
      storedRouteNames.setState(listRouteNames(cache), true);
      return cache;
    },
    storage: {
      ...storage,
      setItem: async (key, value) => {
        // A throttled write must not recreate the cache after sign-out deleted it.
        if (session.store.getState().account?.id === userId) {
          await storage.setItem(key, value);
          storedRouteNames.setState(serializedRouteNames, true);
        }
      },
    },
  });
  return {
    persister,
    buster: CACHE_VERSION,
    maxAge: PERSISTED_QUERY_LIFETIME_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => shouldStoreQuery(query, session.store.getState().account),
      // The journal stores the only mutations that are sent later.
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: PERSISTED_QUERY_LIFETIME_MS } } },
  };
}

export function createUserStores(services: Services, userId: string): UserStores {
  const queryClient = createQueryClient();
  const storedRouteNames = createStore<string[]>(() => []);

  /** Uses a new persister, whose first write is not throttled. */
  function storeCacheImmediately(): Promise<void> {
    return persistQueryClientSave({
      queryClient,
      ...createPersistOptions(services, userId, storedRouteNames),
    });
  }

  return {
    queryClient,
    persistOptions: createPersistOptions(services, userId, storedRouteNames),
    storedRouteNames,
    queue: new AttendanceQueue(services, queryClient, userId, storeCacheImmediately),
    drafts: new AttendanceDrafts(services.platform.storage, userId),
    watchMemberships: () =>
      services.session.store.subscribe(({ account }) =>
        queryClient.removeQueries({ predicate: (query) => hasEndedMembership(query, account) }),
      ),
  };
}
