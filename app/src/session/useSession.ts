import type { Account, Membership, Role } from '@attendance/contract';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Caller } from '../api/apiClient';
import { useServices } from '../services';
import type { SessionState } from './sessionStore';

/** 'visitor' is signed out. 'user' is signed in but acts in no school. */
export type Audience = 'visitor' | 'user' | Role;

export function useSessionState<Selected>(selector: (state: SessionState) => Selected): Selected {
  return useStore(useServices().session.store, selector);
}

export function selectMembership({ account, membershipId }: SessionState): Membership | undefined {
  return account?.memberships.find(({ id }) => id === membershipId);
}

/** In a preview the audience is 'guardian'. */
export function useAudience(): Audience {
  return useSessionState((state) => {
    if (!state.account) {
      return 'visitor';
    }
    return state.preview ? 'guardian' : (selectMembership(state)?.role ?? 'user');
  });
}

export function useCaller(): Caller {
  return useSessionState(
    useShallow(({ account, membershipId, preview }) => ({
      userId: account?.id ?? null,
      membershipId,
      previewGuardianId: preview?.guardianId ?? null,
    })),
  );
}

export function useAccount(): Account {
  const account = useSessionState((state) => state.account);
  if (!account) {
    throw new Error('useAccount requires a signed-in user');
  }
  return account;
}

export function useMembership(): Membership {
  const membership = useSessionState(selectMembership);
  if (!membership) {
    throw new Error('useMembership requires a selected membership');
  }
  return membership;
}
