import { absencesCases } from './cases/absences';
import { accountCases } from './cases/account';
import { attendanceCases } from './cases/attendance';
import { auditCases } from './cases/audit';
import { authCases } from './cases/auth';
import { bankStatementsCases } from './cases/bankStatements';
import { billingCases } from './cases/billing';
import { calendarFeedCases } from './cases/calendarFeed';
import { enrolmentCases } from './cases/enrolment';
import { exportsCases } from './cases/exports';
import { familiesCases } from './cases/families';
import { filesCases } from './cases/files';
import { groupsCases } from './cases/groups';
import { idCardCases } from './cases/idCard';
import { importsCases } from './cases/imports';
import { invitationsCases } from './cases/invitations';
import { joinCodesCases } from './cases/joinCodes';
import { locationsCases } from './cases/locations';
import { makeupsCases } from './cases/makeups';
import { membersCases } from './cases/members';
import { notificationsCases } from './cases/notifications';
import { overviewCases } from './cases/overview';
import { paymentsCases } from './cases/payments';
import { postsCases } from './cases/posts';
import { privacyCases } from './cases/privacy';
import { schoolsCases } from './cases/schools';
import { seasonsCases } from './cases/seasons';
import { timetableCases } from './cases/timetable';
import { trialCases } from './cases/trial';
import { tuitionCases } from './cases/tuition';

export const routeCases = {
  ...absencesCases,
  ...accountCases,
  ...attendanceCases,
  ...auditCases,
  ...authCases,
  ...bankStatementsCases,
  ...billingCases,
  ...calendarFeedCases,
  ...enrolmentCases,
  ...exportsCases,
  ...familiesCases,
  ...filesCases,
  ...groupsCases,
  ...idCardCases,
  ...importsCases,
  ...invitationsCases,
  ...joinCodesCases,
  ...locationsCases,
  ...makeupsCases,
  ...membersCases,
  ...notificationsCases,
  ...overviewCases,
  ...paymentsCases,
  ...postsCases,
  ...privacyCases,
  ...schoolsCases,
  ...seasonsCases,
  ...timetableCases,
  ...trialCases,
  ...tuitionCases,
};
