import { hasImportChanges, type FamilyImportOptions, type FamilyImportTotals } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { lockSchool } from '../../core/db/lockSchool';
import { ApiError } from '../../core/errors';
import { ImportReview } from './ImportReview';
import { readFamilyFile } from './parse/readFamilyFile';
import { planImport } from './plan/planImport';
import { storePlan } from './storePlan';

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
  await lockSchool(scope);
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
