import {
  buildConsentText,
  createIssue,
  type PublicRequestInput,
  type RequestState,
} from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { ApiError, createValidationError } from '../../../core/errors';
import type { Services } from '../../../core/services';
import { findJoinCode } from '../../joinCodes';
import { buildReceivedText, buildWaitlistedText } from '../notices/noticeTexts';
import { notifyApplicants } from '../notices/sendNotices';
import { submitRequest } from './submitRequest';

/** Resolves a school's public code or a guardian join code. It spends no use of the join code. */
export async function resolveEnrolmentCode(
  { unscopedDb, clock }: Services,
  code: string,
): Promise<{ schoolId: string; groupId: string | null }> {
  const school = await unscopedDb
    .selectFrom('schools')
    .select('id')
    .where('publicCode', '=', code)
    .executeTakeFirst();
  if (school) {
    return { schoolId: school.id, groupId: null };
  }
  const joinCode = await findJoinCode(unscopedDb, code, clock.now());
  if (joinCode?.role !== 'guardian') {
    throw new ApiError('code_not_recognised', 'The code is neither a public code nor a usable guardian code');
  }
  return joinCode;
}

/** The result does not depend on the school's children, so it cannot reveal who attends. */
export async function submitVisitorRequest(
  scope: SchoolScope,
  input: PublicRequestInput,
): Promise<RequestState> {
  const { groupId, childName, birthDate, guardianName, email, phone, language } = input;
  if (birthDate > scope.today) {
    throw createValidationError('birthDate', createIssue('futureDate'));
  }
  const consent = { consentText: buildConsentText(scope.school.name, language), consentedAt: scope.now };
  const request = await submitRequest(
    scope,
    { groupId, childName, birthDate, guardianName, email, phone, language, ...consent },
    sql`email = ${email} and birth_date = ${birthDate} and search_text = normalize_search_text(${childName})`,
  );
  if (!request.isRepeat) {
    await notifyApplicants(
      scope,
      [request.id],
      request.status === 'pending' ? buildReceivedText : buildWaitlistedText,
    );
  }
  return request;
}
