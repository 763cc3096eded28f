import type { ImportReview, RowReference } from '../ImportReview';
import type { FamilyRow } from '../parse/readFamilyRow';
import type { GuardianDetails } from '../parse/readPeople';
import { CandidateIndex } from './CandidateIndex';
import type { GuardianRecord } from './records';

const CONTACT_FIELDS = ['email', 'phone'] as const;

export function listContacts({ email, phone }: GuardianDetails): string[] {
  return [email, phone].filter((contact) => contact !== null);
}

export function hasSameName(first: GuardianDetails, second: GuardianDetails): boolean {
  return first.nameKey === second.nameKey;
}

export function hasSharedContact(first: GuardianDetails, second: GuardianDetails): boolean {
  return CONTACT_FIELDS.some((field) => first[field] !== null && first[field] === second[field]);
}

export function hasConflictingContact(first: GuardianDetails, second: GuardianDetails): boolean {
  return CONTACT_FIELDS.some((field) => first[field] && second[field] && first[field] !== second[field]);
}

function hasCompatibleName(first: GuardianDetails, second: GuardianDetails): boolean {
  const words = first.nameKey.split(' ');
  return (
    first.isNameGenerated ||
    second.isNameGenerated ||
    second.nameKey.split(' ').some((word) => words.includes(word))
  );
}

function listExactKeys(details: GuardianDetails): string[] {
  return listContacts(details).map((contact) => `${details.nameKey}|${contact}`);
}

/** Decides which rows mean the same guardian. A wrong match would show a child to a stranger. */
export class GuardianMatcher {
  private readonly index = new CandidateIndex<GuardianRecord>();
  /** Contacts that both guardians of one child use, and that therefore do not identify a person. */
  private readonly householdContacts = new Set<string>();

  constructor(private readonly review: ImportReview) {}

  /** `details` can be another spelling of the guardian, or their earlier contacts. */
  indexGuardian(guardian: GuardianRecord, details: GuardianDetails = guardian): void {
    if (!guardian.isArchived) {
      const keys = [...listExactKeys(details), ...listContacts(details), details.nameKey];
      this.index.addCandidate(keys, guardian);
    }
  }

  indexHousehold(guardians: GuardianDetails[]): void {
    const contacts = guardians.flatMap(listContacts);
    for (const contact of contacts.filter((value, index) => contacts.indexOf(value) !== index)) {
      this.householdContacts.add(contact);
    }
  }

  /** Returns the known guardian that `details` describe, or a new record that is not yet indexed. */
  resolveGuardian(row: FamilyRow, details: GuardianDetails): GuardianRecord {
    const matches = [...this.listContactMatches(details), ...this.listFamilyMatches(row, details)];
    const knownGuardian =
      matches.length > 0
        ? matches.find((guardian) => this.canLinkGuardian(row, guardian))
        : this.findNamesake(row, details);
    return knownGuardian ?? { ...details, id: null, isArchived: false, hasLogin: false, children: [] };
  }

  /** Applies the `details` of an accepted row. A stored guardian is never changed. */
  acceptDetails(row: RowReference, guardian: GuardianRecord, details: GuardianDetails): void {
    if (guardian.isNameGenerated && !details.isNameGenerated) {
      guardian.name = details.name;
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
    if (guardian.id === null) {
      guardian.email ??= details.email;
      guardian.phone ??= details.phone;
    }
    this.indexGuardian(guardian, details);
  }

  private reportSharedEmail(row: RowReference, email: string): void {
    if (!this.householdContacts.has(email)) {
      this.review.addProblem(row, 'sharedEmail', email);
    }
  }

  /** Anyone can register with another person's name and address, so the admin must vouch for a login. */
  canLinkGuardian(row: RowReference, { hasLogin, name }: GuardianRecord): boolean {
    return !hasLogin || this.review.askQuestion('registeredGuardians', row, name) === 'linkAccounts';
  }

  private listContactMatches(details: GuardianDetails): GuardianRecord[] {
    const exactMatches = this.index.listCandidates(listExactKeys(details));
    if (exactMatches.length > 0) {
      return exactMatches;
    }
    const contacts = listContacts(details).filter(
      (contact) => details.isNameGenerated || !this.householdContacts.has(contact),
    );
    return this.index
      .listCandidates(contacts)
      .filter(
        (guardian) => !hasConflictingContact(guardian, details) && hasCompatibleName(guardian, details),
      );
  }

  /** A name is enough among the people who share a child with the row's other guardian. */
  private listFamilyMatches(row: FamilyRow, details: GuardianDetails): GuardianRecord[] {
    return row.guardians
      .filter((otherDetails) => otherDetails !== details)
      .flatMap((otherDetails) => this.listContactMatches(otherDetails))
      .flatMap((guardian) => guardian.children)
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
    return isSamePerson ? namesakes.find((guardian) => this.canLinkGuardian(row, guardian)) : undefined;
  }
}
