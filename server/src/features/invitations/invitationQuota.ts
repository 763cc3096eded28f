import type { SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import { ApiError } from '../../core/errors';

// Anyone can start a trial, so its lower limit bounds the unsolicited mail that one school can send.
const DAILY_MAIL_LIMITS = { trial: 2000, expired: 2000, active: 20_000 };

export function createQuotaError(dailyLimit: number): ApiError {
  return new ApiError(
    'invitation_limit_reached',
    `The school has sent its ${dailyLimit} invitations for today`,
    {
      details: { max: dailyLimit },
    },
  );
}

/** Counts as many of `requestedCount` mails as fit against today's limit. */
export async function reserveInvitationMails(
  scope: SchoolScope,
  requestedCount: number,
): Promise<{ reservedCount: number; dailyLimit: number }> {
  const { db, today } = scope;
  await lockSchool(scope);
  const { plan } = await db.selectFrom('schools').select('plan').executeTakeFirstOrThrow();
  const counter = await db
    .insertInto('invitationCounters')
    .values({ date: today, mailCount: 0 })
    .onConflict((conflict) => conflict.columns(['schoolId', 'date']).doUpdateSet({ date: today }))
    .returning('mailCount')
    .executeTakeFirstOrThrow();
  const dailyLimit = DAILY_MAIL_LIMITS[plan];
  const reservedCount = Math.min(requestedCount, dailyLimit - counter.mailCount);
  await db
    .updateTable('invitationCounters')
    .set({ mailCount: counter.mailCount + reservedCount })
    .where('date', '=', today)
    .execute();
  return { reservedCount, dailyLimit };
}

/** Throws 'invitation_limit_reached' unless one more mail fits in today's limit. */
export async function reserveOneInvitationMail(scope: SchoolScope): Promise<void> {
  const { reservedCount, dailyLimit } = await reserveInvitationMails(scope, 1);
  if (reservedCount === 0) {
    throw createQuotaError(dailyLimit);
  }
}
