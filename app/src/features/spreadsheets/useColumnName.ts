import { useSpreadsheetsMessages } from './messages';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function formatColumnLetters(index: number): string {
  const prefix = index < ALPHABET.length ? '' : formatColumnLetters(Math.floor(index / ALPHABET.length) - 1);
  return prefix + ALPHABET.charAt(index % ALPHABET.length);
}

/** Returns a function that names a column by its heading or, without one, by its letters. */
export function useColumnName(): (heading: string, index: number) => string {
  const t = useSpreadsheetsMessages();
  return (heading, index) => heading || t('column', { letters: formatColumnLetters(index) });
}
