import { LIMITS, type Makeup, type NoSlotReason, type Page } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { fetchPage } from '../../core/db/queryHelpers';
import { selectClassSummaries, type ClassSummaryRow } from '../timetable';
import { FREE_SEAT_COUNT } from './seats';

type SlotRow = ClassSummaryRow & { freeSeatCount: number };

/** The conditions on `classes` and `groups` that a slot meets, keyed by the reason shown when none does. */
type SlotConditions = Record<NoSlotReason, RawBuilder<boolean>>;

function buildSlotConditions({ now, today }: SchoolScope, makeup: Makeup): SlotConditions {
  const { childId, missedClass, targetClass, lastDate } = makeup;
  const ownClassIds = [missedClass.id, ...(targetClass ? [targetClass.id] : [])];
  const missedGroup = sql`groups g where g.id = ${missedClass.groupId}`;
  return {
    no_matching_group: sql`(groups.is_active
      and groups.monthly_price = (select g.monthly_price from ${missedGroup})
      and ((select g.category is null from ${missedGroup})
        or lower(groups.category) = (select lower(g.category) from ${missedGroup}))
      and groups.id not in (
        select e.group_id from enrolments e
        where e.child_id = ${childId}
          and (e.last_date is null or e.last_date >= greatest(e.first_date, ${today}::date))))`,
    no_class_in_window: sql`(classes.date between ${today} and ${lastDate} and classes.starts_at > ${now}
      and classes.status <> 'cancelled' and classes.id <> all(${ownClassIds}::uuid[]))`,
    schedule_clash: sql`not tstzrange(classes.starts_at, classes.ends_at) && any(array(
      select tstzrange(c.starts_at, c.ends_at) from class_rosters r join classes c on c.id = r.class_id
      where r.child_id = ${childId} and c.date between ${today} and ${lastDate}
        and c.status <> 'cancelled' and c.id <> all(${ownClassIds}::uuid[])))`,
    no_free_seat: sql`${FREE_SEAT_COUNT} > 0`,
  };
}

function combineConditions(conditions: RawBuilder<boolean>[]): RawBuilder<boolean> {
  return sql.join(conditions, sql` and `) as RawBuilder<boolean>;
}

async function findNoSlotReason(scope: SchoolScope, conditions: SlotConditions): Promise<NoSlotReason> {
  const matchingClasses = sql`select from classes join groups on groups.id = classes.group_id
    where ${conditions.no_matching_group} and ${conditions.no_class_in_window}`;
  const reason = sql<NoSlotReason>`case
    when not exists (select from groups where ${conditions.no_matching_group}) then 'no_matching_group'
    when not exists (${matchingClasses}) then 'no_class_in_window'
    when not exists (${matchingClasses} and ${conditions.schedule_clash}) then 'schedule_clash'
    else 'no_free_seat' end`;
  return (await scope.db.selectNoFrom(reason.as('reason')).executeTakeFirstOrThrow()).reason;
}

function fetchSlotPage(
  scope: SchoolScope,
  conditions: SlotConditions,
  offset: number,
): Promise<Page<SlotRow>> {
  const { no_free_seat: hasFreeSeat, ...otherConditions } = conditions;
  // `offset 0` makes PostgreSQL sort first, so it counts seats only until the page is full.
  const slotIds = sql`
    select id from (
      select classes.id, classes.group_id, classes.date, classes.starts_at
      from classes join groups on groups.id = classes.group_id
      where ${combineConditions(Object.values(otherConditions))}
      order by classes.date, classes.starts_at, classes.id offset 0
    ) classes
    where ${hasFreeSeat}
    order by date, starts_at, id limit ${offset + LIMITS.pageSize + 1}`;
  const query = selectClassSummaries(scope)
    .select(FREE_SEAT_COUNT.as('freeSeatCount'))
    .where(sql<boolean>`classes.id = any(array(${slotIds}))`)
    .orderBy('classes.startsAt')
    .orderBy('classes.id');
  return fetchPage(query, offset);
}

export async function listMakeupSlots(
  scope: SchoolScope,
  makeup: Makeup,
  offset: number,
): Promise<Page<SlotRow> & { noSlotReason: NoSlotReason | null }> {
  if (makeup.status !== 'available' && makeup.status !== 'booked') {
    return { items: [], nextOffset: null, noSlotReason: null };
  }
  const conditions = buildSlotConditions(scope, makeup);
  const page = await fetchSlotPage(scope, conditions, offset);
  const hasNoSlot = offset === 0 && page.items.length === 0;
  return { ...page, noSlotReason: hasNoSlot ? await findNoSlotReason(scope, conditions) : null };
}

export async function isSlotBookable(scope: SchoolScope, makeup: Makeup, classId: string): Promise<boolean> {
  const slot = await selectClassSummaries(scope)
    .where('classes.id', '=', classId)
    .where(combineConditions(Object.values(buildSlotConditions(scope, makeup))))
    .executeTakeFirst();
  return slot !== undefined;
}
