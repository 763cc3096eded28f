import { addMonths, getMonth, type Dashboard } from '@attendance/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { MemberScope } from '../../core/access/memberScope';
import type { SchoolScope } from '../../core/access/schoolScope';
import { definePrecompiledQuery } from '../../core/db/precompiledQuery';
import { requireFound } from '../../core/errors';
import { selectArrearsTotal, selectRevenue } from '../billing';
import { isOffered, isOpenGroup } from '../enrolment';
import { selectEnrolledCount, selectGroupSummaries } from '../groups';
import { selectClassSummaries } from '../timetable';
import { calculateTrialDaysLeft } from '../trial';
import { selectAbsentees } from './absentees';
import { parseNestedClass } from './parseNestedClass';
import { dailyAttendance, summarizeAttendance, withRecentAttendance } from './recentAttendance';
import { isUnmarkedClass } from './unmarkedClasses';

const NEXT_CLASS_COUNT = 5;
const GROUP_COUNT = 6;
const CHART_MONTH_COUNT = 6;

const pendingRequestCount = sql<number>`(select count(*) from enrolment_requests where status = 'pending')`;
const offerCount = sql<number>`(select count(*) from enrolment_requests where ${isOffered})`;
const flaggedPaymentCount = sql<number>`(select count(*) from payments where flag is not null)`;
const hasChildren = sql<boolean>`exists (select from children)`;
const hasInvitedGuardians = sql<boolean>`(
  exists (select from memberships where role = 'guardian')
  or exists (select from invitations where guardian_id is not null)
)`;

/** A class in progress still counts as next. */
function selectNextClasses(scope: SchoolScope): ReturnType<typeof selectClassSummaries> {
  // Ordering by date alone lets the index scan stop after the first days that hold enough classes.
  const classIds = scope.db
    .selectFrom('classes')
    .select('id')
    .where('date', '>=', scope.today)
    .where('endsAt', '>', scope.now)
    .where('status', '!=', 'cancelled')
    .orderBy('date')
    .fetch(NEXT_CLASS_COUNT, 'with ties');
  return selectClassSummaries(scope)
    .where('classes.id', 'in', classIds)
    .orderBy('classes.startsAt')
    .orderBy('groups.name')
    .limit(sql.lit(NEXT_CLASS_COUNT));
}

function selectFullestGroups(scope: SchoolScope): ReturnType<typeof selectGroupSummaries> {
  return selectGroupSummaries(scope)
    .where(isOpenGroup(scope.today))
    .orderBy(sql`${selectEnrolledCount(scope.today)}::real / groups.capacity`, 'desc')
    .orderBy('groups.name')
    .limit(sql.lit(GROUP_COUNT));
}

function listChartMonths(today: string): string[] {
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
    addMonths(getMonth(today), index + 1 - CHART_MONTH_COUNT),
  );
}

const queryDashboard = definePrecompiledQuery((scope) => {
  const revenues = listChartMonths(scope.today).map((month) => selectRevenue(scope, month));
  return withRecentAttendance(scope)
    .selectFrom('schools')
    .select([
      'plan',
      'trialEndsAt',
      'timeZone',
      jsonArrayFrom(dailyAttendance).as('attendanceDays'),
      sql<number[]>`json_build_array(${sql.join(revenues)})`.as('revenues'),
      jsonArrayFrom(selectNextClasses(scope)).as('nextClasses'),
      jsonArrayFrom(selectFullestGroups(scope)).as('fullestGroups'),
      pendingRequestCount.as('pendingRequestCount'),
      offerCount.as('offerCount'),
      selectArrearsTotal(scope).as('arrearsAmount'),
      flaggedPaymentCount.as('flaggedPaymentCount'),
      sql<number>`(select count(*) from classes where ${isUnmarkedClass(scope)})`.as('unmarkedClassCount'),
      sql<number>`(select count(*) from ${selectAbsentees(scope)} absentees)`.as('absenteeCount'),
      hasChildren.as('hasChildren'),
      hasInvitedGuardians.as('hasInvitedGuardians'),
    ])
    .compile();
});

export async function getDashboard(scope: MemberScope): Promise<Dashboard> {
  const { now, today } = scope;
  const months = listChartMonths(today);
  const [row] = await queryDashboard(scope);
  const { plan, trialEndsAt, timeZone, attendanceDays, revenues, nextClasses, ...figures } = requireFound(
    row,
    'School',
  );

  return {
    ...figures,
    ...summarizeAttendance(attendanceDays, today),
    monthRevenue: revenues.at(-1) ?? 0,
    monthlyRevenue: months.map((month, index) => ({ month, amount: revenues[index] ?? 0 })),
    nextClasses: nextClasses.map(parseNestedClass),
    trialDaysLeft: calculateTrialDaysLeft({ plan, trialEndsAt, timeZone }, now),
  };
}
