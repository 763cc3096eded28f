import type { Mark } from '@attendance/contract';
import { createStore } from 'zustand';
import { writeJson } from '../platform/jsonStorage';
import type { KeyValueStorage } from '../platform/platform';
import { getCacheKeyPrefix } from '../session/storageKeys';
import { readJsonByPrefix } from './readJsonByPrefix';

/** Maps class ids to their unsaved marks, one for each child at most. */
export type DraftState = Record<string, Mark[] | undefined>;

interface StoredDraft {
  classId: string;
  marks: Mark[];
}

/** The taps that are not saved yet. They survive leaving the screen and restarting, and are never sent. */
export class AttendanceDrafts {
  readonly store = createStore<DraftState>(() => ({}));
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;

  constructor(storage: KeyValueStorage, userId: string) {
    this.storage = storage;
    this.keyPrefix = `${getCacheKeyPrefix(userId)}draft:`;
  }

  async restore(): Promise<void> {
    const drafts = await readJsonByPrefix<StoredDraft>(this.storage, this.keyPrefix);
    const storedState = Object.fromEntries(drafts.map(({ classId, marks }) => [classId, marks]));
    this.store.setState((state) => ({ ...storedState, ...state }));
  }

  getMarks(classId: string): Mark[] {
    return this.store.getState()[classId] ?? [];
  }

  addMarks(classId: string, marks: Mark[]): void {
    const childIds = new Set(marks.map(({ childId }) => childId));
    this.setMarks(classId, [
      ...this.getMarks(classId).filter(({ childId }) => !childIds.has(childId)),
      ...marks,
    ]);
  }

  /** Compares by identity, so a tap made while `marks` were being saved is kept. */
  removeMarks(classId: string, marks: Mark[]): void {
    this.setMarks(
      classId,
      this.getMarks(classId).filter((mark) => !marks.includes(mark)),
    );
  }

  private setMarks(classId: string, marks: Mark[]): void {
    const key = this.keyPrefix + classId;
    const draft: StoredDraft = { classId, marks };
    this.store.setState({ [classId]: marks });
    const write = marks.length > 0 ? writeJson(this.storage, key, draft) : this.storage.removeItem(key);
    // The draft stays in memory. Save reports a full disk to the user.
    write.catch(console.warn);
  }
}
