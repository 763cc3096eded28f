import type { FamilyRow } from '../parse/readFamilyRow';
import type { GuardianDetails } from '../parse/readPeople';

// In each record, `id` is null if the import is going to create it.

export interface GuardianRecord extends GuardianDetails {
  id: string | null;
  isArchived: boolean;
  hasLogin: boolean;
  /** Without the archived ones. */
  children: ChildRecord[];
}

export interface ChildRecord {
  id: string | null;
  name: string;
  nameKey: string;
  birthDate: string | null;
  safetyNote: string | null;
  isArchived: boolean;
  primaryGuardian: GuardianRecord;
  /** Includes the primary guardian. */
  guardians: GuardianRecord[];
  /** The groups of current and past enrolments. */
  groupIds: string[];
}

export interface GroupRecord {
  id: string | null;
  name: string;
  monthlyPrice: number | null;
  capacity: number;
  enrolledCount: number;
}

export interface MatchedRow extends FamilyRow {
  child: ChildRecord;
}

export function linkGuardian(child: ChildRecord, guardian: GuardianRecord): void {
  child.guardians.push(guardian);
  if (!child.isArchived) {
    guardian.children.push(child);
  }
}
