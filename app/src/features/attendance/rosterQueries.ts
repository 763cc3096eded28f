import type { ApiResult } from '@attendance/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useAudience } from '../../session/useSession';

export type RosterData = ApiResult<'getRoster'>;

type RosterQuery = Pick<UseQueryResult<RosterData>, 'data' | 'error' | 'isPaused' | 'refetch'>;

export function useTeacherRostersQuery(): UseQueryResult<ApiResult<'listTeacherRosters'>> {
  const isEnabled = useAudience() === 'teacher';
  return useApiQuery('listTeacherRosters', {}, { isPersisted: true, isEnabled });
}

/** One class's roster, from its own query or from the teacher's prefetched rosters, whichever is newer. */
export function useRosterQuery(classId: string): RosterQuery {
  const { data, dataUpdatedAt, error, isPaused, refetch } = useApiQuery('getRoster', { classId });
  const { data: prefetched, dataUpdatedAt: prefetchedAt } = useTeacherRostersQuery();
  const prefetchedData = useMemo(() => {
    const roster = prefetched?.rosters.find(({ id }) => id === classId);
    return prefetched && roster && { roster, children: prefetched.children };
  }, [prefetched, classId]);
  return {
    data: prefetchedData && prefetchedAt > dataUpdatedAt ? prefetchedData : data,
    error,
    isPaused,
    refetch,
  };
}
