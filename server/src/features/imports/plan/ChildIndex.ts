import type { FamilyRow } from '../parse/readFamilyRow';
import type { GuardianDetails } from '../parse/readPeople';
import { CandidateIndex } from './CandidateIndex';
import { hasConflictingContact, hasSameName, hasSharedContact, listContacts } from './GuardianMatcher';
import type { ChildRecord } from './records';

function listKeys(nameKey: string, birthDate: string | null, guardians: GuardianDetails[]): string[] {
  const qualifiers = [
    ...guardians.flatMap(listContacts),
    ...guardians.map((guardian) => guardian.nameKey),
    birthDate,
  ];
  return qualifiers.filter(Boolean).map((qualifier) => `${nameKey}|${qualifier}`);
}

/** With equal birth dates, a guardian's name is enough, because their contacts may have changed. */
function hasCommonGuardian(child: ChildRecord, row: FamilyRow): boolean {
  const hasSameBirthDate = row.birthDate !== null && row.birthDate === child.birthDate;
  return child.guardians.some((guardian) =>
    row.guardians.some(
      (details) =>
        hasSharedContact(guardian, details) ||
        ((hasSameBirthDate || !hasConflictingContact(guardian, details)) && hasSameName(guardian, details)),
    ),
  );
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

  findChild(row: FamilyRow): ChildRecord | undefined {
    return this.listNamesakes(row).find((child) => hasCommonGuardian(child, row));
  }
}
