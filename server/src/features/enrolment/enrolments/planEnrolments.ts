import { createIssue } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { ApiError, createValidationError, requireFound } from '../../../core/errors';

export interface EnrolmentTarget {
  /** Null for a child who has no record yet. */
  childId: string | null;
  groupId: string;
  /** Defaults to today, or to tomorrow once the group's classes of today have ended. */
  firstDate?: string | null;
}

export interface EnrolmentPlan {
  /** Not before the group starts, and after the child's previous enrolment in it. */
  firstDate: string;
  firstClassDate: string | null;
  /** HH:MM. */
  firstClassTime: string | null;
  /** The location, the room and the address. */
  firstClassVenue: string | null;
  /** YYYY-MM of the first class, or of `firstDate` if none is planned. */
  firstMonth: string;
  monthlyPrice: number;
  groupLastDate: string | null;
  isAlreadyEnrolled: boolean;
  isChildArchived: boolean;
}

/** A past date would change the rosters of classes that have been held. */
export function assertNotPastFirstDate({ today }: SchoolScope, firstDate: string | null | undefined): void {
  if (firstDate && firstDate < today) {
    throw createValidationError('firstDate', createIssue('pastDate'));
  }
}

/** Extends each target with its plan, keeping their order. */
export async function planEnrolments<Target extends EnrolmentTarget>(
  { db, now, today }: SchoolScope,
  targets: readonly Target[],
): Promise<(Target & EnrolmentPlan)[]> {
  const { rows } = await sql<EnrolmentPlan>`
    select start.first_date, first_class.date as first_class_date,
      to_char(first_class.start_time, 'HH24:MI') as first_class_time,
      (select concat_ws(', ', l.name, r.name, l.address)
        from rooms r join locations l on l.id = r.location_id where r.id = first_class.room_id) as first_class_venue,
      to_char(coalesce(first_class.date, start.first_date), 'YYYY-MM') as first_month,
      g.monthly_price, g.last_date as group_last_date,
      exists (
        select from active_enrolments(${today}) e where e.child_id = t.child_id and e.group_id = g.id
      ) as is_already_enrolled,
      exists (select from children where id = t.child_id and archived_at is not null) as is_child_archived
    from unnest(
      ${targets.map(({ childId }) => childId)}::uuid[],
      ${targets.map(({ groupId }) => groupId)}::uuid[],
      ${targets.map(({ firstDate }) => firstDate ?? null)}::date[]
    ) with ordinality as t (child_id, group_id, first_date, index)
    join groups g on g.id = t.group_id
    cross join lateral (
      select case when max(ends_at) <= ${now} then ${today}::date + 1 else ${today}::date end as date
      from classes where group_id = g.id and date = ${today} and status <> 'cancelled'
    ) default_start
    cross join lateral (
      select greatest(coalesce(t.first_date, default_start.date), g.first_date, max(e.last_date) + 1) as first_date
      from enrolments e where e.child_id = t.child_id and e.group_id = g.id and e.last_date >= e.first_date
    ) start
    left join lateral (
      select date, start_time, room_id from classes
      where group_id = g.id and date >= start.first_date and status <> 'cancelled'
      order by date, start_time limit 1
    ) first_class on true
    order by t.index`.execute(db);
  // An unknown group drops its row, which leaves the last target without one.
  return targets.map((target, index) => ({ ...target, ...requireFound(rows[index], 'Group') }));
}

export async function planEnrolment(scope: SchoolScope, target: EnrolmentTarget): Promise<EnrolmentPlan> {
  const [plan] = await planEnrolments(scope, [target]);
  return requireFound(plan, 'Group');
}

/** Returns the reason why `plan` cannot become an enrolment, capacity aside. */
export function findEnrolmentError(plan: EnrolmentPlan): ApiError | null {
  if (plan.isAlreadyEnrolled) {
    return new ApiError('already_enrolled', 'The child has an active enrolment in the group');
  }
  if (plan.isChildArchived) {
    return new ApiError('archived_child_not_enrollable', 'The child is archived');
  }
  if (plan.groupLastDate !== null && plan.firstDate > plan.groupLastDate) {
    return new ApiError('group_closed', `firstDate ${plan.firstDate} is after the group's last date`);
  }
  return null;
}

export function assertEnrollable(plan: EnrolmentPlan): void {
  const error = findEnrolmentError(plan);
  if (error) {
    throw error;
  }
}
