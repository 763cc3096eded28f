import type { FamilyField } from '@attendance/contract';

const PERSONS = ['child', 'guardian', 'secondGuardian'] as const;
export type Person = (typeof PERSONS)[number];
type Attribute = 'Name' | 'FirstName' | 'LastName' | 'Email' | 'Phone';
type Qualifier = Person | 'mother' | 'father';

// The patterns match normalized headings: lower-case ASCII letters and digits.
const FIELD_PATTERNS: Partial<Record<FamilyField, RegExp>> = {
  birthDate:
    /^(childs?|student)?(dataur(odzenia|odzin)?|ur|urodzon[ya]+|birth(date|day)|dateofbirth|dob|born)(dziecka|ucznia|uczestnika)?[dmry]*$/,
  groupName:
    /^(nazwa)?(grup[ay]|zajec(ia)?|sekcja|kurs|druzyna|groups?|class(es)?|course|team)(name|zajeciowa)?1?$/,
  secondGroupName: /^(drugagrupa|secondgroup|(grupa|zajecia|group|class)2)$/,
  monthlyPrice:
    /^(monthly|miesieczna)?(cena|oplata|czesne|skladka|stawka|price|fee|tuition)(miesieczn[ae])?(w?zl|pln)?$/,
  groupCapacity: /^((liczba|limit)miejsc|(group)?capacity)$/,
  discount: /^(znizk[ai]|rabat|ulga|upust|discount)(w|in)?(zl|pln|proc[a-z]*|percent)?$/,
  debt: /^(zaleglosci?|dlug|zadluzenie|niedoplata|amountowed|owe[ds]|debt|arrears)(w?zl|pln)?$/,
  credit: /^(nadplat[ay]|credit|overpayment)(w?zl|pln)?$/,
  balance: /^((saldo|bilans)(poczatkowe|otwarcia)?|stankonta|(opening|starting)?balance)(w?zl|pln)?$/,
  safetyNote:
    /^(wazneinformacje|(informacje|uwagi)ozdrowiu|zdrowie|alergie|(safety|medical)notes?|allergies)$/,
};

const QUALIFIER_PATTERNS: Record<Qualifier, RegExp> = {
  mother: /matk[ai]|mam[ay]|mothers?/,
  father: /ojciec|ojca|tat[ay]|fathers?/,
  secondGuardian: /drugi(ego)?|second|2(nd)?|ii$/,
  guardian: /opiekun(a|owie)?(prawny|prawnego)?|rodzic(a|e|ow)?|guardians?|parents?/,
  child: /dzieck[oa]|uczen|ucznia|(uczestnik|kursant|zawodnik)a?|(child|student|pupil|participant)s?/,
};
const ANY_QUALIFIER_PATTERN = new RegExp(
  [...Object.values(QUALIFIER_PATTERNS).map(({ source }) => source), '1(st)?|glown(y|ego)|primary|lub'].join(
    '|',
  ),
  'g',
);

const ATTRIBUTE_PATTERNS: Record<Attribute, RegExp> = {
  Name: /^(imiei?nazwisko|nazwiskoi?imie|dane|(full)?name|nameandsurname)$/,
  FirstName: /^(imie|imiona|(first|given)name)$/,
  // A qualifier's possessive "s" can consume the first letter of "surname".
  LastName: /^(nazwisko|s?urname|(last|family)name)$/,
  Email: /^(adres|contact)?e?mail(owy|address|kontaktowy|do)?$/,
  Phone:
    /^(nr|numer|contact)?(tel(efonu?)?|komorka|(tele|mobile)?phone|mobile)(kontaktow(y|ego)|kom(orkowy)?|number|no|do)?$/,
};

function findMatchingKey<Key extends string>(
  patterns: Partial<Record<Key, RegExp>>,
  text: string,
): Key | undefined {
  return (Object.keys(patterns) as Key[]).find((key) => patterns[key]?.test(text));
}

function findAttribute(heading: string): Attribute | undefined {
  const remainder = heading.replace(ANY_QUALIFIER_PATTERN, '');
  const isPersonOnly = remainder === '' && /[a-z]{4}/.test(heading);
  return isPersonOnly ? 'Name' : findMatchingKey(ATTRIBUTE_PATTERNS, remainder);
}

/** "Name" is a first name when "Surname" follows it. */
function listAttributes(headings: string[]): (Attribute | undefined)[] {
  return headings.map((heading, index) => {
    const attribute = findAttribute(heading);
    const isBeforeSurname = heading.endsWith('name') && headings[index + 1]?.endsWith('surname');
    return attribute === 'Name' && isBeforeSurname ? 'FirstName' : attribute;
  });
}

/** Of a mother and a father, the one whose column comes first is the primary guardian. */
function listNamedPersons(headings: string[]): (Person | undefined)[] {
  const qualifiers = headings.map((heading) =>
    findAttribute(heading) ? findMatchingKey(QUALIFIER_PATTERNS, heading) : undefined,
  );
  const firstGuardian = qualifiers.find(
    (name) => name === 'guardian' || name === 'mother' || name === 'father',
  );
  return qualifiers.map((qualifier) => {
    if (qualifier === 'mother' || qualifier === 'father') {
      return qualifier === firstGuardian ? 'guardian' : 'secondGuardian';
    }
    return qualifier;
  });
}

/** Returns null if the person cannot have the attribute, or if `fields` already provide it. */
function findFreeField(
  fields: (FamilyField | null)[],
  person: Person,
  attribute: Attribute,
): FamilyField | null {
  if (attribute === 'Email' || attribute === 'Phone') {
    return person === 'child' || fields.includes(`${person}${attribute}`) ? null : `${person}${attribute}`;
  }
  const alternative = attribute === 'Name' ? 'FirstName' : 'Name';
  const isProvided = fields.includes(`${person}${attribute}`) || fields.includes(`${person}${alternative}`);
  return isProvided ? null : `${person}${attribute}`;
}

/**
 * A heading that names no person, such as "Telefon", continues the preceding person if it can.
 * The first contact column is the first guardian's, also when it follows both guardians' names.
 */
function listCandidatePersons(precedingFields: (FamilyField | null)[], attribute: Attribute): Person[] {
  const precedingPersons = PERSONS.filter((person) => precedingFields.at(-1)?.startsWith(person));
  if (attribute !== 'Email' && attribute !== 'Phone') {
    return [...precedingPersons, 'child', 'guardian'];
  }
  if (precedingPersons.length === 0) {
    return ['guardian'];
  }
  const hasContact = precedingFields.includes('guardianEmail') || precedingFields.includes('guardianPhone');
  const hasSecondGuardian = precedingFields.some((field) => field?.startsWith('secondGuardian'));
  const guardians: Person[] = hasSecondGuardian ? ['guardian', 'secondGuardian'] : ['guardian'];
  return hasContact ? [...precedingPersons, ...guardians] : guardians;
}

/** True for "telefonmamy" and "telefon2", and false for "telefon" and "telefonrodzica". */
export function namesSpecificGuardian(heading: string): boolean {
  const qualifier = findMatchingKey(QUALIFIER_PATTERNS, heading);
  return qualifier !== undefined && qualifier !== 'guardian';
}

export function recognizeColumns(headings: string[]): (FamilyField | null)[] {
  const fields = headings
    .map((heading) => findMatchingKey(FIELD_PATTERNS, heading) ?? null)
    .map((field, index, allFields) => (allFields.indexOf(field) === index ? field : null));
  const persons = listNamedPersons(headings);
  const columns = listAttributes(headings).flatMap((attribute, index) =>
    attribute ? [{ index, attribute, person: persons[index] }] : [],
  );
  const orderedColumns = [
    ...columns.filter(({ person }) => person),
    ...columns.filter(({ person }) => !person),
  ];
  for (const { index, attribute, person } of orderedColumns) {
    const candidates = person ? [person] : listCandidatePersons(fields.slice(0, index), attribute);
    fields[index] =
      candidates.map((candidate) => findFreeField(fields, candidate, attribute)).find(Boolean) ?? null;
  }
  return fields;
}
