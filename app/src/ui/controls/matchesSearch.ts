import { normalizeSearchText } from '@attendance/contract';

/** True when every word of `search` occurs in one of `texts`, ignoring case and accents. */
export function matchesSearch(search: string, ...texts: (string | null)[]): boolean {
  const searchedText = normalizeSearchText(texts.join(' '));
  return normalizeSearchText(search)
    .split(' ')
    .every((word) => searchedText.includes(word));
}
