import type { GuardianBilling } from '@attendance/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/useApiQuery';

export function useOwnBilling(): UseQueryResult<GuardianBilling> {
  return useApiQuery('getOwnBilling', {}, { isPersisted: true });
}
