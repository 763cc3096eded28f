import { onlineManager } from '@tanstack/react-query';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { createUserStores } from '../../app/src/offline/createUserStores';
import type { KeyValueStorage, Platform } from '../../app/src/platform/platform';
import { createServices } from '../../app/src/services';
import { FIXTURE_PASSWORD } from '../../dev/fixtures/userFixture';
import { createMemoryStorage, createMemoryTokenStore } from './memoryPlatform';

/** Answers a request that saves marks. `forward` sends it to the server. */
type MarkRequestHandler = (forward: () => Promise<Response>) => Promise<Response>;

interface LaunchOptions {
  /** Signs in as this user. Without it, the stored session is restored. */
  user?: { email: string };
  /** Simulates a build whose cached queries have another format. */
  cacheVersion?: string;
}

/** A device whose storage outlives each launch of the app's real session, client and queue. */
export function createTestDevice(serverUrl: string) {
  const storage = createMemoryStorage();
  const refreshTokens = createMemoryTokenStore();
  const markRequestHandlers: MarkRequestHandler[] = [];
  const state = { isConnected: true, isDiskFull: false, markRequestCount: 0 };

  function setConnected(isConnected: boolean) {
    state.isConnected = isConnected;
    onlineManager.setOnline(isConnected);
  }

  async function sendRequest(url: string, init?: RequestInit) {
    const forward = () => fetch(url, init);
    if (!state.isConnected) {
      throw new TypeError('Failed to fetch');
    }
    if (!url.endsWith('mark_attendance_bulk')) {
      return forward();
    }
    state.markRequestCount += 1;
    return markRequestHandlers.shift()?.(forward) ?? forward();
  }

  const setItem: KeyValueStorage['setItem'] = (key, value) =>
    state.isDiskFull ? Promise.reject(new Error('SQLITE_FULL')) : storage.setItem(key, value);

  async function launchApp({ user, cacheVersion }: LaunchOptions = {}) {
    let isTerminated = false;

    /** After termination, as in a killed process, `operation` neither starts nor returns. */
    function bindToProcess<Args extends unknown[], Result>(operation: (...args: Args) => Promise<Result>) {
      const blockIfTerminated = () => (isTerminated ? new Promise(() => undefined) : undefined);
      return async (...args: Args) => {
        await blockIfTerminated();
        return operation(...args).finally(blockIfTerminated);
      };
    }

    const services = createServices({
      serverUrl,
      refreshTokens,
      storage: { ...storage, setItem: bindToProcess(setItem), removeItem: bindToProcess(storage.removeItem) },
      fetch: bindToProcess(sendRequest),
      generateId: () => randomUUID(),
      runExclusively: (_lockName, action) => action(),
    } as Platform);
    const { session, clock } = services;
    // A new process assumes that it is online until a request fails.
    onlineManager.setOnline(true);
    await Promise.all([clock.restore(), session.restore()]);
    if (user) {
      await session.signIn({ email: user.email, password: FIXTURE_PASSWORD });
    }
    const stores = createUserStores(services, session.store.getState().account!.id);
    const { queryClient, persistOptions } = stores;
    queryClient.mount();
    stores.watchMemberships();
    const stopQueue = stores.queue.start();
    await persistQueryClientRestore({
      queryClient,
      ...persistOptions,
      buster: cacheVersion ?? persistOptions.buster,
    });
    await stores.drafts.restore();
    // Memory storage resolves in microtasks, so the journal has been read by the next macrotask.
    await new Promise(setImmediate);

    function terminate() {
      if (!isTerminated) {
        isTerminated = true;
        stopQueue();
        queryClient.unmount();
      }
    }

    onTestFinished(terminate);
    return { ...services, ...stores, terminate, getRecords: () => stores.queue.store.getState().records };
  }

  onTestFinished(() => onlineManager.setOnline(true));
  return {
    state,
    storage,
    setConnected,
    launchApp,
    /** Each handler answers one request, in order. Later requests go to the server. */
    interceptMarkRequests: (...handlers: MarkRequestHandler[]) => void markRequestHandlers.push(...handlers),
  };
}

export type TestApp = Awaited<ReturnType<ReturnType<typeof createTestDevice>['launchApp']>>;
