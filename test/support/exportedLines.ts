import type { FileContent } from '@attendance/contract';

export const ENGLISH_CSV = { format: 'csv', language: 'en' } as const;
export const JANUARY_CSV = { ...ENGLISH_CSV, firstDate: '2027-01-01', lastDate: '2027-01-31' };

/** Splits an exported CSV file into its header and its other lines. */
export function splitLines({ bytes }: Pick<FileContent, 'bytes'>) {
  const [header, ...lines] = new TextDecoder().decode(bytes).split('\r\n').slice(0, -1);
  return { header, lines };
}
