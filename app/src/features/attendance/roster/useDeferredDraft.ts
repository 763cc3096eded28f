import { useDeferredValue } from 'react';
import type { ClassDraft } from '../../../offline/attendanceDrafts';
import { useDraftState } from '../../../offline/useAttendanceQueue';

/** Follows a tap with a deferred render, so that the tapped segment paints before the totals. */
export function useDeferredDraft(classId: string): ClassDraft | undefined {
  return useDeferredValue(useDraftState((state) => state[classId]));
}
