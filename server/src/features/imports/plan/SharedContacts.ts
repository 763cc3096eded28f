import type { GuardianDetails } from '../parse/readPeople';
import { hasCompatibleName, listContacts } from './compareGuardians';

const REPEATED_DIGIT_PATTERN = /^(\d)\1+$/;

/** Finds the contacts that do not identify one person. */
export class SharedContacts {
  private readonly firstHouseholdByContact = new Map<string, GuardianDetails[]>();
  private readonly householdContacts = new Set<string>();
  private readonly placeholderContacts = new Set<string>();

  /** A household is the guardians of one child. */
  indexHousehold(guardians: GuardianDetails[]): void {
    const contacts = guardians.flatMap(listContacts);
    for (const contact of contacts.filter((value, index) => contacts.indexOf(value) !== index)) {
      this.householdContacts.add(contact);
    }
    const household = guardians.filter(({ isNameGenerated }) => !isNameGenerated);
    for (const contact of household.flatMap(listContacts)) {
      const firstHousehold = this.firstHouseholdByContact.get(contact);
      if (!firstHousehold) {
        this.firstHouseholdByContact.set(contact, household);
      } else if (
        !firstHousehold.some((first) => household.some((second) => hasCompatibleName(first, second)))
      ) {
        this.placeholderContacts.add(contact);
      }
    }
  }

  /** True if both guardians of one child use the contact. */
  isHouseholdContact(contact: string): boolean {
    return this.householdContacts.has(contact);
  }

  /** True for 999999999, and for a contact that unrelated households use, such as the office's own. */
  isPlaceholder(contact: string): boolean {
    return this.placeholderContacts.has(contact) || REPEATED_DIGIT_PATTERN.test(contact);
  }
}
