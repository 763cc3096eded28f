import type { FamilyRow } from '../parse/readFamilyRow';
import type { GuardianDetails } from '../parse/readPeople';
import { CandidateIndex } from './CandidateIndex';
import {
  canBeSameGuardian,
  hasCompatibleName,
  hasSameEmail,
  hasSameName,
  hasSharedContact,
} from './compareGuardians';
import type { ChildRecord } from './records';

function listKeys(nameKey: string, birthDate: string | null, guardians: GuardianDetails[]): string[] {
  const qualifiers = [birthDate];
  for (const guardian of guardians) {
    qualifiers.push(guardian.nameKey, guardian.email, guardian.phone);
  }
  return qualifiers.filter(Boolean).map((qualifier) => `${nameKey}|${qualifier}`);
}

function containsGuardians(guardians: GuardianDetails[], subset: GuardianDetails[]): boolean {
  return subset.every((details) => guardians.some((guardian) => canBeSameGuardian(guardian, details)));
}

/**
 * With equal birth dates, a guardian's name or contact is enough, because the other may have changed.
 * Otherwise only a guardian's e-mail outweighs a difference in the remaining guardians.
 */
function hasSameFamily(child: ChildRecord, row: FamilyRow): boolean {
  const hasSameBirthDate = row.birthDate !== null && row.birthDate === child.birthDate;
  const hasCommonGuardian = child.guardians.some((guardian) =>
    row.guardians.some((details) =>
      hasSameBirthDate
        ? hasSharedContact(guardian, details) || hasSameName(guardian, details)
        : hasSameEmail(guardian, details) && (guardian.hasLogin || hasCompatibleName(guardian, details)),
    ),
  );
  return hasCommonGuardian || containsGuardians(row.guardians, child.guardians);
}

export class ChildIndex {
  private readonly index = new CandidateIndex<ChildRecord>();

  indexChild(child: ChildRecord): void {
    this.index.addCandidate(listKeys(child.nameKey, child.birthDate, child.guardians), child);
  }

  /** Lists the children who share the row's name and one more detail, and have no other birth date. */
  listNamesakes({ childNameKey, birthDate, guardians }: FamilyRow): ChildRecord[] {
    return this.index
      .listCandidates(listKeys(childNameKey, birthDate, guardians))
      .filter((child) => child.birthDate === null || birthDate === null || child.birthDate === birthDate);
  }

  listMatches(row: FamilyRow): ChildRecord[] {
    return this.listNamesakes(row).filter(
      (child) => containsGuardians(child.guardians, row.guardians) || hasSameFamily(child, row),
    );
  }

  /** Prefers the children who have all the row's guardians, and then the current ones. */
  listBestMatches(row: FamilyRow): ChildRecord[] {
    const matches = this.listMatches(row);
    const fullMatches = matches.filter(({ guardians }) => containsGuardians(guardians, row.guardians));
    const bestMatches = fullMatches.length > 0 ? fullMatches : matches;
    const currentMatches = bestMatches.filter(({ isArchived }) => !isArchived);
    // An archived child gains nothing, so any one of several will do.
    return currentMatches.length > 0 ? currentMatches : bestMatches.slice(0, 1);
  }
}
