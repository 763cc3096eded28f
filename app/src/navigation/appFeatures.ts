import { absencesFeature } from '../features/absences/screens';
import { accountFeature } from '../features/account/screens';
import { attendanceFeature } from '../features/attendance/screens';
import { auditFeature } from '../features/audit/screens';
import { bankStatementsFeature } from '../features/bankStatements/screens';
import { billingFeature } from '../features/billing/screens';
import { calendarFeedFeature } from '../features/calendarFeed/screens';
import { enrolmentFeature } from '../features/enrolment/screens';
import { exportsFeature } from '../features/exports/screens';
import { familiesFeature } from '../features/families/screens';
import { groupsFeature } from '../features/groups/screens';
import { idCardFeature } from '../features/idCard/screens';
import { importsFeature } from '../features/imports/screens';
import { joinCodesFeature } from '../features/joinCodes/screens';
import { locationsFeature } from '../features/locations/screens';
import { makeupsFeature } from '../features/makeups/screens';
import { membersFeature } from '../features/members/screens';
import { notificationsFeature } from '../features/notifications/screens';
import { overviewFeature } from '../features/overview/screens';
import { paymentsFeature } from '../features/payments/screens';
import { postsFeature } from '../features/posts/screens';
import { privacyFeature } from '../features/privacy/screens';
import { schoolsFeature } from '../features/schools/screens';
import { seasonsFeature } from '../features/seasons/screens';
import { timetableFeature } from '../features/timetable/screens';
import { trialFeature } from '../features/trial/screens';
import { tuitionFeature } from '../features/tuition/screens';
import type { AppFeature } from './screenDefinition';

export const appFeatures: AppFeature[] = [
  absencesFeature,
  accountFeature,
  attendanceFeature,
  auditFeature,
  bankStatementsFeature,
  billingFeature,
  calendarFeedFeature,
  enrolmentFeature,
  exportsFeature,
  familiesFeature,
  groupsFeature,
  idCardFeature,
  importsFeature,
  joinCodesFeature,
  locationsFeature,
  makeupsFeature,
  membersFeature,
  notificationsFeature,
  overviewFeature,
  paymentsFeature,
  postsFeature,
  privacyFeature,
  schoolsFeature,
  seasonsFeature,
  timetableFeature,
  trialFeature,
  tuitionFeature,
];
