import { object } from 'yup';
import { field } from '../core/field';
import { defineRoute } from '../core/route';
import { shape, type Infer } from '../core/shape';
import { balanceShape } from './billing';
import { childRequestShape } from './enrolment';
import { childSummaryShape } from './families';
import { groupSummaryShape } from './groups';
import { makeupShape } from './makeups';
import { postSummaryShape } from './posts';
import { childClassShape, classSummaryShape } from './timetable';

const homeShape = shape.object({
  children: shape.array(childSummaryShape),
  /** Every class from today to `lastDate`, then each child's first class after it, by start. */
  classes: shape.array(childClassShape),
  lastDate: shape.date,
  balance: balanceShape,
  makeups: shape.array(makeupShape),
  requests: shape.array(childRequestShape),
  posts: shape.array(postSummaryShape),
});
export type Home = Infer<typeof homeShape>;

const percentShape = shape.nullable(shape.integer);

const dashboardShape = shape.object({
  attendancePercent: percentShape,
  monthRevenue: shape.amount,
  nextClasses: shape.array(classSummaryShape),
  pendingRequestCount: shape.integer,
  /** Null for an activated school. */
  trialDaysLeft: shape.nullable(shape.integer),
  weeklyAttendance: shape.array(shape.object({ firstDate: shape.date, percent: percentShape })),
  monthlyRevenue: shape.array(shape.object({ month: shape.string, amount: shape.amount })),
  offerCount: shape.integer,
  arrearsAmount: shape.amount,
  flaggedPaymentCount: shape.integer,
  unmarkedClassCount: shape.integer,
  absenteeCount: shape.integer,
  fullestGroups: shape.array(groupSummaryShape),
  hasChildren: shape.boolean,
  hasInvitedGuardians: shape.boolean,
});
export type Dashboard = Infer<typeof dashboardShape>;

const groupAttendanceShape = shape.object({
  groupId: shape.id,
  groupName: shape.string,
  attendedCount: shape.integer,
  markedCount: shape.integer,
});
export type GroupAttendance = Infer<typeof groupAttendanceShape>;

const absenteeShape = shape.object({
  childId: shape.id,
  childName: shape.string,
  missedCount: shape.integer,
  firstMissedDate: shape.date,
  guardianName: shape.string,
  phone: shape.nullable(shape.string),
  email: shape.nullable(shape.string),
});
export type Absentee = Infer<typeof absenteeShape>;

const pageInput = object({ offset: field.offset });

export const overviewRoutes = {
  getHome: defineRoute({
    method: 'GET',
    path: '/api/home',
    summary: "Get the guardian's children, next classes, balance, make-ups, requests and latest posts",
    access: ['guardian'],
    output: homeShape,
  }),
  getDashboard: defineRoute({
    method: 'GET',
    path: '/api/dashboard',
    summary: "Get the school's figures, their trends and the counts of what needs attention",
    access: ['admin'],
    output: dashboardShape,
  }),
  listGroupAttendance: defineRoute({
    method: 'GET',
    path: '/api/dashboard/attendance',
    summary: "List each group's attendance over the last 30 days, the lowest first",
    access: ['admin'],
    input: pageInput,
    output: shape.page(groupAttendanceShape),
  }),
  listUnmarkedClasses: defineRoute({
    method: 'GET',
    path: '/api/dashboard/unmarked-classes',
    summary: 'List the classes of the last 14 days that ended without a staff mark, the latest first',
    access: ['admin'],
    input: pageInput,
    output: shape.page(classSummaryShape),
  }),
  listAbsentees: defineRoute({
    method: 'GET',
    path: '/api/dashboard/absentees',
    summary: 'List the enrolled children who missed their last three classes, within the last six weeks',
    access: ['admin'],
    input: pageInput,
    output: shape.page(absenteeShape),
  }),
  startGuardianPreview: defineRoute({
    method: 'POST',
    path: '/api/guardians/:guardianId/previews',
    summary: "Record in the audit log that the caller opens a guardian's preview",
    access: ['admin'],
    isAllowedAfterTrial: true,
  }),
};
