import { coreErrors } from './core/errors';
import type { ValidationIssue } from './core/validationIssue';
import { absencesErrors } from './features/absences';
import { accountErrors } from './features/account';
import { authErrors } from './features/auth';
import { bankStatementsErrors } from './features/bankStatements';
import { billingErrors } from './features/billing';
import { enrolmentErrors } from './features/enrolment';
import { exportsErrors } from './features/exports';
import { familiesErrors } from './features/families';
import { filesErrors } from './features/files';
import { groupsErrors } from './features/groups';
import { idCardErrors } from './features/idCard';
import { importsErrors } from './features/imports';
import { invitationsErrors } from './features/invitations';
import { joinCodesErrors } from './features/joinCodes';
import { locationsErrors } from './features/locations';
import { makeupsErrors } from './features/makeups';
import { membersErrors } from './features/members';
import { paymentsErrors } from './features/payments';
import { postsErrors } from './features/posts';
import { privacyErrors } from './features/privacy';
import { schoolsErrors } from './features/schools';
import { spreadsheetsErrors } from './features/spreadsheets';
import { timetableErrors } from './features/timetable';
import { trialErrors } from './features/trial';
import { tuitionErrors } from './features/tuition';

export const ERROR_STATUSES = {
  ...coreErrors,
  ...absencesErrors,
  ...accountErrors,
  ...authErrors,
  ...bankStatementsErrors,
  ...billingErrors,
  ...enrolmentErrors,
  ...exportsErrors,
  ...familiesErrors,
  ...filesErrors,
  ...groupsErrors,
  ...idCardErrors,
  ...importsErrors,
  ...invitationsErrors,
  ...joinCodesErrors,
  ...locationsErrors,
  ...makeupsErrors,
  ...membersErrors,
  ...paymentsErrors,
  ...postsErrors,
  ...privacyErrors,
  ...schoolsErrors,
  ...spreadsheetsErrors,
  ...timetableErrors,
  ...trialErrors,
  ...tuitionErrors,
};

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** The body of every error response. The app translates `code`; `message` is for developers. */
export interface ErrorBody {
  error: {
    code: ErrorCode;
    message: string;
    field?: string;
    issue?: ValidationIssue;
    details?: Record<string, unknown>;
  };
}
