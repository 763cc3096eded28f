import { createIssue, type GroupInput, type SeasonCopy, type SeasonInput } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { isAnyId } from '../../core/db/queryHelpers';
import { createValidationError, requireFound } from '../../core/errors';
import { requestContinuation } from '../enrolment';
import { createGroups } from '../groups';
import { publishChange } from '../notifications';
import { assertNoClashes, insertSeries, type SeriesRow } from '../timetable';

interface GroupDraft {
  sourceGroupId: string;
  group: GroupInput;
}

type WeeklySlot = Pick<SeriesRow, 'groupId' | 'roomId' | 'weekday' | 'startTime' | 'endTime'>;

export async function loadGroupDrafts(
  { db }: SchoolScope,
  { groups, firstDate, lastDate }: SeasonInput,
): Promise<GroupDraft[]> {
  const groupIds = groups.map(({ groupId }) => groupId);
  const sources = await db
    .selectFrom('groups')
    .select(['id', 'category', 'capacity', 'teacherId', 'makeupWindowDays'])
    .where(isAnyId('id', groupIds))
    .execute();
  const sourceById = new Map(sources.map((source) => [source.id, source]));
  return groups.map(({ groupId, name, monthlyPrice }) => {
    const { id: sourceGroupId, ...settings } = requireFound(sourceById.get(groupId), 'Group');
    return { sourceGroupId, group: { ...settings, name, monthlyPrice, firstDate, lastDate } };
  });
}

/** Lists the series of each group's final week, which leaves out times that were changed or dropped. */
function listFinalSlots(
  { db }: SchoolScope,
  groupIds: string[],
): Promise<(WeeklySlot & { roomArchivedAt: Date | null })[]> {
  const lastOccurrence = sql<string>`series.last_date - (extract(isodow from series.last_date)::integer - weekday + 7) % 7`;
  const finalWeekStart = sql<string>`(select max(last_date) - 6 from class_series where group_id = series.group_id)`;
  return db
    .selectFrom('classSeries as series')
    .innerJoin('rooms', 'rooms.id', 'roomId')
    .select(['groupId', 'roomId', 'weekday', 'startTime', 'endTime', 'rooms.archivedAt as roomArchivedAt'])
    .where(isAnyId('groupId', groupIds))
    .where(lastOccurrence, '>=', finalWeekStart)
    .execute();
}

export async function copySeason(
  scope: SchoolScope,
  drafts: GroupDraft[],
  input: SeasonInput,
): Promise<SeasonCopy> {
  const { firstDate, lastDate, includesChildren, allowsClashes } = input;
  if (lastDate < scope.today) {
    throw createValidationError('lastDate', createIssue('pastDate'));
  }
  const sourceGroupIds = drafts.map(({ sourceGroupId }) => sourceGroupId);
  const groupIds = await createGroups(
    scope,
    drafts.map(({ group }) => group),
  );
  const copies = sourceGroupIds.map((sourceGroupId, index) => ({
    sourceGroupId,
    groupId: requireFound(groupIds[index], 'Group'),
  }));

  const slots = await listFinalSlots(scope, sourceGroupIds);
  const series = copies.flatMap(({ sourceGroupId, groupId }) =>
    slots
      .filter((slot) => slot.groupId === sourceGroupId && slot.roomArchivedAt === null)
      .map((slot) => ({ ...slot, groupId, firstDate, lastDate })),
  );
  const classIds = await insertSeries(scope, series);
  if (!allowsClashes) {
    await assertNoClashes(scope, classIds);
  }

  const requestCount = includesChildren ? await requestContinuation(scope, copies) : 0;
  await recordAuditEvent(scope, { action: 'season_copied', itemCount: groupIds.length });
  publishChange(scope, 'classes', { groupIds });
  return {
    groupCount: groupIds.length,
    classCount: classIds.length,
    requestCount,
    skippedSeriesCount: slots.length - series.length,
  };
}
