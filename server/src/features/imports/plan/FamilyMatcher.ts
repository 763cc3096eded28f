import { MAX_CHILDREN_PER_GUARDIAN } from '@attendance/contract';
import { requireFound } from '../../../core/errors';
import { mapInBatches } from '../../spreadsheets';
import type { ImportReview } from '../ImportReview';
import type { FamilyRow } from '../parse/readFamilyRow';
import type { GuardianDetails } from '../parse/readPeople';
import { ChildIndex } from './ChildIndex';
import { hasSameName, hasSharedContact } from './compareGuardians';
import { GuardianMatcher } from './GuardianMatcher';
import type { SchoolFamilies } from './loadRecords';
import {
  linkGuardian,
  listCurrentChildren,
  type ChildRecord,
  type GuardianRecord,
  type MatchedRow,
} from './records';
import { SharedContacts } from './SharedContacts';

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
  private readonly sharedContacts = new SharedContacts();
  private readonly guardianMatcher: GuardianMatcher;
  private readonly matchedStoredChildren = new Set<ChildRecord>();

  constructor(private readonly review: ImportReview) {
    this.guardianMatcher = new GuardianMatcher(review, this.sharedContacts);
  }

  async matchRows(rows: FamilyRow[], stored: SchoolFamilies): Promise<MatchedRow[]> {
    await mapInBatches(stored.guardians, (guardian) => this.guardianMatcher.indexGuardian(guardian));
    await mapInBatches(stored.children, (child) => this.childIndex.indexChild(child));
    await mapInBatches([...stored.children, ...rows], ({ guardians }) =>
      this.sharedContacts.indexHousehold(guardians),
    );
    // Stored children come first: a new child is compared only with those that no row has matched.
    const storedChildren = await mapInBatches(rows, (row) => this.matchStoredChild(row));
    const matchedRows = await mapInBatches(rows, (row, index) => {
      const child = storedChildren[index] ?? this.matchRepeatedChild(row) ?? this.addChild(row);
      return child && this.buildMatchedRow(row, child);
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

  private buildMatchedRow(row: FamilyRow, child: ChildRecord): MatchedRow {
    const hasBalance = row.debt > 0 || row.credit > 0;
    const relatedGuardians = hasBalance ? this.guardianMatcher.listRelatedGuardians(row, child) : [];
    return { child, relatedGuardians, ...row };
  }

  private reportSimilarChild(row: FamilyRow, { id, name, primaryGuardian }: ChildRecord): void {
    this.review.addProblem(
      row,
      id === null ? 'similarRow' : 'similarChild',
      `${name} (${primaryGuardian.name})`,
    );
  }

  private matchRepeatedChild(row: FamilyRow): ChildRecord | undefined {
    const child = this.childIndex.findChild(row);
    if (!child) {
      return undefined;
    }
    child.birthDate ??= row.birthDate;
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
    const similarChild = this.findSimilarChild(row, [
      ...guardians,
      ...this.guardianMatcher.listPossibleLogins(row),
    ]);
    if (similarChild) {
      this.reportSimilarChild(row, similarChild);
      return undefined;
    }
    const fullGuardian = guardians.find(
      (guardian) => listCurrentChildren(guardian).length >= MAX_CHILDREN_PER_GUARDIAN,
    );
    if (fullGuardian) {
      this.review.addProblem(row, 'tooManyChildren', fullGuardian.name);
      return undefined;
    }
    const child: ChildRecord = {
      id: null,
      name: row.childName,
      nameKey: row.childNameKey,
      birthDate: row.birthDate,
      safetyNote: null,
      isArchived: false,
      primaryGuardian: requireFound(guardians[0], 'Guardian'),
      guardians: [],
      groupIds: [],
      openingAmount: null,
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

  /**
   * Finds a child who differs from the row in only one of name, birth date and guardian. One who has
   * a row of their own can be a twin or another family's namesake, but siblings never share a name.
   */
  private findSimilarChild(row: FamilyRow, guardians: GuardianRecord[]): ChildRecord | undefined {
    const isUnmatched = (child: ChildRecord): boolean =>
      child.id !== null && !this.matchedStoredChildren.has(child);
    const similarSibling = guardians
      .flatMap(({ children }) => children)
      .find(
        (child) =>
          child.nameKey === row.childNameKey ||
          (isUnmatched(child) && child.birthDate !== null && child.birthDate === row.birthDate),
      );
    return similarSibling ?? this.childIndex.listNamesakes(row).find(isUnmatched);
  }
}
