import type { Language, ReminderCounts } from '@attendance/contract';
import { sql } from 'kysely';
import { runInSchool, type SchoolScope } from '../../../core/access/schoolScope';
import { defineJob, enqueueJobs } from '../../../core/jobs/job';
import { reminderAddress, selectFamilyArrears } from '../reports/arrears';
import { getGuardianBilling } from '../reports/guardianBilling';
import { buildReminderMail, type Reminder } from './reminderMail';

async function loadReminder(scope: SchoolScope, guardianId: string): Promise<Reminder | null> {
  const { email, userId, language } = await scope.db
    .selectFrom('guardians')
    .innerJoin('schools', 'schools.id', 'guardians.schoolId')
    .leftJoin('users', 'users.id', 'guardians.userId')
    .select([
      reminderAddress.as('email'),
      'guardians.userId',
      sql<Language>`coalesce(users.language, schools.language)`.as('language'),
    ])
    .where('guardians.id', '=', guardianId)
    .executeTakeFirstOrThrow();
  const { openCharges, transfer } = await getGuardianBilling(scope, guardianId);
  const overdueCharges = openCharges.filter(({ isOverdue }) => isOverdue);
  if (email === null || overdueCharges.length === 0) {
    return null;
  }
  const paymentsUrl = userId && `${scope.settings.appUrl}/payments`;
  return { email, language, schoolName: scope.school.name, overdueCharges, transfer, paymentsUrl };
}

/** Reads the ledger when it runs, so a family that has paid in the meantime gets no reminder. */
export const mailPaymentReminderJob = defineJob<{ schoolId: string; guardianId: string }>(
  'mailPaymentReminder',
  async ({ schoolId, guardianId }, services) => {
    const reminder = await runInSchool(services, schoolId, (scope) => loadReminder(scope, guardianId));
    if (reminder) {
      await services.mailer.send(await buildReminderMail(reminder));
    }
  },
);

/** Reminds the family of `guardianId`, or every family in arrears when it is null. */
export async function sendReminders(scope: SchoolScope, guardianId: string | null): Promise<ReminderCounts> {
  const { db, school, today } = scope;
  const query = db
    .selectFrom(selectFamilyArrears(scope).as('arrears'))
    .innerJoin('guardians', 'guardians.id', 'arrears.guardianId')
    .select(['guardians.id', reminderAddress.as('email')])
    .orderBy('guardians.id');
  const guardians = await (guardianId ? query.where('guardians.id', '=', guardianId) : query).execute();
  const recipientIds = guardians.filter(({ email }) => email !== null).map(({ id }) => id);
  const { rows: reminders } = await sql<{ guardianId: string }>`
    insert into payment_reminders (guardian_id, sent_date) select unnest(${recipientIds}::uuid[]), ${today}
    on conflict (guardian_id) do update set sent_date = excluded.sent_date
      where payment_reminders.sent_date < excluded.sent_date
    returning guardian_id`.execute(db);
  await enqueueJobs(
    db,
    mailPaymentReminderJob,
    reminders.map((reminder) => ({ ...reminder, schoolId: school.id })),
  );
  return {
    sentCount: reminders.length,
    withoutEmailCount: guardians.length - recipientIds.length,
    alreadyRemindedCount: recipientIds.length - reminders.length,
  };
}
