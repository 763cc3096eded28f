import { normalizeSearchText } from '@attendance/contract';
import type { GuardianDetails } from '../parse/readPeople';

const CONTACT_FIELDS = ['email', 'phone'] as const;

export function listContacts({ email, phone }: GuardianDetails): string[] {
  return [email, phone].filter((contact) => contact !== null);
}

export function hasSameName(first: GuardianDetails, second: GuardianDetails): boolean {
  return first.nameKey === second.nameKey;
}

export function hasFullName({ nameKey }: GuardianDetails): boolean {
  return nameKey.includes(' ');
}

export function hasSameEmail(first: GuardianDetails, second: GuardianDetails): boolean {
  return first.email !== null && first.email === second.email;
}

export function hasSharedContact(first: GuardianDetails, second: GuardianDetails): boolean {
  return CONTACT_FIELDS.some((field) => first[field] !== null && first[field] === second[field]);
}

export function hasConflictingContact(first: GuardianDetails, second: GuardianDetails): boolean {
  return CONTACT_FIELDS.some((field) => first[field] && second[field] && first[field] !== second[field]);
}

function containsName(first: GuardianDetails, second: GuardianDetails): boolean {
  const words = first.nameKey.split(' ');
  return second.nameKey.split(' ').every((word) => words.includes(word));
}

/** "an nowak" for both "Anna Nowak" and "Ania Nowak". */
function abbreviateName({ name }: GuardianDetails): string {
  return normalizeSearchText(name).replace(/^(\S\S)\S* /, '$1 ');
}

/** For guardians who share a contact. A single common word counts only with the same e-mail. */
export function hasCompatibleName(first: GuardianDetails, second: GuardianDetails): boolean {
  if (first.isNameGenerated || second.isNameGenerated || hasSameName(first, second)) {
    return true;
  }
  const isContained = containsName(first, second) || containsName(second, first);
  return hasSameEmail(first, second)
    ? isContained || abbreviateName(first) === abbreviateName(second)
    : isContained && hasFullName(first) && hasFullName(second);
}

export function canBeSameGuardian(first: GuardianDetails, second: GuardianDetails): boolean {
  return hasSharedContact(first, second)
    ? hasCompatibleName(first, second)
    : hasSameName(first, second) && !hasConflictingContact(first, second);
}
