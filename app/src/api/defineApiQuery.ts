import { DAY_MS, type ApiArgs, type ApiResult, type RouteName } from '@attendance/contract';
import type { CallApi, Caller } from './apiClient';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean; isScreenVisible?: () => boolean };
  }
}

// Just under the 32-bit limit of setTimeout.
export const PERSISTED_QUERY_LIFETIME_MS = 21 * DAY_MS;

interface ApiQueryDefinition<Name extends RouteName> {
  queryKey: [Name, ApiArgs<Name>, Caller];
  queryFn: () => Promise<ApiResult<Name>>;
  meta?: { isPersisted: boolean };
  gcTime?: number;
}

export function defineApiQuery<Name extends RouteName>(
  callApi: CallApi,
  queryKey: [Name, ApiArgs<Name>, Caller],
  isPersisted = false,
): ApiQueryDefinition<Name> {
  const [name, args, caller] = queryKey;
  const definition = { queryKey, queryFn: () => callApi(name, args, { caller }) };
  return isPersisted && !caller.previewGuardianId
    ? { ...definition, meta: { isPersisted }, gcTime: PERSISTED_QUERY_LIFETIME_MS }
    : definition;
}
