import { MAX_CHILDREN_PER_GUARDIAN } from '@attendance/contract';
import { requireFound } from '../../../core/errors';
import { mapInBatches } from '../../spreadsheets';
import type { ImportReview } from '../ImportReview';
import type { FamilyRow } from '../parse/readFamilyRow';
import type { GuardianDetails } from '../parse/readPeople';
import { ChildIndex } from './ChildIndex';
import { GuardianMatcher, hasSameName, hasSharedContact } from './GuardianMatcher';
import type { SchoolFamilies } from './loadRecords';
import { linkGuardian, type ChildRecord, type GuardianRecord, type MatchedRow } from './records';

const MAX_IMPORTED_GUARDIAN_COUNT = 2;

function findGuardianOfChild(
  { guardians }: ChildRecord,
  details: GuardianDetails,
): GuardianRecord | undefined {
  return (
    guardians.find((guardian) => hasSameName(guardian, details)) ??
    guardians.find((guardian) => hasSharedContact(guardian, details))
  );
}

/** Matches each row to a stored child, to the child of an earlier row, or to a new child. */
export class FamilyMatcher {
  private readonly childIndex = new ChildIndex();
  private readonly guardianMatcher: GuardianMatcher;
  private readonly matchedStoredChildren = new Set<ChildRecord>();

  constructor(private readonly review: ImportReview) {
    this.guardianMatcher = new GuardianMatcher(review);
  }

  async matchRows(rows: FamilyRow[], stored: SchoolFamilies): Promise<MatchedRow[]> {
    await mapInBatches(stored.guardians, (guardian) => this.guardianMatcher.indexGuardian(guardian));
    await mapInBatches(stored.children, (child) => this.childIndex.indexChild(child));
    await mapInBatches([...stored.children, ...rows], ({ guardians }) =>
      this.guardianMatcher.indexHousehold(guardians),
    );
    // Stored children come first: a new child is compared only with those that no row has matched.
    const storedChildren = await mapInBatches(rows, (row) => this.matchStoredChild(row));
    const matchedRows = await mapInBatches(rows, (row, index) => {
      const child = storedChildren[index] ?? this.matchRepeatedChild(row) ?? this.addChild(row);
      return child && this.confirmSelfAddedChild(row, child) ? { ...row, child } : undefined;
    });
    return matchedRows.filter((row) => row !== undefined);
  }

  /** It links no guardian, so that an old file cannot restore access that the office has removed. */
  private matchStoredChild(row: FamilyRow): ChildRecord | undefined {
    const child = this.childIndex.findChild(row);
    if (!child) {
      return undefined;
    }
    this.matchedStoredChildren.add(child);
    if (child.isArchived) {
      this.review.addProblem(row, 'archivedChild');
    }
    for (const details of row.guardians) {
      const guardian = findGuardianOfChild(child, details);
      if (guardian) {
        this.guardianMatcher.indexGuardian(guardian, details);
      } else {
        this.review.addProblem(row, 'guardianNotAdded', details.name);
      }
    }
    return child;
  }

  /** A stored child who was never enrolled may have been added by a stranger, who must not see their group. */
  private confirmSelfAddedChild(row: FamilyRow, child: ChildRecord): boolean {
    const isFirstEnrolment = child.id !== null && child.groupIds.length === 0 && row.groupCells.length > 0;
    if (isFirstEnrolment && !this.guardianMatcher.canLinkGuardian(row, child.primaryGuardian)) {
      this.review.addProblem(row, 'addedByGuardian', child.primaryGuardian.name);
      return false;
    }
    return true;
  }

  private reportSimilarChild(row: FamilyRow, { name, primaryGuardian }: ChildRecord): void {
    this.review.addProblem(row, 'similarChild', `${name} (${primaryGuardian.name})`);
  }

  private matchRepeatedChild(row: FamilyRow): ChildRecord | undefined {
    const child = this.childIndex.findChild(row);
    if (!child) {
      return undefined;
    }
    child.birthDate ??= row.birthDate;
    child.safetyNote ??= row.safetyNote;
    if (row.safetyNote !== null && row.safetyNote !== child.safetyNote) {
      this.review.addProblem(row, 'noteNotAdded', row.safetyNote);
    }
    for (const details of row.guardians) {
      const guardian = findGuardianOfChild(child, details);
      if (guardian || child.guardians.length < MAX_IMPORTED_GUARDIAN_COUNT) {
        this.acceptGuardian(
          row,
          child,
          guardian ?? this.guardianMatcher.resolveGuardian(row, details),
          details,
        );
      } else {
        this.review.addProblem(row, 'guardianNotAdded', details.name);
      }
    }
    this.childIndex.indexChild(child);
    return child;
  }

  private addChild(row: FamilyRow): ChildRecord | undefined {
    const matches = row.guardians.map((details) => ({
      details,
      guardian: this.guardianMatcher.resolveGuardian(row, details),
    }));
    const guardians = matches.map(({ guardian }) => guardian);
    const similarChild = this.findSimilarChild(row, guardians);
    if (similarChild) {
      this.reportSimilarChild(row, similarChild);
      return undefined;
    }
    const fullGuardian = guardians.find(({ children }) => children.length >= MAX_CHILDREN_PER_GUARDIAN);
    if (fullGuardian) {
      this.review.addProblem(row, 'tooManyChildren', fullGuardian.name);
      return undefined;
    }
    const child: ChildRecord = {
      id: null,
      name: row.childName,
      nameKey: row.childNameKey,
      birthDate: row.birthDate,
      safetyNote: row.safetyNote,
      isArchived: false,
      primaryGuardian: requireFound(guardians[0], 'Guardian'),
      guardians: [],
      groupIds: [],
    };
    for (const { guardian, details } of matches) {
      this.acceptGuardian(row, child, guardian, details);
    }
    this.childIndex.indexChild(child);
    return child;
  }

  private acceptGuardian(
    row: FamilyRow,
    child: ChildRecord,
    guardian: GuardianRecord,
    details: GuardianDetails,
  ): void {
    this.guardianMatcher.acceptDetails(row, guardian, details);
    if (!child.guardians.includes(guardian)) {
      linkGuardian(child, guardian);
    }
  }

  /** Finds a stored child who differs from the row in only one of name, birth date and guardian. */
  private findSimilarChild(row: FamilyRow, guardians: GuardianRecord[]): ChildRecord | undefined {
    const isUnmatched = (child: ChildRecord): boolean =>
      child.id !== null && !this.matchedStoredChildren.has(child);
    const similarSibling = guardians
      .flatMap(({ children }) => children.filter(isUnmatched))
      .find(
        ({ nameKey, birthDate }) =>
          (birthDate !== null && birthDate === row.birthDate) || nameKey === row.childNameKey,
      );
    return similarSibling ?? this.childIndex.listNamesakes(row).find(isUnmatched);
  }
}
