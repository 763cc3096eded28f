import { useDraftState, useQueueState } from '../../../offline/useAttendanceQueue';

export type SaveState = 'draft' | 'unsent' | 'refused' | 'sent';

/** The state of a class's marks on this device, or null when the server has all of them. */
export function useLocalSaveState(classId: string): SaveState | null {
  const hasDraft = useDraftState((state) => state[classId] !== undefined);
  const journalState = useQueueState(({ records }) => {
    const classRecords = records.filter(({ markedClass }) => markedClass.id === classId);
    if (classRecords.length === 0) {
      return null;
    }
    return classRecords.some(({ unsentMarks }) => unsentMarks.length > 0) ? 'unsent' : 'refused';
  });
  return hasDraft ? 'draft' : journalState;
}
