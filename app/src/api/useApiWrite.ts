import type { ApiArgs, ApiResult, RouteName } from '@attendance/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useServices } from '../services';
import { useCaller } from '../session/useSession';
import { hasErrorCode, isConnectionError } from './apiError';
import { refetchAfterChange } from './refetchQueries';

type ApiWrite = <Name extends RouteName>(
  name: Name,
  args: ApiArgs<Name>,
  upload?: Uint8Array,
) => Promise<ApiResult<Name>>;

/** Returns a function that sends a write at once, never later, and then refetches what is on screen. */
export function useApiWrite(): ApiWrite {
  const { callApi, platform } = useServices();
  const caller = useCaller();
  const queryClient = useQueryClient();
  // Repeating an unanswered write reuses its key, because the server may have applied it.
  const unansweredKeys = useRef(new Map<string, string>());

  return useCallback<ApiWrite>(
    async (name, args, upload) => {
      const signature = JSON.stringify([name, args, upload?.length]);
      const idempotencyKey = unansweredKeys.current.get(signature) ?? platform.generateId();
      unansweredKeys.current.set(signature, idempotencyKey);
      let isOutcomeKnown = true;
      try {
        return await callApi(name, args, { caller, idempotencyKey, upload });
      } catch (error) {
        // The server reports an internal error also when its connection is cut during the commit.
        isOutcomeKnown = !isConnectionError(error) && !hasErrorCode(error, 'internal_error');
        throw error;
      } finally {
        if (isOutcomeKnown) {
          unansweredKeys.current.delete(signature);
          void refetchAfterChange(queryClient);
        }
      }
    },
    [callApi, caller, platform, queryClient],
  );
}
