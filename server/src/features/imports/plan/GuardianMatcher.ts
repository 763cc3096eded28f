import type { ImportReview, RowReference } from '../ImportReview';
import type { FamilyRow } from '../parse/readFamilyRow';
import type { GuardianDetails } from '../parse/readPeople';
import { CandidateIndex } from './CandidateIndex';
import {
  canBeSameGuardian,
  hasCompatibleName,
  hasConflictingContact,
  hasFullName,
  hasSameEmail,
  hasSameName,
  hasSharedContact,
  listContacts,
} from './compareGuardians';
import { confirmGuardian } from './confirmLogins';
import { listCurrentChildren, type ChildRecord, type GuardianRecord } from './records';
import type { SharedContacts } from './SharedContacts';

function listExactKeys({ nameKey }: GuardianDetails, contacts: string[]): string[] {
  return contacts.map((contact) => `${nameKey}|${contact}`);
}

/** Decides which rows mean the same guardian. A wrong match would show a child to a stranger. */
export class GuardianMatcher {
  private readonly index = new CandidateIndex<GuardianRecord>();
  private readonly loginIndex = new CandidateIndex<GuardianRecord>();
  private readonly newGuardians = new Set<GuardianRecord>();

  constructor(
    private readonly review: ImportReview,
    private readonly sharedContacts: SharedContacts,
  ) {}

  /** `details` can be another spelling of the guardian, or their earlier contacts. */
  indexGuardian(guardian: GuardianRecord, details: GuardianDetails = guardian): void {
    if (!guardian.isArchived) {
      const contacts = listContacts(details);
      const keys = [...listExactKeys(details, contacts), ...contacts, details.nameKey];
      this.index.addCandidate(keys, guardian);
      if (guardian.hasLogin) {
        this.loginIndex.addCandidate(keys, guardian);
      }
    }
  }

  /** Returns the known guardian that `details` describe, or a new record that is not yet indexed. */
  resolveGuardian(row: FamilyRow, details: GuardianDetails): GuardianRecord {
    const matches = this.listMatches(row, details);
    const knownGuardian =
      matches.length > 0
        ? matches.find((guardian) => confirmGuardian(row, guardian, this.review))
        : this.findNamesake(row, details);
    return knownGuardian ?? this.buildGuardian(details);
  }

  /** Lists the logins that the row may describe, whether or not the admin links them. */
  listPossibleLogins(row: FamilyRow): GuardianRecord[] {
    const canMatchByName = this.review.options.namesakeGuardians !== 'differentPeople';
    return row.guardians.flatMap((details) =>
      this.loginIndex
        .listCandidates([...listContacts(details), details.nameKey])
        .filter(
          (login) =>
            hasSameEmail(login, details) ||
            ((canMatchByName || hasSharedContact(login, details)) && canBeSameGuardian(login, details)),
        ),
    );
  }

  /** Lists the guardians who may hold a balance of the row's family, the primary guardian first. */
  listRelatedGuardians(row: FamilyRow, { primaryGuardian, guardians }: ChildRecord): GuardianRecord[] {
    const matches = row.guardians.flatMap((details) => this.listMatches(row, details));
    return [...new Set([primaryGuardian, ...guardians, ...matches, ...this.listPossibleLogins(row)])];
  }

  /** Applies the `details` of an accepted row. Only a guardian that this matcher built is changed. */
  acceptDetails(row: RowReference, guardian: GuardianRecord, details: GuardianDetails): void {
    if (this.newGuardians.has(guardian) && guardian.isNameGenerated && !details.isNameGenerated) {
      guardian.name = details.name;
      guardian.nameKey = details.nameKey;
      guardian.isNameGenerated = false;
    }
    const emailHolders = this.index.listCandidates(details.email ? [details.email] : []);
    if (
      hasConflictingContact(guardian, details) ||
      !(details.isNameGenerated || hasSameName(guardian, details))
    ) {
      this.review.addProblem(row, 'guardianMerged', [guardian.name, ...listContacts(guardian)].join(', '));
    } else if (details.email && emailHolders.length > 0 && !emailHolders.includes(guardian)) {
      this.reportSharedEmail(row, details.email);
    }
    if (this.newGuardians.has(guardian)) {
      guardian.email ??= details.email;
      guardian.phone ??= details.phone;
    }
    this.indexGuardian(guardian, details);
  }

  private buildGuardian(details: GuardianDetails): GuardianRecord {
    const guardian = {
      id: null,
      isArchived: false,
      hasLogin: false,
      children: [],
      openingAmount: null,
      ...details,
    };
    this.newGuardians.add(guardian);
    return guardian;
  }

  private reportSharedEmail(row: RowReference, email: string): void {
    if (!this.sharedContacts.isHouseholdContact(email)) {
      this.review.addProblem(row, 'sharedEmail', email);
    }
  }

  private listMatches(row: FamilyRow, details: GuardianDetails): GuardianRecord[] {
    return [...this.listContactMatches(details), ...this.listFamilyMatches(row, details)];
  }

  private listContactMatches(details: GuardianDetails): GuardianRecord[] {
    const contacts = listContacts(details);
    if (this.index.listCandidates(contacts).length === 0) {
      return [];
    }
    const ownContacts = contacts.filter((contact) => !this.sharedContacts.isPlaceholder(contact));
    const exactMatches = this.index.listCandidates(listExactKeys(details, ownContacts));
    if (exactMatches.length > 0) {
      return exactMatches;
    }
    const personalContacts = ownContacts.filter(
      (contact) => details.isNameGenerated || !this.sharedContacts.isHouseholdContact(contact),
    );
    // A placeholder counts only together with the same full name.
    const fullNameKeys = hasFullName(details) ? listExactKeys(details, contacts) : [];
    return [
      ...this.index.listCandidates(fullNameKeys),
      ...this.index
        .listCandidates(personalContacts)
        .filter((guardian) => hasCompatibleName(guardian, details)),
    ].filter((guardian) => !hasConflictingContact(guardian, details));
  }

  /** A name is enough among the people who share a child with the row's other guardian. */
  private listFamilyMatches(row: FamilyRow, details: GuardianDetails): GuardianRecord[] {
    return row.guardians
      .filter((otherDetails) => otherDetails !== details)
      .flatMap((otherDetails) => this.listContactMatches(otherDetails))
      .flatMap(listCurrentChildren)
      .flatMap((sibling) => sibling.guardians)
      .filter((guardian) => hasSameName(guardian, details));
  }

  private findNamesake(row: RowReference, details: GuardianDetails): GuardianRecord | undefined {
    const namesakes = this.index
      .listCandidates([details.nameKey])
      .filter((guardian) => !hasConflictingContact(guardian, details));
    if (namesakes.length !== 1 || details.isNameGenerated) {
      return undefined;
    }
    const isSamePerson = this.review.askQuestion('namesakeGuardians', row, details.name) === 'samePerson';
    return isSamePerson
      ? namesakes.find((guardian) => confirmGuardian(row, guardian, this.review))
      : undefined;
  }
}
