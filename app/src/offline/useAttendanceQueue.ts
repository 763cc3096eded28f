import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { DraftState } from './attendanceDrafts';
import { countUnsentMarks, type QueueState } from './attendanceQueue';
import type { UserStores } from './createUserStores';

export const UserStoresContext = createContext<UserStores | null>(null);

export function useUserStores(): UserStores {
  const stores = use(UserStoresContext);
  if (!stores) {
    throw new Error('useUserStores requires a UserQueryProvider');
  }
  return stores;
}

export function useQueueState<Selected>(selector: (state: QueueState) => Selected): Selected {
  return useStore(useUserStores().queue.store, selector);
}

export function useDraftState<Selected>(selector: (state: DraftState) => Selected): Selected {
  return useStore(useUserStores().drafts.store, selector);
}

/** The signed-in user's saved marks, in all schools, that the server has not acknowledged. */
export function useUnsentMarkCount(): number {
  return useQueueState(countUnsentMarks);
}
