import { normalizeSearchText } from '@attendance/contract';

function listWords(name: string): string[] {
  return normalizeSearchText(name)
    .split(/[\s,.\u2010-\u2015-]+/)
    .filter(Boolean);
}

/** Equal for "Łucja Nowak" and "NOWAK Lucja". */
export function getPersonKey(name: string): string {
  return listWords(name).sort().join(' ');
}

/** Equal for "Hip-hop" and "HIP HOP". */
export function getGroupKey(name: string): string {
  return listWords(name).join(' ');
}
