import type { Account } from '@attendance/contract';
import { createStore, type StoreApi } from 'zustand';

export interface SessionState {
  account: Account | null;
  /** The membership that the user is acting in. */
  membershipId: string | null;
  preview: { guardianId: string; guardianName: string } | null;
}

export const SIGNED_OUT_STATE: SessionState = { account: null, membershipId: null, preview: null };

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => SIGNED_OUT_STATE);
}

/** Keeps the selected membership if it still exists. With several schools the user must choose. */
export function applyAccount(state: SessionState, account: Account): SessionState {
  const { memberships } = account;
  if (memberships.some(({ id }) => id === state.membershipId)) {
    return { ...state, account };
  }
  const hasOneSchool = new Set(memberships.map(({ schoolId }) => schoolId)).size === 1;
  return { account, membershipId: hasOneSchool ? (memberships[0]?.id ?? null) : null, preview: null };
}
