import { createHash } from 'node:crypto';
import { LIMITS, parseGroupChoices, type GroupChoice } from '@attendance/contract';
import { requireFound } from '../../../core/errors';
import { mapInBatches } from '../../spreadsheets';
import type { ImportReview } from '../ImportReview';
import { getGroupKey } from '../nameKeys';
import { CandidateIndex } from './CandidateIndex';
import { listFileGroups, type FileGroup } from './listFileGroups';
import type { ChildRecord, GroupRecord, MatchedRow } from './records';

/** `rows` omits the children who are, or once were, in the group. */
export interface ResolvedGroup extends FileGroup {
  choiceKey: string;
  canCreate: boolean;
  target: GroupRecord | null;
}

const CHOICE_KEY_LENGTH = 10;

function findMostCommonValue(values: (number | null)[]): number | null {
  const counts = new Map<number, number>();
  for (const value of values.filter((candidate) => candidate !== null)) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return [...counts].sort(([, firstCount], [, secondCount]) => secondCount - firstCount)[0]?.[0] ?? null;
}

function buildNewGroup({ name, rows }: FileGroup): GroupRecord {
  const childCount = new Set(rows.map(({ child }) => child)).size;
  return {
    id: null,
    name,
    monthlyPrice: findMostCommonValue(rows.map((row) => row.monthlyPrice)),
    capacity:
      findMostCommonValue(rows.map((row) => row.groupCapacity)) ?? Math.min(childCount, LIMITS.capacity),
    enrolledCount: 0,
  };
}

function getChosenTarget(group: FileGroup, choice: GroupChoice, storedGroups: GroupRecord[]): GroupRecord {
  if ('monthlyPrice' in choice) {
    return { ...buildNewGroup(group), monthlyPrice: choice.monthlyPrice };
  }
  const storedGroup = storedGroups.find(({ id }) => id === choice.groupId);
  return requireFound(storedGroup, 'Group');
}

function findDefaultTarget(group: FileGroup, namesakes: GroupRecord[]): GroupRecord | null {
  if (namesakes.length > 1) {
    return null;
  }
  // After an earlier import, the group may have been renamed or archived. It must not come back.
  const wasImported = group.rows.every(({ child }) => child.groupIds.length > 0);
  return namesakes[0] ?? (wasImported ? null : buildNewGroup(group));
}

function wasEnrolled(child: ChildRecord, groups: GroupRecord[]): boolean {
  return groups.some(({ id }) => id !== null && child.groupIds.includes(id));
}

/** Decides which stored or new group each group name of the file means. */
export async function resolveGroups(
  rows: MatchedRow[],
  storedGroups: GroupRecord[],
  review: ImportReview,
): Promise<ResolvedGroup[]> {
  const choices = parseGroupChoices(review.options.groupChoices);
  const index = new CandidateIndex<GroupRecord>();
  for (const group of storedGroups) {
    index.addCandidate([getGroupKey(group.name)], group);
  }
  const fileGroups = await listFileGroups(rows, storedGroups, review);
  return mapInBatches([...fileGroups], ([key, group]) => {
    const choiceKey = createHash('sha256').update(key).digest('hex').slice(0, CHOICE_KEY_LENGTH);
    const choice = choices.get(choiceKey);
    const namesakes = index.listCandidates([key]);
    // Repeating an import with the same choices must not create the group again.
    const isChoiceApplicable = choice && ('groupId' in choice || namesakes.length === 0);
    const target = isChoiceApplicable
      ? getChosenTarget(group, choice, storedGroups)
      : findDefaultTarget(group, namesakes);
    const pendingRows = group.rows.filter(({ child }) => !wasEnrolled(child, target ? [target] : namesakes));
    return { name: group.name, rows: pendingRows, choiceKey, canCreate: namesakes.length === 0, target };
  });
}
