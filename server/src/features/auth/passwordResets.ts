import { HOUR_MS, type Language } from '@attendance/contract';
import type { Database } from '../../core/db/database';
import { ApiError } from '../../core/errors';
import { defineJob, enqueueJobs } from '../../core/jobs/job';
import { generateToken, hashToken } from '../../core/secrets';

const RESET_LINK_LIFETIME_MS = HOUR_MS;

function buildResetMail(link: string): Record<Language, { subject: string; text: string }> {
  return {
    en: {
      subject: 'Set a new password for Class Attendance',
      text: [
        `Set a new password:\n${link}`,
        'The link works once, for an hour. Using it signs you out on every device.',
        'If you did not ask for this, ignore this message. Your password stays the same.',
      ].join('\n\n'),
    },
    pl: {
      subject: 'Ustaw nowe hasło do Class Attendance',
      text: [
        `Ustaw nowe hasło:\n${link}`,
        'Link jest jednorazowy i ważny przez godzinę. Jego użycie wyloguje Cię na wszystkich urządzeniach.',
        'Jeśli to nie Twoja prośba, zignoruj tę wiadomość. Hasło pozostanie bez zmian.',
      ].join('\n\n'),
    },
  };
}

export const sendPasswordResetJob = defineJob<{ userId: string | null }>(
  'sendPasswordReset',
  async ({ userId }, { unscopedDb, clock, mailer, settings }) => {
    const user = await unscopedDb
      .selectFrom('users')
      .select(['id', 'email', 'language'])
      .where('id', '=', userId)
      .where('deletedAt', 'is', null)
      .executeTakeFirst();
    if (!user) {
      return;
    }
    const token = generateToken();
    const reset = {
      tokenHash: hashToken(token),
      expiresAt: new Date(clock.now().getTime() + RESET_LINK_LIFETIME_MS),
    };
    await unscopedDb
      .insertInto('passwordResets')
      .values({ userId: user.id, ...reset })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(reset))
      .execute();
    const link = `${settings.appUrl}/reset-password/${token}`;
    await mailer.send({ to: user.email, ...buildResetMail(link)[user.language] });
  },
);

/** Queues a job for an unknown address too, so that the response and its timing are the same. */
export async function requestPasswordReset(unscopedDb: Database, email: string): Promise<void> {
  const user = await unscopedDb
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  await enqueueJobs(unscopedDb, sendPasswordResetJob, [{ userId: user?.id ?? null }]);
}

/** Consumes `token` and returns its user. */
export function redeemPasswordReset(
  unscopedDb: Database,
  token: string,
  now: Date,
): Promise<{ userId: string; email: string }> {
  return unscopedDb
    .deleteFrom('passwordResets')
    .using('users')
    .whereRef('users.id', '=', 'passwordResets.userId')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now)
    .where('deletedAt', 'is', null)
    .returning(['userId', 'email'])
    .executeTakeFirstOrThrow(
      () => new ApiError('reset_link_invalid', 'The reset token is unknown, expired or used'),
    );
}
