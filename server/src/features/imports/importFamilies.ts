import { hasImportChanges, type FamilyImportOptions, type FamilyImportTotals } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { ApiError } from '../../core/errors';
import { lockLedger } from '../billing';
import { lockGroups } from '../groups';
import { ImportReview } from './ImportReview';
import { readFamilyFile } from './parse/readFamilyFile';
import { planImport } from './plan/planImport';
import { storePlan } from './storePlan';

/** Serializes the school's imports, and keeps free places and balances fixed while one is planned. */
async function lockSchoolForImport(scope: SchoolScope): Promise<void> {
  const { db, school } = scope;
  await sql`select pg_advisory_xact_lock(hashtextextended(${`familyImport:${school.id}`}, 0))`.execute(db);
  const groups = await db.selectFrom('groups').select('id').where('isActive', '=', true).execute();
  const groupIds = groups.map(({ id }) => id);
  await lockGroups(scope, groupIds);
  await lockLedger(scope);
}

export async function importFamilies(
  scope: SchoolScope,
  bytes: Buffer,
  options: FamilyImportOptions,
): Promise<FamilyImportTotals> {
  const review = new ImportReview(options);
  const file = await readFamilyFile(bytes, scope.today, review);
  if (file.columnProblem) {
    throw new ApiError('import_columns_invalid', `The column assignment is invalid: ${file.columnProblem}`);
  }
  await lockSchoolForImport(scope);
  const plan = await planImport(scope, file, review);
  const question = review.findUnansweredQuestion();
  if (question) {
    throw new ApiError(
      'import_question_unanswered',
      `Row ${question.rowNumber} requires the parameter ${question.name}`,
    );
  }
  if (hasImportChanges(plan.totals)) {
    await storePlan(scope, plan);
    await recordAuditEvent(scope, { action: 'families_imported', itemCount: plan.totals.childCount });
  }
  return plan.totals;
}
