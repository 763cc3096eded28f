import { DAY_MS, HOUR_MS, MINUTE_MS } from '@attendance/contract';
import { notifyManager, useQueryClient, type QueryCache } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useSyncMessages } from './messages';

/** The age, rounded down to a minute, of the oldest stored result that a mounted screen uses. */
function getCacheAgeMs(queryCache: QueryCache): number | null {
  const updateTimes = queryCache
    .findAll({ type: 'active' })
    .filter(({ meta, state }) => meta?.isPersisted === true && state.data !== undefined)
    .map(({ state }) => state.dataUpdatedAt);
  if (updateTimes.length === 0) {
    return null;
  }
  // dataUpdatedAt is device time.
  return Math.floor((Date.now() - Math.min(...updateTimes)) / MINUTE_MS) * MINUTE_MS;
}

export function useCacheAgeText(): string | null {
  const t = useSyncMessages();
  const queryCache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromCache = queryCache.subscribe(notifyManager.batchCalls(listener));
      const timer = setInterval(listener, MINUTE_MS);
      return () => {
        unsubscribeFromCache();
        clearInterval(timer);
      };
    },
    [queryCache],
  );
  const ageMs = useSyncExternalStore(subscribe, () => getCacheAgeMs(queryCache));

  if (ageMs === null) {
    return null;
  }
  if (ageMs >= DAY_MS) {
    return t('ageDays', { count: Math.floor(ageMs / DAY_MS) });
  }
  if (ageMs >= HOUR_MS) {
    return t('ageHours', { count: Math.floor(ageMs / HOUR_MS) });
  }
  return ageMs >= MINUTE_MS ? t('ageMinutes', { count: ageMs / MINUTE_MS }) : t('ageNow');
}
