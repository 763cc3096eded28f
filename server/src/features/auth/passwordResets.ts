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

export const sendPasswordResetJob = defineJob<{ email: string }>(
  'sendPasswordReset',
  async ({ email }, { unscopedDb, clock, mailer, settings }) => {
    const user = await unscopedDb
      .selectFrom('users')
      .select(['id', 'language'])
      .where('email', '=', email)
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
    await mailer.send({ to: email, ...buildResetMail(link)[user.language] });
  },
);

/** The job looks the account up, so the response and its timing are the same for every address. */
export function requestPasswordReset(unscopedDb: Database, email: string): Promise<void> {
  return enqueueJobs(unscopedDb, sendPasswordResetJob, [{ email }]);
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
