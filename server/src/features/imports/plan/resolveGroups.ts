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
    isCapacityRaised: false,
    enrolledCount: 0,
    reservedChildIds: [],
  };
}

function getChosenTarget(group: FileGroup, choice: GroupChoice, storedGroups: GroupRecord[]): GroupRecord {
  if ('monthlyPrice' in choice) {
    return { ...buildNewGroup(group), monthlyPrice: choice.monthlyPrice };
  }
  const storedGroup = storedGroups.find(({ id }) => id === choice.groupId);
  return requireFound(storedGroup, 'Group');
}

/** Finds the children who are, or once were, in a group that none of their rows names. */
function findChildrenOfUnlistedGroups(
  fileGroups: Map<string, FileGroup>,
  index: CandidateIndex<GroupRecord>,
): Set<ChildRecord> {
  const unlistedIdsByChild = new Map<ChildRecord, string[]>();
  for (const [key, { rows }] of fileGroups) {
    const listedIds = index.listCandidates([key]).map(({ id }) => id);
    for (const { child } of rows) {
      const groupIds = unlistedIdsByChild.get(child) ?? child.groupIds;
      unlistedIdsByChild.set(
        child,
        groupIds.filter((id) => !listedIds.includes(id)),
      );
    }
  }
  return new Set([...unlistedIdsByChild].filter(([, ids]) => ids.length > 0).map(([child]) => child));
}

function findDefaultTarget(
  group: FileGroup,
  namesakes: GroupRecord[],
  childrenOfUnlistedGroups: Set<ChildRecord>,
): GroupRecord | null {
  if (namesakes.length > 1) {
    return null;
  }
  // An earlier import's group may have been matched to another, renamed or archived. It must not come back.
  const wasImported =
    group.rows.every(({ child }) => child.groupIds.length > 0) ||
    group.rows.some(({ child }) => childrenOfUnlistedGroups.has(child));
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
  const childrenOfUnlistedGroups = findChildrenOfUnlistedGroups(fileGroups, index);
  return mapInBatches([...fileGroups], ([key, group]) => {
    const choiceKey = createHash('sha256').update(key).digest('hex').slice(0, CHOICE_KEY_LENGTH);
    const choice = choices.get(choiceKey);
    const namesakes = index.listCandidates([key]);
    // Repeating an import with the same choices must not create the group again.
    const isChoiceApplicable = choice && ('groupId' in choice || namesakes.length === 0);
    const target = isChoiceApplicable
      ? getChosenTarget(group, choice, storedGroups)
      : findDefaultTarget(group, namesakes, childrenOfUnlistedGroups);
    const pendingRows = group.rows.filter(({ child }) => !wasEnrolled(child, target ? [target] : namesakes));
    return { name: group.name, rows: pendingRows, choiceKey, canCreate: namesakes.length === 0, target };
  });
}
