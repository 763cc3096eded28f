import { absencesRoutes } from './features/absences';
import { accountRoutes } from './features/account';
import { attendanceRoutes } from './features/attendance';
import { auditRoutes } from './features/audit';
import { authRoutes } from './features/auth';
import { bankStatementsRoutes } from './features/bankStatements';
import { billingRoutes } from './features/billing';
import { calendarFeedRoutes } from './features/calendarFeed';
import { enrolmentRoutes } from './features/enrolment';
import { exportsRoutes } from './features/exports';
import { familiesRoutes } from './features/families';
import { filesRoutes } from './features/files';
import { groupsRoutes } from './features/groups';
import { idCardRoutes } from './features/idCard';
import { importsRoutes } from './features/imports';
import { invitationsRoutes } from './features/invitations';
import { joinCodesRoutes } from './features/joinCodes';
import { locationsRoutes } from './features/locations';
import { makeupsRoutes } from './features/makeups';
import { membersRoutes } from './features/members';
import { notificationsRoutes } from './features/notifications';
import { overviewRoutes } from './features/overview';
import { paymentsRoutes } from './features/payments';
import { postsRoutes } from './features/posts';
import { privacyRoutes } from './features/privacy';
import { schoolsRoutes } from './features/schools';
import { seasonsRoutes } from './features/seasons';
import { timetableRoutes } from './features/timetable';
import { trialRoutes } from './features/trial';
import { tuitionRoutes } from './features/tuition';

export const routes = {
  ...absencesRoutes,
  ...accountRoutes,
  ...attendanceRoutes,
  ...auditRoutes,
  ...authRoutes,
  ...bankStatementsRoutes,
  ...billingRoutes,
  ...calendarFeedRoutes,
  ...enrolmentRoutes,
  ...exportsRoutes,
  ...familiesRoutes,
  ...filesRoutes,
  ...groupsRoutes,
  ...idCardRoutes,
  ...importsRoutes,
  ...invitationsRoutes,
  ...joinCodesRoutes,
  ...locationsRoutes,
  ...makeupsRoutes,
  ...membersRoutes,
  ...notificationsRoutes,
  ...overviewRoutes,
  ...paymentsRoutes,
  ...postsRoutes,
  ...privacyRoutes,
  ...schoolsRoutes,
  ...seasonsRoutes,
  ...timetableRoutes,
  ...trialRoutes,
  ...tuitionRoutes,
};

export type RouteName = keyof typeof routes;
