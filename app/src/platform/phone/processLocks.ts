import type { Platform } from '../platform';

/** Creates locks that run the actions of one name in sequence within this process. */
export function createProcessLocks(): Platform['runExclusively'] {
  const lastActions = new Map<string, Promise<unknown>>();
  return (lockName, action) => {
    const result = Promise.allSettled([lastActions.get(lockName)]).then(action);
    lastActions.set(lockName, result);
    return result;
  };
}
