import type { IdCard } from '@attendance/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useApiQuery } from '../../api/useApiQuery';
import { useSchoolTime } from '../../session/useSchoolTime';
import { useMembership } from '../../session/useSession';

export function useIdCard({ isEnabled = true } = {}): UseQueryResult<IdCard> {
  return useApiQuery('getIdCard', {}, { isPersisted: true, isEnabled });
}

/** Stores the week's codes once a day, so the card works offline even if its screen was never opened. */
export function IdCardPrefetcher(): null {
  const { data, refetch } = useIdCard({ isEnabled: false });
  const today = useSchoolTime().date;
  const hasCard = useMembership().role !== 'admin';
  const isRefetchDue = useIsOnline() && hasCard && data?.tokens[0]?.date !== today;
  useEffect(() => {
    if (isRefetchDue) {
      void refetch();
    }
  }, [isRefetchDue, today, refetch]);
  return null;
}
