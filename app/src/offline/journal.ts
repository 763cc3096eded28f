import type { ClassSummary, Mark, MarkOutcome } from '@attendance/contract';
import { readJson, writeJson } from '../platform/jsonStorage';
import type { KeyValueStorage } from '../platform/platform';
import { getCacheKeyPrefix } from '../session/storageKeys';
import { readJsonByPrefix } from './readJsonByPrefix';

export type RefusalReason = Exclude<MarkOutcome, 'accepted'> | 'access_ended' | 'invalid_request';

export interface RefusedMark extends Mark {
  reason: RefusalReason;
}

/** The marks of one Save. Records outlive app updates, so a change of this format must read older ones. */
export interface JournalRecord {
  batchId: string;
  membershipId: string;
  markedClass: Pick<ClassSummary, 'id' | 'groupName' | 'date' | 'startTime'>;
  savedAt: string;
  unsentMarks: Mark[];
  refusedMarks: RefusedMark[];
}

/** Maps the ids of a record's children to their names. */
export type ChildNames = Record<string, string>;

export interface NamedJournalRecord extends JournalRecord {
  childNames: ChildNames;
}

/**
 * One user's saved marks, with a storage key for each record so that tabs cannot overwrite each
 * other. Records survive sign-out. Children's names are stored with the cache, which does not.
 */
export class Journal {
  private readonly storage: KeyValueStorage;
  private readonly recordKeyPrefix: string;
  private readonly namesKeyPrefix: string;

  constructor(storage: KeyValueStorage, userId: string) {
    this.storage = storage;
    this.recordKeyPrefix = `journal:${userId}:`;
    this.namesKeyPrefix = `${getCacheKeyPrefix(userId)}journalNames:`;
  }

  /** Returns the records in the order in which they were saved. */
  async readRecords(): Promise<NamedJournalRecord[]> {
    const records = await readJsonByPrefix<JournalRecord>(this.storage, this.recordKeyPrefix);
    records.sort((first, second) => Date.parse(first.savedAt) - Date.parse(second.savedAt));
    return Promise.all(
      records.map(async (record) => ({
        ...record,
        childNames: (await readJson<ChildNames>(this.storage, this.namesKeyPrefix + record.batchId)) ?? {},
      })),
    );
  }

  async addRecord(record: JournalRecord, childNames: ChildNames): Promise<void> {
    await writeJson(this.storage, this.namesKeyPrefix + record.batchId, childNames);
    await writeJson(this.storage, this.recordKeyPrefix + record.batchId, record);
  }

  /** Replaces an answered record's marks with those that the server refused. */
  storeRefusals(record: JournalRecord, refusedMarks: RefusedMark[]): Promise<void> {
    const { batchId, membershipId, markedClass, savedAt } = record;
    const answeredRecord: JournalRecord = {
      batchId,
      membershipId,
      markedClass,
      savedAt,
      unsentMarks: [],
      refusedMarks,
    };
    return writeJson(this.storage, this.recordKeyPrefix + batchId, answeredRecord);
  }

  async removeRecord(batchId: string): Promise<void> {
    await this.storage.removeItem(this.recordKeyPrefix + batchId);
    await this.storage.removeItem(this.namesKeyPrefix + batchId);
  }
}
