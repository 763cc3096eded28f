import { addDays, UUID_PATTERN } from '@attendance/contract';
import type { Selectable } from 'kysely';
import type { Database } from '../../core/db/database';
import type { Schools } from '../../core/db/schema.generated';
import { toLocalDate } from '../../core/timeZone';
import { buildTrialStatus, calculateTrialEnd } from './trialStatus';

const MAX_EXTENSION_DAYS = 365;

const USAGE = `Usage:
  npm run schools -- list
  npm run schools -- activate <school-id>
  npm run schools -- extend <school-id> <days>`;

export class UsageError extends Error {}

/** A school chooses its own name, which must not reach the terminal as an escape sequence. */
function removeControlCharacters(text: string): string {
  return text.replace(/\p{Cc}/gu, '');
}

function formatRow(id: string, plan: string, lastDate: string, requestDate: string, name: string): string {
  return [id.padEnd(36), plan.padEnd(7), lastDate.padEnd(10), requestDate.padEnd(10), name].join('  ');
}

async function listSchools(unscopedDb: Database, now: Date): Promise<string> {
  const schools = await unscopedDb.selectFrom('schools').selectAll().orderBy('name').execute();
  const rows = schools.map((school) => {
    const { plan, lastDate, activationRequestedAt } = buildTrialStatus(school, now);
    return formatRow(
      school.id,
      plan,
      plan === 'active' ? '-' : lastDate,
      activationRequestedAt?.date ?? '-',
      removeControlCharacters(school.name),
    );
  });
  return [formatRow('ID', 'PLAN', 'LAST DAY', 'REQUESTED', 'NAME'), ...rows].join('\n');
}

async function loadSchool(unscopedDb: Database, schoolId: string): Promise<Selectable<Schools>> {
  const query = unscopedDb.selectFrom('schools').selectAll().where('id', '=', schoolId);
  const school = UUID_PATTERN.test(schoolId) ? await query.executeTakeFirst() : undefined;
  if (!school) {
    throw new UsageError(`No school has the id "${schoolId}". Run "npm run schools -- list" to see the ids.`);
  }
  return { ...school, name: removeControlCharacters(school.name) };
}

async function activateSchool(unscopedDb: Database, schoolId: string): Promise<string> {
  const { name } = await loadSchool(unscopedDb, schoolId);
  await unscopedDb
    .updateTable('schools')
    .set({ plan: 'active', activationRequestedAt: null })
    .where('id', '=', schoolId)
    .execute();
  return `${name} is active.`;
}

/** Adds days to a running trial. An expired trial restarts today. */
async function extendTrial(unscopedDb: Database, now: Date, schoolId: string, days: string): Promise<string> {
  const dayCount = Number(days);
  if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > MAX_EXTENSION_DAYS) {
    throw new UsageError(`<days> must be an integer from 1 to ${MAX_EXTENSION_DAYS}, got "${days}".`);
  }
  const { name, plan, trialEndsAt, timeZone } = await loadSchool(unscopedDb, schoolId);
  if (plan === 'active') {
    throw new UsageError(`${name} is active, so it has no trial to extend.`);
  }
  const firstDate = toLocalDate(trialEndsAt > now ? trialEndsAt : now, timeZone);
  await unscopedDb
    .updateTable('schools')
    .set({
      plan: 'trial',
      trialEndsAt: calculateTrialEnd(firstDate, dayCount, timeZone),
      trialWarningDays: null,
      activationRequestedAt: null,
    })
    .where('id', '=', schoolId)
    .execute();
  return `The last day of the trial of ${name} is now ${addDays(firstDate, dayCount - 1)}.`;
}

/** Runs the subcommand in `args` and returns its output. Throws UsageError for invalid arguments. */
export async function runSchoolsCommand(unscopedDb: Database, now: Date, args: string[]): Promise<string> {
  const [subcommand, schoolId = '', days = ''] = args;
  if (subcommand === 'list' && args.length === 1) {
    return listSchools(unscopedDb, now);
  }
  if (subcommand === 'activate' && args.length === 2) {
    return activateSchool(unscopedDb, schoolId);
  }
  if (subcommand === 'extend' && args.length === 3) {
    return extendTrial(unscopedDb, now, schoolId, days);
  }
  throw new UsageError(USAGE);
}
