import { addDays, ID_TOKEN_DAY_COUNT, type IdCard } from '@attendance/contract';
import { requireGuardianId, type MemberScope } from '../../core/access/memberScope';
import { loadGuardian } from '../../core/access/objectRules';
import { buildIdCode } from './idCodes';

export async function getIdCard(scope: MemberScope): Promise<IdCard> {
  const { db, member, settings, today } = scope;
  if (member.isPreview) {
    const { name } = await loadGuardian(scope, requireGuardianId(scope));
    return { name, tokens: [] };
  }
  const user = await db
    .selectFrom('users')
    .select(['displayName', 'passwordRevision'])
    .where('id', '=', member.userId)
    .executeTakeFirstOrThrow();
  const dates = Array.from({ length: ID_TOKEN_DAY_COUNT }, (_, dayOffset) => addDays(today, dayOffset));
  return {
    name: user.displayName,
    tokens: dates.map((date) => ({
      date,
      code: buildIdCode(settings.secretKey, {
        membershipId: member.id,
        date,
        passwordRevision: user.passwordRevision,
      }),
    })),
  };
}
