import type { TableEncoding } from '@attendance/contract';
import iconv from 'iconv-lite';

const ENCODINGS_BY_DETECTOR_NAME: Record<string, TableEncoding> = {
  ascii: 'UTF-8',
  'utf-8': 'UTF-8',
  'utf-8-sig': 'UTF-8',
  'utf-16': 'UTF-16',
  'utf-16-le': 'UTF-16',
  'utf-16-be': 'UTF-16',
  cp1250: 'Windows-1250',
  cp1252: 'Windows-1252',
  'iso8859-2': 'ISO-8859-2',
  cp852: 'CP852',
};

/** Returns undefined for binary content. */
export async function detectEncoding(bytes: Buffer): Promise<TableEncoding | undefined> {
  // Loaded on first use, because its language models take megabytes of memory.
  const { chardet } = await import('jschardet');
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: Object.keys(ENCODINGS_BY_DETECTOR_NAME),
    compatNames: false,
    noMatchEncoding: 'cp1250',
  });
  return ENCODINGS_BY_DETECTOR_NAME[encoding ?? ''];
}

export function decodeText(bytes: Buffer, encoding: TableEncoding): string {
  return iconv.decode(bytes, encoding);
}
