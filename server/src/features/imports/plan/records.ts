import type { FamilyRow } from '../parse/readFamilyRow';
import type { GuardianDetails } from '../parse/readPeople';

// In each record, `id` is null if the import is going to create it.

export interface GuardianRecord extends GuardianDetails {
  id: string | null;
  isArchived: boolean;
  hasLogin: boolean;
  /** Includes the archived ones. */
  children: ChildRecord[];
  /** The stored opening credit or 0. Null for a guardian without payments. */
  openingAmount: number | null;
}

export interface ChildRecord {
  id: string | null;
  name: string;
  nameKey: string;
  birthDate: string | null;
  safetyNote: string | null;
  isArchived: boolean;
  primaryGuardian: GuardianRecord;
  /** The primary guardian is first. */
  guardians: GuardianRecord[];
  /** The groups of current and past enrolments. */
  groupIds: string[];
  /** The stored opening debt or 0. Null for a child without charges. */
  openingAmount: number | null;
}

export interface GroupRecord {
  id: string | null;
  name: string;
  monthlyPrice: number | null;
  capacity: number;
  isCapacityRaised: boolean;
  enrolledCount: number;
  /** The waiting children with an offer, and the continuing ones. Null is an applicant without a record. */
  reservedChildIds: (string | null)[];
}

export interface MatchedRow extends FamilyRow {
  child: ChildRecord;
  /** The child's guardians, then unlinked records that the row may describe. Empty without a balance. */
  relatedGuardians: GuardianRecord[];
}

export function linkGuardian(child: ChildRecord, guardian: GuardianRecord): void {
  child.guardians.push(guardian);
  guardian.children.push(child);
}

export function unlinkGuardians(child: ChildRecord): void {
  for (const guardian of child.guardians) {
    guardian.children = guardian.children.filter((other) => other !== child);
  }
}

export function listCurrentChildren({ children }: GuardianRecord): ChildRecord[] {
  return children.filter(({ isArchived }) => !isArchived);
}
