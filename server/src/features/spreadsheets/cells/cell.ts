import { stripVTControlCharacters } from 'node:util';
import type { CellProblem } from '@attendance/contract';

/** Trimmed text, '' when empty, or a workbook's number. A workbook's date is YYYY-MM-DD text. */
export type Cell = string | number;

/** `value` is null for an empty cell and for a cell with a problem. */
export interface CellResult<Value, Problem = CellProblem> {
  value: Value | null;
  problem?: Problem;
}

// Above every field's own limit, so truncation cannot make an overlong value valid.
const MAX_CELL_LENGTH = 4000;
const INVISIBLE_CHARACTERS = /(?![\t\n\r])[\p{Cc}\p{Cs}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/gu;
const FULL_WIDTH_CHARACTERS = /[，．０-９Ａ-Ｚａ-ｚ]+/g;

export function toCell(value: unknown): Cell {
  if (typeof value === 'number') {
    return value;
  }
  if (value instanceof Date && !Number.isNaN(value.getTime())) {
    return value.toISOString().slice(0, 10);
  }
  return stripVTControlCharacters(String(value ?? '').slice(0, MAX_CELL_LENGTH))
    .replace(FULL_WIDTH_CHARACTERS, (text) => text.normalize('NFKC'))
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, (whitespace) => (/[\r\n]/.test(whitespace) ? '\n' : ' '))
    .trim()
    .normalize('NFC');
}
