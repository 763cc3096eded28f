import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { lockSchool } from '../../../core/db/lockSchool';
import { publishChange } from '../../notifications';
import { buildOfferText, buildWaitlistedText } from '../notices/noticeTexts';
import { notifyApplicants } from '../notices/sendNotices';
import { loadOccupancies, type GroupOccupancy, type OccupancyByGroupId } from './occupancy';

type CountFreedPlaces = (group: GroupOccupancy) => number;

/** Waitlists the pending requests of full groups, and retracts the offers that exceed the free places. */
async function waitlistSurplusRequests({ db }: SchoolScope, groups: GroupOccupancy[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    update enrolment_requests set status = 'waitlist', offered_at = null
    where id in (
      select id from (
        select r.id, r.status, r.offered_at, g."freeCount" as free_count,
          count(r.offered_at) over (partition by r.group_id order by r.sequence_number) as offer_number
        from json_to_recordset(${JSON.stringify(groups)}) as g (id uuid, "freeCount" integer)
        join enrolment_requests r on r.group_id = g.id and r.status in ('pending', 'waitlist')
      ) request
      where (status = 'pending' and free_count <= 0) or (offered_at is not null and offer_number > free_count)
    )
    returning id`.execute(db);
  return rows.map(({ id }) => id);
}

async function offerFreedPlaces(
  { db, now }: SchoolScope,
  groups: GroupOccupancy[],
  countFreedPlaces: CountFreedPlaces,
): Promise<string[]> {
  const offers = groups
    .filter((group) => group.isOpen)
    .map((group) => ({ id: group.id, count: Math.min(countFreedPlaces(group), countUnofferedPlaces(group)) }))
    .filter(({ count }) => count > 0);
  const { rows } = await sql<{ id: string }>`
    update enrolment_requests set offered_at = ${now}
    where id in (
      select request.id
      from json_to_recordset(${JSON.stringify(offers)}) as g (id uuid, count integer), lateral (
        select r.id from enrolment_requests r
        where r.group_id = g.id and r.status = 'waitlist' and r.offered_at is null
        order by r.sequence_number limit g.count
      ) request
    )
    returning id`.execute(db);
  return rows.map(({ id }) => id);
}

function countUnofferedPlaces({ freeCount, continuingCount, offerCount }: GroupOccupancy): number {
  return freeCount - continuingCount - offerCount;
}

async function rebalanceGroups(
  scope: SchoolScope,
  groupIds: readonly string[],
  countFreedPlaces: CountFreedPlaces,
): Promise<void> {
  const groups = [...(await loadOccupancies(scope, groupIds)).values()];
  await notifyApplicants(scope, await waitlistSurplusRequests(scope, groups), buildWaitlistedText);
  await notifyApplicants(scope, await offerFreedPlaces(scope, groups, countFreedPlaces), buildOfferText);
  publishChange(scope, 'enrolment', { groupIds: groups.map(({ id }) => id) });
}

/** Call it after the group's free places changed by `freeCountChange`, as they do with its capacity. */
export async function rebalanceWaitingList(
  scope: SchoolScope,
  groupId: string,
  freeCountChange: number,
): Promise<void> {
  await lockSchool(scope);
  await rebalanceGroups(scope, [groupId], () => freeCountChange);
}

/**
 * Wraps every write to enrolments and requests: it locks the school, runs `action` and rebalances
 * the waiting lists. Only the places that `action` freed are offered, so a request that the admin
 * waitlisted in spite of free places keeps waiting.
 */
export async function changeOccupancy<Result>(
  scope: SchoolScope,
  groupIds: readonly string[],
  action: (occupancies: OccupancyByGroupId) => Promise<Result>,
): Promise<Result> {
  await lockSchool(scope);
  const initialOccupancies = await loadOccupancies(scope, groupIds);
  const result = await action(initialOccupancies);
  await rebalanceGroups(
    scope,
    groupIds,
    (group) => countUnofferedPlaces(group) - countUnofferedPlaces(initialOccupancies.get(group.id) ?? group),
  );
  return result;
}
