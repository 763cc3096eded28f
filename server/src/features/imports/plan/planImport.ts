import type { FamilyImportTotals } from '@attendance/contract';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { runWithHashJoins } from '../../billing';
import type { ImportReview } from '../ImportReview';
import type { FamilyFile } from '../parse/readFamilyFile';
import { confirmSelfAddedChild } from './confirmLogins';
import { loadFamilies, loadOpenGroups } from './loadRecords';
import { matchFamilies } from './matchFamilies';
import { planBalances, type PlannedBalance } from './planBalances';
import { planEnrolments, type PlannedEnrolment } from './planEnrolments';
import { planSafetyNotes } from './planSafetyNotes';
import type { ChildRecord, GroupRecord, GuardianRecord, MatchedRow } from './records';
import { resolveGroups, type ResolvedGroup } from './resolveGroups';

export interface ImportPlan {
  newGuardians: GuardianRecord[];
  newChildren: ChildRecord[];
  newGroups: GroupRecord[];
  fileGroups: ResolvedGroup[];
  enrolments: PlannedEnrolment[];
  balances: PlannedBalance[];
  /** The stored children who gain a safety note. */
  childrenWithNewNote: ChildRecord[];
  totals: FamilyImportTotals;
}

function listNewRecords<Item extends { id: string | null }>(records: Item[]): Item[] {
  return [...new Set(records)].filter(({ id }) => id === null);
}

function sumBalances(balances: PlannedBalance[], kind: PlannedBalance['kind']): number {
  return balances.filter((balance) => balance.kind === kind).reduce((total, { amount }) => total + amount, 0);
}

function hasGroup({ groupCells }: MatchedRow): boolean {
  return groupCells.length > 0;
}

/** A row without a group is confirmed only if it adds something, so that importing it again asks nothing. */
function planBalancesAndNotes(
  rows: MatchedRow[],
  file: FamilyFile,
  review: ImportReview,
): Pick<ImportPlan, 'balances' | 'childrenWithNewNote'> {
  const balances = planBalances(rows, file.hasBalanceColumn, review);
  const noteRows = planSafetyNotes(rows, review);
  const addingRows = new Set([...balances.map(({ row }) => row), ...noteRows]);
  const confirmedRows = new Set(
    [...addingRows].filter((row) => hasGroup(row) || confirmSelfAddedChild(row, review)),
  );
  const confirmedNoteRows = noteRows.filter((row) => confirmedRows.has(row));
  for (const row of confirmedNoteRows) {
    review.addProblem(row, 'noteAdded', row.safetyNote ?? '');
  }
  return {
    balances: balances.filter(({ row }) => confirmedRows.has(row)),
    childrenWithNewNote: confirmedNoteRows.map(({ child }) => child),
  };
}

/** Compares the file with the school. The preview and the import share this, so they cannot disagree. */
export async function planImport(
  scope: SchoolScope,
  file: FamilyFile,
  review: ImportReview,
): Promise<ImportPlan> {
  const storedFamilies = await loadFamilies(scope);
  const storedGroups = await runWithHashJoins(scope, () => loadOpenGroups(scope));

  const { families, matchedRows } = await matchFamilies(file.rows, storedFamilies, review);
  const acceptedRows = matchedRows.filter((row) => !hasGroup(row) || confirmSelfAddedChild(row, review));
  const rows = acceptedRows.filter(({ child }) => !child.isArchived);
  const fileGroups = await resolveGroups(rows, storedGroups, review);
  const enrolments = await planEnrolments(fileGroups, review);
  const { balances, childrenWithNewNote } = planBalancesAndNotes(rows, file, review);

  const existingChildren = acceptedRows.map(({ child }) => child).filter(({ id }) => id !== null);
  const newChildren = listNewRecords(families.children);
  const newGuardians = listNewRecords(families.guardians);
  const newGroups = listNewRecords(enrolments.map(({ group }) => group));
  const totals = {
    childCount: newChildren.length,
    guardianCount: newGuardians.length,
    guardianWithEmailCount: newGuardians.filter(({ email }) => email !== null).length,
    groupCount: newGroups.length,
    enrolmentCount: enrolments.length,
    debtAmount: sumBalances(balances, 'debt'),
    creditAmount: sumBalances(balances, 'credit'),
    safetyNoteCount: childrenWithNewNote.length,
    existingChildCount: new Set(existingChildren).size,
    skippedRowCount: review.countSkippedRows(),
  };
  return {
    newGuardians,
    newChildren,
    newGroups,
    fileGroups,
    enrolments,
    balances,
    childrenWithNewNote,
    totals,
  };
}
