import { addMonths, getMonth } from '@attendance/contract';
import { sql } from 'kysely';
import { runInSchool, type SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { defineSweep } from '../../core/jobs/job';
import { runMonthlyBilling } from './monthlyBilling';

function getNextMonthStart(today: string): string {
  return `${addMonths(getMonth(today), 1)}-01`;
}

export async function updateAutomaticBilling(scope: SchoolScope, isEnabled: boolean): Promise<void> {
  // Enabling twice keeps a run that is already due.
  const nextBillingDate = sql<string>`coalesce(next_billing_date, ${getNextMonthStart(scope.today)})`;
  await scope.db
    .updateTable('schools')
    .set({ nextBillingDate: isEnabled ? nextBillingDate : null })
    .where('id', '=', scope.school.id)
    .execute();
  await recordAuditEvent(scope, { action: 'payment_settings_changed' });
}

async function billCurrentMonthIfDue(scope: SchoolScope): Promise<void> {
  const dueSchool = await scope.db
    .updateTable('schools')
    .set({ nextBillingDate: getNextMonthStart(scope.today) })
    .where('id', '=', scope.school.id)
    .where('nextBillingDate', '<=', scope.today)
    .returning('id')
    .executeTakeFirst();
  if (dueSchool) {
    await runMonthlyBilling(scope, { month: getMonth(scope.today), groupId: null });
  }
}

export const automaticBillingSweep = defineSweep('runAutomaticBilling', async (services) => {
  const now = services.clock.now();
  const schools = await services.unscopedDb
    .selectFrom('schools')
    .select('id')
    .where('nextBillingDate', '<=', sql<string>`(${now}::timestamptz at time zone time_zone)::date`)
    .where(sql<boolean>`not is_trial_expired(schools, ${now})`)
    .execute();
  for (const { id: schoolId } of schools) {
    // A failure in one school must not stop the others. The next sweep retries it.
    await runInSchool(services, schoolId, billCurrentMonthIfDue).catch((error: unknown) => {
      services.errorReporter.reportError(error, 'runAutomaticBilling');
    });
  }
});
