import { normalizeSearchText } from '@attendance/contract';

const REFERENCE_LENGTH = 8;
const INFLECTION_PATTERN = /(?<=..)(iego|ego|iej|ej|owi|[aeiouy]+)$/;
// Covers a middle name and a joint account: "Anna Maria Nowak", "Nowak Anna i Piotr".
const MAX_NAME_WORD_DISTANCE = 2;

/** Removes what payers and banks put inside a reference: spaces, dashes and line breaks. */
export function compactText(text: string): string {
  return normalizeSearchText(text).replace(/[^a-z0-9]/g, '');
}

function listSubstrings(text: string, length: number): string[] {
  return Array.from({ length: text.length - length + 1 }, (_item, index) =>
    text.slice(index, index + length),
  );
}

export function listReferenceKeys(title: string): string[] {
  return listSubstrings(compactText(title), REFERENCE_LENGTH);
}

/** Two texts share a key when one character was replaced, added, omitted or swapped with the next. */
export function listTypoKeys(text: string): string[] {
  return [text, ...Array.from(text, (_character, index) => text.slice(0, index) + text.slice(index + 1))];
}

export function listTitleTypoKeys(title: string): string[] {
  const words = title.split(/[\s,;.:/]+/).map(compactText);
  return words.filter((word) => Math.abs(word.length - REFERENCE_LENGTH) <= 1).flatMap(listTypoKeys);
}

/** Reduces words to stems, so that "za Zosię Kowalską" matches "Zosia Kowalska". */
function listStems(text: string): string[] {
  const words = normalizeSearchText(text).match(/\p{L}{2,}/gu) ?? [];
  return words.map((word) => word.replace(INFLECTION_PATTERN, ''));
}

function buildPairKey(first: string, second: string): string {
  return first < second ? `${first} ${second}` : `${second} ${first}`;
}

/** Pairs the first word of a person's name with each other word. */
export function listNameKeys(name: string): string[] {
  const [firstStem = '', ...otherStems] = listStems(name);
  return otherStems.map((stem) => buildPairKey(firstStem, stem));
}

/** Lists the pairs of words in `text` that could be a name. */
export function listWordPairKeys(text: string): string[] {
  const keys = listStems(text).flatMap((stem, index, stems) =>
    stems
      .slice(index + 1, index + 1 + MAX_NAME_WORD_DISTANCE)
      .map((nextStem) => buildPairKey(stem, nextStem)),
  );
  return [...new Set(keys)];
}

/** Returns a test for a text that holds one of `names`, or a word of theirs that none of `otherNames` has. */
export function createNameMatcher(names: string[], otherNames: string[]): (text: string) => boolean {
  const nameKeys = names.flatMap(listNameKeys);
  const otherStems = otherNames.flatMap(listStems);
  const distinctStems = names.flatMap(listStems).filter((stem) => !otherStems.includes(stem));
  return (text) =>
    listWordPairKeys(text).some((key) => nameKeys.includes(key)) ||
    listStems(text).some((stem) => distinctStems.includes(stem));
}
