import { DAY_MS, type SchoolName } from '@attendance/contract';
import { sql } from 'kysely';
import { enterSchoolScope, type SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import { ApiError } from '../../core/errors';
import type { UserScope } from '../../core/http/implementRoute';
import { defineJob, enqueueJobs } from '../../core/jobs/job';

export function listSoleAdminSchools({ unscopedDb, user }: UserScope): Promise<SchoolName[]> {
  const admins = unscopedDb
    .selectFrom('memberships')
    .where('role', '=', 'admin')
    .where('endedAt', 'is', null);
  return admins
    .innerJoin('schools', 'schools.id', 'memberships.schoolId')
    .select(['schools.id', 'schools.name'])
    .where('schools.id', 'in', admins.select('schoolId').where('userId', '=', user.id))
    .groupBy('schools.id')
    .having((eb) => eb.fn.countAll(), '=', 1)
    .orderBy('schools.name')
    .execute();
}

/** One statement deletes from every table, so foreign keys are checked only once all the rows are gone. */
export const eraseSchoolJob = defineJob<{ schoolId: string }>(
  'eraseSchool',
  async ({ schoolId }, { unscopedDb }) => {
    const tables = await unscopedDb.introspection.getTables();
    const deletions = tables
      .filter(({ isView, columns }) => !isView && columns.some((column) => column.name === 'school_id'))
      .map(
        ({ name }) => sql`${sql.id(`deleted_${name}`)} as (
      delete from ${sql.table(name)} where school_id = (select id from deleted_school))`,
      );
    await sql`
    with deleted_school as (delete from schools where id = ${schoolId} and deleted_at is not null returning id),
    ${sql.join(deletions)}
    select from deleted_school`.execute(unscopedDb);
  },
);

async function assertSoleAdmin({ db, school }: SchoolScope, userId: string): Promise<void> {
  const admins = await db
    .selectFrom('memberships')
    .select('userId')
    .where('role', '=', 'admin')
    .where('endedAt', 'is', null)
    .execute();
  if (!admins.some((admin) => admin.userId === userId)) {
    throw new ApiError('not_found', 'School not found');
  }
  if (admins.length > 1) {
    throw new ApiError('school_has_other_admins', `School ${school.id} has ${admins.length} admins`);
  }
}

/** An order older than a day can no longer be paid, so one that never resolves blocks nothing. */
async function assertNoPaymentInProgress({ db, now }: SchoolScope): Promise<void> {
  const payment = await db
    .selectFrom('payments')
    .select('id')
    .where('status', '=', 'pending')
    .where('isSandbox', '=', false)
    .where('createdAt', '>', new Date(now.getTime() - DAY_MS))
    .executeTakeFirst();
  if (payment) {
    throw new ApiError('school_has_pending_payments', `Payment ${payment.id} is pending`);
  }
}

/** Ends all access at once. Erasing a large school can outlast a request, so a job does that. */
export async function deleteSchool(userScope: UserScope, schoolId: string): Promise<void> {
  const scope = await enterSchoolScope(userScope, schoolId);
  const { db, now } = scope;
  await lockSchool(scope);
  await assertSoleAdmin(scope, userScope.user.id);
  await assertNoPaymentInProgress(scope);
  // An expired plan closes the public form and stops automatic billing.
  await db.updateTable('schools').set({ deletedAt: now, plan: 'expired', trialEndsAt: now }).execute();
  await db.deleteFrom('joinCodes').execute();
  await db.deleteFrom('invitations').execute();
  await db.updateTable('memberships').set({ endedAt: now }).where('endedAt', 'is', null).execute();
  await enqueueJobs(db, eraseSchoolJob, [{ schoolId }]);
}
