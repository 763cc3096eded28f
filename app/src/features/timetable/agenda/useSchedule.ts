import type { ApiResult, ScheduleRange } from '@attendance/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../../api/useApiQuery';

export interface ScheduleState<Data> {
  query: UseQueryResult<Data>;
  /** True when `query` is the server's default range, which is stored on the device. */
  isStored: boolean;
  /** Set while the stored range stands in for a longer one. */
  remainder?: 'loading' | 'unavailable';
}

/** The stored query has no date in its key, so it is still found when the app reopens on a later day. */
export function useSchedule<Name extends 'getGuardianSchedule' | 'getTeacherSchedule'>(
  routeName: Name,
  range: ScheduleRange,
): ScheduleState<ApiResult<Name>> {
  const name: 'getGuardianSchedule' | 'getTeacherSchedule' = routeName;
  const storedQuery = useApiQuery(name, {}, { isPersisted: true });
  const stored = storedQuery.data;
  const exceedsStored =
    stored !== undefined && (range.firstDate < stored.firstDate || range.lastDate > stored.lastDate);
  const overlapsStored =
    stored !== undefined && range.firstDate <= stored.lastDate && range.lastDate >= stored.firstDate;
  const rangeQuery = useApiQuery(name, range, { isEnabled: exceedsStored });

  const isPartial = exceedsStored && overlapsStored && rangeQuery.data === undefined;
  const isStored = !exceedsStored || isPartial;
  const remainder = rangeQuery.isFetching ? 'loading' : 'unavailable';
  return {
    query: (isStored ? storedQuery : rangeQuery) as UseQueryResult<ApiResult<Name>>,
    isStored,
    remainder: isPartial ? remainder : undefined,
  };
}
