import { setImmediate } from 'node:timers/promises';
import { TABLE_LIMITS } from '@attendance/contract';
import { createColumnLimitError, createRowLimitError, MAX_SHEET_ROW_COUNT } from '../limits';

const EXCEL_ROW_COUNT = 1_048_576;
const BATCH_SIZE = 10_000;
/** Groups: the column letters, the row number, and the end of the tag if the element is empty. */
const REFERENCE_PATTERN =
  /[\s"']r\s*=\s*["'](?:([A-Z]{0,3})(\d+)["'](?:(?: [st]="\w+"){0,2}( ?\/>|><\/c>))?)?/g;

function toColumnNumber(letters: string): number {
  return [...letters].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 64, 0);
}

/**
 * The workbook parser allocates every cell up to the last one with a value, so one value at
 * XFD1048576 would exhaust the memory. Formatted but empty cells can lie anywhere.
 */
export async function assertReferencesInRange(xml: Buffer): Promise<void> {
  let referenceCount = 0;
  for (const [, letters, digits, emptyTagEnd] of xml.toString('latin1').matchAll(REFERENCE_PATTERN)) {
    const hasValue = letters && !emptyTagEnd;
    if (digits === undefined || Number(digits) > (hasValue ? MAX_SHEET_ROW_COUNT : EXCEL_ROW_COUNT)) {
      throw createRowLimitError();
    }
    if (hasValue && toColumnNumber(letters) > TABLE_LIMITS.columnCount) {
      throw createColumnLimitError();
    }
    referenceCount += 1;
    if (referenceCount % BATCH_SIZE === 0) {
      await setImmediate();
    }
  }
}
