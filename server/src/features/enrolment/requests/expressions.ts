import { sql } from 'kysely';

// SQL fragments over `enrolment_requests`. Statuses are literals so that the partial indexes apply.

export const isOpenRequest = sql<boolean>`enrolment_requests.status in ('pending', 'waitlist')`;

/** Counts from 1 without gaps, and is null unless the request is on the waiting list. */
export const waitingListPosition = sql<number | null>`
  case when enrolment_requests.status = 'waitlist' then (
    select count(*)::integer from enrolment_requests ahead
    where ahead.group_id = enrolment_requests.group_id and ahead.status = 'waitlist'
      and ahead.sequence_number <= enrolment_requests.sequence_number
  ) end`;

export const isOffered = sql<boolean>`(enrolment_requests.status = 'waitlist' and enrolment_requests.offered_at is not null)`;

export const isPendingContinuation = sql<boolean>`(enrolment_requests.status = 'pending' and enrolment_requests.is_continuation)`;
