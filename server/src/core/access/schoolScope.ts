import { sql } from 'kysely';
import type { Database } from '../db/database';
import { runInTransaction, type UnscopedTransaction } from '../db/runInTransaction';
import { requireFound } from '../errors';
import type { Services } from '../services';
import { toLocalDate } from '../timeZone';

interface School {
  id: string;
  name: string;
  timeZone: string;
  isTrialExpired: boolean;
}

/** A transaction in which row-level security exposes one school. Inserts default `schoolId` to it. */
export interface SchoolScope extends Omit<UnscopedTransaction, 'unscopedDb'> {
  db: Database;
  school: School;
  /** The date of `now` in the school's time zone. */
  today: string;
}

/** Restricts an open transaction to one school until it ends. */
export async function enterSchoolScope(
  transaction: UnscopedTransaction & { user?: { id: string } },
  schoolId: string,
): Promise<SchoolScope> {
  const { unscopedDb: db, now, settings, pendingSignals, user } = transaction;
  await sql`select set_config('app.user_id', ${user?.id ?? ''}, true), enter_school_scope(${schoolId})`.execute(
    db,
  );
  const row = await db
    .selectFrom('schools')
    .select(['id', 'name', 'timeZone', sql<boolean>`is_trial_expired(schools, ${now})`.as('isTrialExpired')])
    .executeTakeFirst();
  const school = requireFound(row, 'School');
  return { db, school, now, today: toLocalDate(now, school.timeZone), settings, pendingSignals };
}

/** Runs `action` in a new scoped transaction. For public routes, jobs and sweeps. */
export function runInSchool<Result>(
  services: Services,
  schoolId: string,
  action: (scope: SchoolScope) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(services, async (transaction) =>
    action(await enterSchoolScope(transaction, schoolId)),
  );
}
