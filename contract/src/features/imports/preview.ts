import { shape, type Infer } from '../../core/shape';
import { CELL_PROBLEMS, tableLayoutShape } from '../spreadsheets';
import { FAMILY_FIELDS } from './columns';
import { IMPORT_ANSWERS, type ImportQuestionName } from './options';

/** The most items in each list of a preview. */
export const MAX_IMPORT_PREVIEW_ITEMS = 1000;

/** Problems that exclude their row from the import. */
export const IMPORT_ROW_ERRORS = [
  ...CELL_PROBLEMS,
  'childNameMissing',
  'guardianMissing',
  'textTooLong',
  'unreadableText',
  'invalidName',
  'invalidEmail',
  'futureBirthDate',
  'invalidDiscount',
  'invalidCapacity',
  'amountOutOfRange',
  'similarChild',
  'similarRow',
  'ambiguousChild',
  'conflictingDetails',
  'addedByGuardian',
  'tooManyChildren',
] as const;
export type ImportRowError = (typeof IMPORT_ROW_ERRORS)[number];

const IMPORT_ROW_WARNINGS = [
  'fullDiscount',
  'discountNotApplied',
  'guardianMerged',
  'guardianNotAdded',
  'sharedEmail',
  'archivedChild',
  'noteAdded',
  'noteNotAdded',
  'repeatedEnrolment',
  'groupUnresolved',
  'groupFull',
  'priceDiffers',
  'balanceNotRecorded',
] as const;

const importProblemShape = shape.object({
  rowNumber: shape.integer,
  childName: shape.string,
  code: shape.enum([...IMPORT_ROW_ERRORS, ...IMPORT_ROW_WARNINGS]),
  isRowSkipped: shape.boolean,
  field: shape.nullable(shape.enum(FAMILY_FIELDS)),
  value: shape.string,
});
export type ImportProblem = Infer<typeof importProblemShape>;

/** The other properties describe the first row that raised the question. */
const importQuestionShape = shape.object({
  name: shape.enum(Object.keys(IMPORT_ANSWERS) as ImportQuestionName[]),
  rowNumber: shape.integer,
  childName: shape.string,
  value: shape.string,
});
export type ImportQuestion = Infer<typeof importQuestionShape>;

const importedGroupShape = shape.object({
  choiceKey: shape.string,
  /** False when the school has a group of this name. */
  canCreate: shape.boolean,
  /** As the file spells it. */
  name: shape.string,
  /** The children who have never been in the group. */
  childCount: shape.integer,
  /** Null until the admin chooses, if the name does not identify one group. */
  target: shape.nullable(
    shape.object({
      /** Null for a group that the import creates. */
      id: shape.nullable(shape.id),
      name: shape.string,
      /** Null creates a free group. */
      monthlyPrice: shape.nullable(shape.amount),
      capacity: shape.integer,
      isCapacityRaised: shape.boolean,
    }),
  ),
});
export type ImportedGroup = Infer<typeof importedGroupShape>;

const importedChildShape = shape.object({
  name: shape.string,
  birthDate: shape.nullable(shape.date),
  guardians: shape.array(
    shape.object({
      name: shape.string,
      email: shape.nullable(shape.string),
      phone: shape.nullable(shape.string),
    }),
  ),
  enrolments: shape.array(
    shape.object({
      groupName: shape.string,
      discountPercent: shape.nullable(shape.integer),
      discountAmount: shape.nullable(shape.amount),
    }),
  ),
  debt: shape.amount,
  credit: shape.amount,
});
export type ImportedChild = Infer<typeof importedChildShape>;

/** What an import adds, and what it leaves out. */
export const familyImportTotalsShape = shape.object({
  childCount: shape.integer,
  guardianCount: shape.integer,
  guardianWithEmailCount: shape.integer,
  groupCount: shape.integer,
  enrolmentCount: shape.integer,
  debtAmount: shape.amount,
  creditAmount: shape.amount,
  /** The stored children who gain a safety note. */
  safetyNoteCount: shape.integer,
  existingChildCount: shape.integer,
  skippedRowCount: shape.integer,
});
export type FamilyImportTotals = Infer<typeof familyImportTotalsShape>;

export const familyImportPreviewShape = shape.object({
  layout: tableLayoutShape,
  /** When set, no row has been read. */
  columnProblem: shape.nullable(
    shape.enum(['childColumnMissing', 'guardianColumnMissing', 'balanceColumnsOverlap']),
  ),
  /** Includes the answered ones. An import needs an answer to each. */
  questions: shape.array(importQuestionShape),
  totals: familyImportTotalsShape,
  errors: shape.array(importProblemShape),
  errorCount: shape.integer,
  warnings: shape.array(importProblemShape),
  warningCount: shape.integer,
  /** Names that the school does not have come first. */
  groups: shape.array(importedGroupShape),
  /** The children that the import creates. */
  children: shape.array(importedChildShape),
});
export type FamilyImportPreview = Infer<typeof familyImportPreviewShape>;

export function hasImportChanges(totals: FamilyImportTotals): boolean {
  const { childCount, enrolmentCount, debtAmount, creditAmount, safetyNoteCount } = totals;
  return [childCount, enrolmentCount, debtAmount, creditAmount, safetyNoteCount].some((total) => total > 0);
}
