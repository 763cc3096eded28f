import { MAX_IMPORT_PREVIEW_ITEMS } from '@attendance/contract';
import type {
  FamilyImportOptions,
  FamilyImportPreview,
  ImportedChild,
  ImportedGroup,
} from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { ImportReview } from './ImportReview';
import { readFamilyFile } from './parse/readFamilyFile';
import { planImport, type ImportPlan } from './plan/planImport';
import type { ChildRecord } from './plan/records';
import type { ResolvedGroup } from './plan/resolveGroups';

function describeChildren({ newChildren, enrolments, balances }: ImportPlan): ImportedChild[] {
  const items = new Map<ChildRecord, ImportedChild>();
  for (const child of newChildren.slice(0, MAX_IMPORT_PREVIEW_ITEMS)) {
    const guardians = child.guardians.map(({ name, email, phone }) => ({ name, email, phone }));
    items.set(child, {
      name: child.name,
      birthDate: child.birthDate,
      guardians,
      enrolments: [],
      debt: 0,
      credit: 0,
    });
  }
  for (const { child, group, ...discount } of enrolments) {
    items.get(child)?.enrolments.push({ groupName: group.name, ...discount });
  }
  for (const { row, kind, amount } of balances) {
    const item = items.get(row.child);
    if (item) {
      item[kind] += amount;
    }
  }
  return [...items.values()];
}

function describeGroup({ choiceKey, canCreate, name, rows, target }: ResolvedGroup): ImportedGroup {
  return {
    choiceKey,
    canCreate,
    name,
    childCount: new Set(rows.map(({ child }) => child)).size,
    target,
  };
}

export async function previewFamilyImport(
  scope: SchoolScope,
  bytes: Buffer,
  options: FamilyImportOptions,
): Promise<FamilyImportPreview> {
  const review = new ImportReview(options);
  const file = await readFamilyFile(bytes, scope.today, review);
  const plan = await planImport(scope, file, review);
  const problems = review.problems.toSorted((first, second) => first.rowNumber - second.rowNumber);
  const errors = problems.filter(({ isRowSkipped }) => isRowSkipped);
  const warnings = problems.filter(({ isRowSkipped }) => !isRowSkipped);
  const groups = plan.fileGroups.toSorted(
    (first, second) => Number(second.canCreate) - Number(first.canCreate),
  );
  return {
    layout: file.layout,
    columnProblem: file.columnProblem,
    questions: review.questions,
    totals: plan.totals,
    errors: errors.slice(0, MAX_IMPORT_PREVIEW_ITEMS),
    errorCount: errors.length,
    warnings: warnings.slice(0, MAX_IMPORT_PREVIEW_ITEMS),
    warningCount: warnings.length,
    groups: groups.slice(0, MAX_IMPORT_PREVIEW_ITEMS).map(describeGroup),
    children: describeChildren(plan),
  };
}
