import type { Query, QueryClient } from '@tanstack/react-query';

/** Screens stay mounted in tabs and under the stack. Their queries can wait, unless they are stored. */
function isNeededNow({ observers }: Query): boolean {
  return observers.some(({ options: { meta } }) => meta?.isPersisted || (meta?.isScreenVisible?.() ?? true));
}

/** Marks every query as stale after a change on the server, and refetches those that are needed now. */
export function refetchAfterChange(queryClient: QueryClient): Promise<void> {
  void queryClient.invalidateQueries({ refetchType: 'none' });
  // A response in flight may predate the change, and would count as fresh.
  return queryClient.refetchQueries({
    type: 'active',
    predicate: (query) => isNeededNow(query) || query.state.fetchStatus === 'fetching',
  });
}

/** Catches up a screen that returns, which does not mount again. */
export function refetchAfterNavigation(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { type: 'active', stale: true, predicate: isNeededNow },
    { cancelRefetch: false },
  );
}
