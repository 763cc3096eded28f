import type { ApiErrorCode } from '../api/apiError';
import { absencesErrorMessages } from '../features/absences/errorMessages';
import { accountErrorMessages } from '../features/account/errorMessages';
import { authErrorMessages } from '../features/auth/errorMessages';
import { bankStatementsErrorMessages } from '../features/bankStatements/errorMessages';
import { billingErrorMessages } from '../features/billing/errorMessages';
import { enrolmentErrorMessages } from '../features/enrolment/errorMessages';
import { exportsErrorMessages } from '../features/exports/errorMessages';
import { familiesErrorMessages } from '../features/families/errorMessages';
import { filesErrorMessages } from '../features/files/errorMessages';
import { groupsErrorMessages } from '../features/groups/errorMessages';
import { idCardErrorMessages } from '../features/idCard/errorMessages';
import { importsErrorMessages } from '../features/imports/errorMessages';
import { invitationsErrorMessages } from '../features/invitations/errorMessages';
import { joinCodesErrorMessages } from '../features/joinCodes/errorMessages';
import { locationsErrorMessages } from '../features/locations/errorMessages';
import { makeupsErrorMessages } from '../features/makeups/errorMessages';
import { membersErrorMessages } from '../features/members/errorMessages';
import { paymentsErrorMessages } from '../features/payments/errorMessages';
import { postsErrorMessages } from '../features/posts/errorMessages';
import { privacyErrorMessages } from '../features/privacy/errorMessages';
import { schoolsErrorMessages } from '../features/schools/errorMessages';
import { spreadsheetsErrorMessages } from '../features/spreadsheets/errorMessages';
import { timetableErrorMessages } from '../features/timetable/errorMessages';
import { trialErrorMessages } from '../features/trial/errorMessages';
import { tuitionErrorMessages } from '../features/tuition/errorMessages';
import { coreErrorMessages } from './coreErrorMessages';
import type { Message } from './defineMessages';

export const errorMessages: Record<ApiErrorCode, Message> = {
  ...coreErrorMessages,
  ...absencesErrorMessages,
  ...accountErrorMessages,
  ...authErrorMessages,
  ...bankStatementsErrorMessages,
  ...billingErrorMessages,
  ...enrolmentErrorMessages,
  ...exportsErrorMessages,
  ...familiesErrorMessages,
  ...filesErrorMessages,
  ...groupsErrorMessages,
  ...idCardErrorMessages,
  ...importsErrorMessages,
  ...invitationsErrorMessages,
  ...joinCodesErrorMessages,
  ...locationsErrorMessages,
  ...makeupsErrorMessages,
  ...membersErrorMessages,
  ...paymentsErrorMessages,
  ...postsErrorMessages,
  ...privacyErrorMessages,
  ...schoolsErrorMessages,
  ...spreadsheetsErrorMessages,
  ...timetableErrorMessages,
  ...trialErrorMessages,
  ...tuitionErrorMessages,
};
