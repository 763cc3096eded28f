import type { ApiArgs, ApiResult, RouteName } from '@attendance/contract';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services';
import { useCaller } from '../../session/useSession';
import type { TableFile } from './useTableFile';

/** Uploads `file` to a preview route, again whenever `args` change. The old preview stays meanwhile. */
export function useTablePreview<Name extends RouteName>(
  name: Name,
  args: ApiArgs<Name>,
  file: TableFile,
): UseQueryResult<ApiResult<Name>> {
  const { callApi } = useServices();
  const caller = useCaller();
  return useQuery<ApiResult<Name>>({
    queryKey: [name, args, caller, file.id],
    queryFn: () => callApi(name, args, { caller, upload: file.bytes }),
    placeholderData: keepPreviousData,
    // Otherwise every invalidation would upload the file again.
    staleTime: 'static',
    gcTime: 0,
    networkMode: 'always',
  });
}
