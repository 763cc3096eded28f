import { TRIAL_DAYS, type SchoolInput } from '@attendance/contract';
import { enterSchoolScope } from '../../core/access/schoolScope';
import type { UserScope } from '../../core/http/implementRoute';
import { generateCode } from '../../core/secrets';
import { toLocalDate } from '../../core/timeZone';
import { grantMembership } from '../members';
import { calculateTrialEnd } from '../trial';

export async function createSchool(
  userScope: UserScope,
  input: SchoolInput,
): Promise<{ membershipId: string }> {
  const { unscopedDb, user, now } = userScope;
  const trialEndsAt = calculateTrialEnd(toLocalDate(now, input.timeZone), TRIAL_DAYS, input.timeZone);
  const school = await unscopedDb
    .insertInto('schools')
    .values({ ...input, publicCode: generateCode(), trialEndsAt, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const scope = await enterSchoolScope(userScope, school.id);
  return { membershipId: await grantMembership(scope, { userId: user.id, role: 'admin' }) };
}
