import { MAX_CHILDREN_PER_GUARDIAN, type ImportRowError } from '@attendance/contract';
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
  unlinkGuardians,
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

/** One pass over the file. The known children are the stored ones and those that earlier passes added. */
export class FamilyMatcher {
  private readonly childIndex = new ChildIndex();
  private readonly sharedContacts = new SharedContacts();
  private readonly guardianMatcher: GuardianMatcher;
  private readonly knownChildrenByRow = new Map<FamilyRow, ChildRecord>();
  private readonly knownChildrenWithoutRow: Set<ChildRecord>;
  private readonly errorsByRow = new Map<FamilyRow, { code: ImportRowError; value?: string }>();

  constructor(
    private readonly rows: FamilyRow[],
    private readonly known: SchoolFamilies,
    private readonly review: ImportReview,
  ) {
    this.guardianMatcher = new GuardianMatcher(review, this.sharedContacts);
    this.knownChildrenWithoutRow = new Set(known.children);
  }

  /** Builds the children of the rows that fit no known child. */
  async addMissingChildren(): Promise<ChildRecord[]> {
    const { rows, known } = this;
    await mapInBatches(known.guardians, (guardian) => this.guardianMatcher.indexGuardian(guardian));
    await mapInBatches(known.children, (child) => this.childIndex.indexChild(child));
    await mapInBatches([...known.children, ...rows], ({ guardians }) =>
      this.sharedContacts.indexHousehold(guardians),
    );
    // Known children come first: a new child is compared only with those that no row has matched.
    await mapInBatches(rows, (row) => this.matchKnownChild(row));
    const newRows = rows.filter((row) => !this.knownChildrenByRow.has(row) && !this.errorsByRow.has(row));
    const children = (await mapInBatches(newRows, (row) => this.addRow(row))).filter(
      (child) => child !== undefined,
    );
    return children.length > 0 ? this.keepIdentifiedChildren(children, newRows) : [];
  }

  /** Returns the rows of known children, and reports why each other row is skipped. */
  async listMatchedRows(): Promise<MatchedRow[]> {
    const matchedRows = await mapInBatches(this.rows, (row) => {
      const child = this.knownChildrenByRow.get(row);
      if (!child) {
        const error = this.errorsByRow.get(row);
        this.review.addProblem(row, error?.code ?? 'conflictingDetails', error?.value);
        return undefined;
      }
      this.reportIgnoredDetails(row, child);
      return this.buildMatchedRow(row, child);
    });
    return matchedRows.filter((row) => row !== undefined);
  }

  /** It links no guardian, so that an old file cannot restore access that the office has removed. */
  private matchKnownChild(row: FamilyRow): void {
    const [child, otherChild] = this.childIndex.listBestMatches(row);
    if (otherChild) {
      this.errorsByRow.set(row, { code: 'ambiguousChild' });
    } else if (child) {
      this.knownChildrenByRow.set(row, child);
      this.knownChildrenWithoutRow.delete(child);
      for (const details of row.guardians) {
        const guardian = findGuardianOfChild(child, details);
        if (guardian) {
          this.guardianMatcher.indexGuardian(guardian, details);
        }
      }
    }
  }

  private reportIgnoredDetails(row: FamilyRow, child: ChildRecord): void {
    if (child.isArchived) {
      this.review.addProblem(row, 'archivedChild');
    }
    for (const { name } of row.guardians.filter((details) => !findGuardianOfChild(child, details))) {
      this.review.addProblem(row, 'guardianNotAdded', name);
    }
  }

  private buildMatchedRow(row: FamilyRow, child: ChildRecord): MatchedRow {
    const hasBalance = row.debt > 0 || row.credit > 0;
    const relatedGuardians = hasBalance ? this.guardianMatcher.listRelatedGuardians(row, child) : [];
    return { child, relatedGuardians, ...row };
  }

  /** Returns the child if the row is their first. */
  private addRow(row: FamilyRow): ChildRecord | undefined {
    const [child, otherChild] = this.childIndex.listBestMatches(row);
    if (!child) {
      return this.addChild(row);
    }
    if (!otherChild) {
      this.completeChild(row, child);
    }
    return undefined;
  }

  /**
   * Keeps a child who is the only match of some row and fits no row of a known child. A matched row
   * therefore keeps its child in every later pass, and the passes end.
   */
  private async keepIdentifiedChildren(
    children: ChildRecord[],
    newRows: FamilyRow[],
  ): Promise<ChildRecord[]> {
    const matchLists = await mapInBatches(newRows, (row) => this.childIndex.listBestMatches(row));
    const identifiedChildren = new Set(matchLists.filter(({ length }) => length === 1).flat());
    await mapInBatches([...this.knownChildrenByRow.keys()], (row) =>
      this.childIndex.listMatches(row).forEach((child) => identifiedChildren.delete(child)),
    );
    children.filter((child) => !identifiedChildren.has(child)).forEach(unlinkGuardians);
    return children.filter((child) => identifiedChildren.has(child));
  }

  private completeChild(row: FamilyRow, child: ChildRecord): void {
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
      }
    }
    this.childIndex.indexChild(child);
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
      this.errorsByRow.set(row, {
        code: similarChild.id === null ? 'similarRow' : 'similarChild',
        value: `${similarChild.name} (${similarChild.primaryGuardian.name})`,
      });
      return undefined;
    }
    const fullGuardian = guardians.find(
      (guardian) => listCurrentChildren(guardian).length >= MAX_CHILDREN_PER_GUARDIAN,
    );
    if (fullGuardian) {
      this.errorsByRow.set(row, { code: 'tooManyChildren', value: fullGuardian.name });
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
    // The guardian's name and contacts are keys of their children.
    guardian.children.forEach((sibling) => this.childIndex.indexChild(sibling));
    if (!child.guardians.includes(guardian)) {
      linkGuardian(child, guardian);
    }
  }

  /**
   * Finds a child who differs from the row in only one of name, birth date and guardian. One who has
   * a row of their own can be a twin or another family's namesake, but siblings never share a name.
   */
  private findSimilarChild(row: FamilyRow, guardians: GuardianRecord[]): ChildRecord | undefined {
    const isUnmatched = (child: ChildRecord): boolean => this.knownChildrenWithoutRow.has(child);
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
