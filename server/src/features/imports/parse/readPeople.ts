import { FAMILY_HEADINGS, field, LIMITS } from '@attendance/contract';
import { normalizeHeading, parsePhoneCell, validateText, type Cell } from '../../spreadsheets';
import { getPersonKey } from '../nameKeys';
import { namesSpecificGuardian, type Person } from './recognizeColumns';
import type { FieldResult, RowReader } from './RowReader';

export interface GuardianDetails {
  name: string;
  nameKey: string;
  /** True when the file has only contact details, and `name` refers to the child. */
  isNameGenerated: boolean;
  email: string | null;
  phone: string | null;
}

const GUARDIANS = ['guardian', 'secondGuardian'] as const;
const GUARDIAN_LABELS = GUARDIANS.flatMap((person) => Object.values(FAMILY_HEADINGS[`${person}Name`]));
const CONTACT_PARSERS = { Email: parseEmailCell, Phone: parsePhoneCell };
const PLAIN_NAME_PATTERN = /^\p{L}[\p{L} ,.'’-]*$/u;
const NUMBER_OR_FORMULA_ERROR_PATTERN = /^([\d .,/-]+|#[\p{Lu}/0]+[!?]?)$/u;
const SURNAME_FIRST_HEADING_PATTERN = /nazwisko.*imi/is;
// The replacement character, which a decoder emits for bytes that are invalid in its encoding.
const UNDECODED_CHARACTER = '\ufffd';

export function parseTextCell(cell: Cell, maxLength: number): FieldResult<string> {
  const text = String(cell);
  if (text.includes(UNDECODED_CHARACTER)) {
    return { value: null, problem: 'unreadableText' };
  }
  return text.length > maxLength ? { value: null, problem: 'textTooLong' } : { value: text };
}

/** Capitalizes a name that is all in one case, and each upper-case word of any other. */
function normalizeLetterCase(name: string): string {
  const wordPattern =
    name === name.toLowerCase() || name === name.toUpperCase() ? /\p{L}+/gu : /\p{Lu}{3,}/gu;
  return name.replace(wordPattern, (word) => word.charAt(0).toUpperCase() + word.slice(1).toLowerCase());
}

function parseNameCell(cell: Cell): FieldResult<string> {
  const name = String(cell).replaceAll('\n', ' ');
  if (NUMBER_OR_FORMULA_ERROR_PATTERN.test(name)) {
    return { value: null, problem: 'invalidName' };
  }
  return parseTextCell(PLAIN_NAME_PATTERN.test(name) ? normalizeLetterCase(name) : name, LIMITS.nameLength);
}

/** Reorders "Nowak, Zofia", and "Nowak Zofia" under a heading such as "Nazwisko i imię". */
function moveSurnameLast(name: string, heading: string): string {
  const pattern = SURNAME_FIRST_HEADING_PATTERN.test(heading)
    ? /^([^ ,]+(?: - [^ ,]+)?),? (.+)$/
    : /^([^ ,]+), ?([^,]+)$/;
  return PLAIN_NAME_PATTERN.test(name) ? name.replace(pattern, '$2 $1') : name;
}

export function readPersonName(reader: RowReader, person: Person): string | null {
  const fullName = reader.readField(`${person}Name`, parseNameCell);
  const firstName = reader.readField(`${person}FirstName`, parseNameCell);
  const lastName = reader.readField(`${person}LastName`, parseNameCell);
  const parts = [
    firstName && !fullName?.includes(firstName) ? firstName : null,
    fullName && moveSurnameLast(fullName, reader.getHeading(`${person}Name`)),
    lastName && !fullName?.includes(lastName) ? lastName : null,
  ];
  const name = parts.filter(Boolean).join(' ');
  if (name.length > LIMITS.nameLength) {
    reader.addError('textTooLong', `${person}LastName`);
  }
  return name || null;
}

function parseEmailCell(cell: Cell): FieldResult<string> {
  const address = String(cell)
    .replace(/^[^<]*<([^<]+)>$/, '$1')
    .replace(/^mailto:|[.,;]$/gi, '');
  const value = validateText(field.email, address);
  return value ? { value } : { value: null, problem: 'invalidEmail' };
}

/** Returns each guardian's contact. A column that serves both goes to the only one whom the row names. */
function readContacts(
  reader: RowReader,
  attribute: 'Email' | 'Phone',
  names: (string | null)[],
): (string | null)[] {
  const fields = GUARDIANS.map((person) => `${person}${attribute}` as const);
  const contacts = fields.map((contactField) => reader.readField(contactField, CONTACT_PARSERS[attribute]));
  const [heading, otherHeading] = fields
    .map((contactField) => reader.getHeading(contactField))
    .filter(Boolean);
  const isCommonColumn = heading && !otherHeading && !namesSpecificGuardian(normalizeHeading(heading));
  if (isCommonColumn && names.filter(Boolean).length === 1) {
    const contact = contacts.find(Boolean) ?? null;
    return names.map((name) => (name === null ? null : contact));
  }
  return contacts;
}

/** True for a name that `readGuardians` gave to a guardian who had none. */
export function isGeneratedName(name: string): boolean {
  return GUARDIAN_LABELS.some((label) => name.startsWith(`${label} (`));
}

export function readGuardians(reader: RowReader, childName: string): GuardianDetails[] {
  const names = GUARDIANS.map((person) => readPersonName(reader, person));
  const emails = readContacts(reader, 'Email', names);
  const phones = readContacts(reader, 'Phone', names);
  return GUARDIANS.flatMap((person, index) => {
    const statedName = names[index] ?? null;
    const email = emails[index] ?? null;
    const phone = phones[index] ?? null;
    if (!statedName && !email && !phone) {
      return [];
    }
    const label = FAMILY_HEADINGS[`${person}Name`][reader.review.options.language ?? 'pl'];
    const name = statedName ?? `${label} (${childName})`.slice(0, LIMITS.nameLength);
    return { name, nameKey: getPersonKey(name), isNameGenerated: statedName === null, email, phone };
  });
}
