import {
  HOUR_MS,
  STALE_OFFER_HOURS,
  type EnrolmentRequest,
  type Page,
  type RequestFilter,
} from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { fetchPage, isAnyId } from '../../../core/db/queryHelpers';
import { requireFound } from '../../../core/errors';
import { toLocalInstant } from '../../../core/timeZone';
import { loadOccupancies } from '../capacity/occupancy';
import {
  isOffered,
  isOpenRequest,
  isPendingContinuation,
  waitingListPosition,
} from '../requests/expressions';
import { guardianMatches, selectChildMatches } from './matches';

const needsDecision = sql<boolean>`(enrolment_requests.status = 'pending' or ${isOffered})`;

const FILTER_CONDITIONS: Record<RequestFilter, RawBuilder<boolean>> = {
  open: isOpenRequest,
  waitlist: sql`status = 'waitlist'`,
  closed: sql`not ${isOpenRequest}`,
};

const FILTER_ORDERS: Record<RequestFilter, RawBuilder<unknown>> = {
  open: sql`${needsDecision} desc, sequence_number`,
  waitlist: sql`groups.name, groups.id, sequence_number`,
  closed: sql`decided_at desc, sequence_number`,
};

interface RequestQuery {
  filter: RequestFilter;
  groupId: string | null;
  offset: number;
}

export async function listRequests(
  scope: SchoolScope,
  { filter, groupId, offset }: RequestQuery,
): Promise<Page<EnrolmentRequest>> {
  const { db, now, today, school } = scope;
  const orderedRequests = db
    .selectFrom('enrolmentRequests')
    .innerJoin('groups', 'groups.id', 'groupId')
    .select(['enrolmentRequests.id', 'groupId'])
    .orderBy(FILTER_ORDERS[filter]);
  // Paging the ids first keeps OFFSET from computing matches for the rows that it skips.
  const { items, nextOffset } = await fetchPage(
    orderedRequests
      .where(FILTER_CONDITIONS[filter])
      .$if(groupId !== null, (query) => query.where('groupId', '=', groupId)),
    offset,
  );

  const staleBefore = new Date(now.getTime() - STALE_OFFER_HOURS * HOUR_MS);
  const birthDate = sql<string | null>`coalesce(children.birth_date, enrolment_requests.birth_date)`;
  const requestIds = items.map(({ id }) => id);
  const requests = await orderedRequests
    .leftJoin('children', 'children.id', 'childId')
    .leftJoin('guardians', 'guardians.id', 'children.primaryGuardianId')
    .select((eb) => [
      'status',
      'childId',
      'consentText',
      'discountPercent',
      'discountAmount',
      'enrolmentRequests.createdAt',
      'groups.name as groupName',
      waitingListPosition.as('position'),
      isOffered.as('isOffered'),
      isPendingContinuation.as('isContinuation'),
      sql<boolean>`${isOffered} and offered_at < ${staleBefore}`.as('isOfferStale'),
      sql<string>`coalesce(children.name, child_name)`.as('childName'),
      birthDate.as('birthDate'),
      sql<number | null>`extract(year from age(${today}::date, ${birthDate}))`.as('age'),
      eb.fn.coalesce('guardianName', 'guardians.name').as('guardianName'),
      eb.fn.coalesce('enrolmentRequests.email', 'guardians.email').as('email'),
      eb.fn.coalesce('enrolmentRequests.phone', 'guardians.phone').as('phone'),
      selectChildMatches(today).as('childMatches'),
      guardianMatches.as('guardianMatches'),
    ])
    .where(isAnyId('enrolmentRequests.id', requestIds))
    .execute();

  const groupIds = items.map((request) => request.groupId);
  const occupancies = await loadOccupancies(scope, groupIds);
  return {
    nextOffset,
    items: requests.map((request) => {
      const { freeCount, continuingCount, waitingCount } = requireFound(
        occupancies.get(request.groupId),
        'Group',
      );
      const waitingAheadCount = request.position === null ? waitingCount : request.position - 1;
      return {
        ...request,
        freeCount,
        aheadCount: request.isContinuation ? 0 : continuingCount + waitingAheadCount,
        createdAt: toLocalInstant(request.createdAt, school.timeZone),
      };
    }),
  };
}
