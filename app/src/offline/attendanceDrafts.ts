import type { Mark } from '@attendance/contract';
import { createStore } from 'zustand';
import { writeJson } from '../platform/jsonStorage';
import type { KeyValueStorage } from '../platform/platform';
import { getCacheKeyPrefix } from '../session/storageKeys';
import { readJsonByPrefix } from './readJsonByPrefix';

/** Maps child ids to the unsaved marks of one class. */
export type ClassDraft = Record<string, Mark>;

/** Maps class ids to their drafts. */
export type DraftState = Record<string, ClassDraft | undefined>;

interface StoredDraft {
  classId: string;
  draft: ClassDraft;
}

/** Of several marks for one child, the last is kept. A class without marks has no draft. */
function buildClassDraft(marks: Mark[]): ClassDraft | undefined {
  return marks.length > 0 ? Object.fromEntries(marks.map((mark) => [mark.childId, mark])) : undefined;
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
    const storedState = Object.fromEntries(drafts.map(({ classId, draft }) => [classId, draft]));
    this.store.setState((state) => ({ ...storedState, ...state }));
  }

  getMarks(classId: string): Mark[] {
    return Object.values(this.store.getState()[classId] ?? {});
  }

  addMarks(classId: string, marks: Mark[]): void {
    this.setMarks(classId, [...this.getMarks(classId), ...marks]);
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
    const draft = buildClassDraft(marks);
    this.store.setState({ [classId]: draft });
    const write = draft
      ? writeJson(this.storage, key, { classId, draft } satisfies StoredDraft)
      : this.storage.removeItem(key);
    // The draft stays in memory. Save reports a full disk to the user.
    write.catch(console.warn);
  }
}
