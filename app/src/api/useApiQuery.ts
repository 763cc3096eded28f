import type { ApiArgs, ApiResult, Page, RouteName } from '@attendance/contract';
import { NavigationContext } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, usePrefetchQuery, useQuery } from '@tanstack/react-query';
import type { InfiniteData, QueryMeta, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';
import { useServices } from '../services';
import { useCaller } from '../session/useSession';
import { defineApiQuery } from './defineApiQuery';

interface QueryOptions {
  isEnabled?: boolean;
  /** Keeps the result current and on the device, so that it shows offline and at the next start. */
  isPersisted?: boolean;
  /** Shows the previous result while changed `args`, such as a filter, are loading. */
  keepsPreviousData?: boolean;
  refetchIntervalMs?: number;
}

/** Unlike `useIsFocused`, this does not render a screen again when it is hidden. */
function useScreenMeta(): QueryMeta {
  return { isScreenVisible: use(NavigationContext)?.isFocused };
}

export function useApiQuery<Name extends RouteName>(
  name: Name,
  args: ApiArgs<Name>,
  options: QueryOptions = {},
): UseQueryResult<ApiResult<Name>> {
  const { callApi } = useServices();
  const caller = useCaller();
  return useQuery<ApiResult<Name>>({
    meta: useScreenMeta(),
    ...defineApiQuery(callApi, [name, args, caller], options.isPersisted),
    enabled: options.isEnabled,
    refetchInterval: options.refetchIntervalMs,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Starts the request of a section that mounts only after the screen's own data has loaded. */
export function usePrefetchApiQuery<Name extends RouteName>(name: Name, args: ApiArgs<Name>): void {
  const { callApi } = useServices();
  const caller = useCaller();
  usePrefetchQuery(defineApiQuery(callApi, [name, args, caller]));
}

type PagedRouteName = {
  [Name in RouteName]: ApiResult<Name> extends Page<unknown> ? Name : never;
}[RouteName];

function mergePages<Result extends Page<unknown>>({ pages }: InfiniteData<Page<unknown>>): Result {
  return { ...pages[0], items: pages.flatMap((page) => page.items) } as Result;
}

/** `data` is the first page, with the items of all loaded pages. */
export function useApiPagedQuery<Name extends PagedRouteName>(
  name: Name,
  args: ApiArgs<Name>,
): UseInfiniteQueryResult<ApiResult<Name>> {
  const { callApi } = useServices();
  const caller = useCaller();
  return useInfiniteQuery({
    meta: useScreenMeta(),
    queryKey: [name, args, caller, 'pages'],
    queryFn: ({ pageParam }) =>
      callApi(name, { ...args, offset: pageParam }, { caller }) as Promise<Page<unknown>>,
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: mergePages<ApiResult<Name> & Page<unknown>>,
    // Only a search keeps the old rows: another object's rows under a new heading would mislead.
    placeholderData: 'search' in args ? keepPreviousData : undefined,
  });
}
