import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useServices } from '../../services';
import { useCaller } from '../../session/useSession';

export function usePostFileUrlFetcher(postId: string): () => Promise<string> {
  const { callApi, platform } = useServices();
  const caller = useCaller();
  return async () => platform.serverUrl + (await callApi('getPostFilePath', { postId }, { caller })).path;
}

/** Fetches one URL per mount: a cached one may have expired, and a new one would reload the viewer. */
export function usePostFileUrl(postId: string): UseQueryResult<string> {
  const mountId = useId();
  const fetchUrl = usePostFileUrlFetcher(postId);
  return useQuery({
    queryKey: ['postFileUrl', postId, mountId],
    queryFn: fetchUrl,
    staleTime: 'static',
    gcTime: 0,
  });
}
