import type { FamilyImportTotals } from '@attendance/contract';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { runWithHashJoins } from '../../billing';
import type { ImportReview } from '../ImportReview';
import type { FamilyFile } from '../parse/readFamilyFile';
import { FamilyMatcher } from './FamilyMatcher';
import { loadFamilies, loadOpenGroups, loadOpeningAmounts } from './loadRecords';
import { planBalances, type PlannedBalance } from './planBalances';
import { planEnrolments, type PlannedEnrolment } from './planEnrolments';
import type { ChildRecord, GroupRecord, GuardianRecord } from './records';
import { resolveGroups, type ResolvedGroup } from './resolveGroups';

export interface ImportPlan {
  newGuardians: GuardianRecord[];
  newChildren: ChildRecord[];
  newGroups: GroupRecord[];
  fileGroups: ResolvedGroup[];
  enrolments: PlannedEnrolment[];
  balances: PlannedBalance[];
  totals: FamilyImportTotals;
}

function listNewRecords<Item extends { id: string | null }>(records: Item[]): Item[] {
  return [...new Set(records)].filter(({ id }) => id === null);
}

function sumBalances(balances: PlannedBalance[], kind: PlannedBalance['kind']): number {
  return balances.filter((balance) => balance.kind === kind).reduce((total, { amount }) => total + amount, 0);
}

/** Compares the file with the school. The preview and the import share this, so they cannot disagree. */
export async function planImport(
  scope: SchoolScope,
  file: FamilyFile,
  review: ImportReview,
): Promise<ImportPlan> {
  const families = await loadFamilies(scope);
  const storedGroups = await runWithHashJoins(scope, () => loadOpenGroups(scope));
  const openingAmounts = await loadOpeningAmounts(scope);

  const matchedRows = await new FamilyMatcher(review).matchRows(file.rows, families);
  const rows = matchedRows.filter(({ child }) => !child.isArchived);
  const fileGroups = await resolveGroups(rows, storedGroups, review);
  const enrolments = await planEnrolments(fileGroups, review);
  const balances = planBalances(rows, { hasBalanceColumn: file.hasBalanceColumn, openingAmounts }, review);

  const children = matchedRows.map(({ child }) => child);
  const newChildren = listNewRecords(children);
  const newGuardians = listNewRecords(newChildren.flatMap(({ guardians }) => guardians));
  const newGroups = listNewRecords(enrolments.map(({ group }) => group));
  const totals = {
    childCount: newChildren.length,
    guardianCount: newGuardians.length,
    guardianWithEmailCount: newGuardians.filter(({ email }) => email !== null).length,
    groupCount: newGroups.length,
    enrolmentCount: enrolments.length,
    debtAmount: sumBalances(balances, 'debt'),
    creditAmount: sumBalances(balances, 'credit'),
    existingChildCount: new Set(children).size - newChildren.length,
    skippedRowCount: review.countSkippedRows(),
  };
  return { newGuardians, newChildren, newGroups, fileGroups, enrolments, balances, totals };
}
