import { field, parseAmount } from '@attendance/contract';
import type { Cell, CellResult } from './cell';
import { validateText } from './validateText';

// "1.200" is 1200 or 1.2, depending on the locale.
const AMBIGUOUS_AMOUNT_PATTERN = /^\D*\d{1,3}[.,]\d{3}\D*$/;
const SCIENTIFIC_NOTATION_PATTERN = /^-?\d[.,](\d+)e\+?([01]?\d)$/i;

/** Rewrites "(50,00)", "50,00-", an en dash and a leading "zł" to the form that `parseAmount` reads. */
function normalizeAmountText(text: string): string {
  return text
    .replace(/^\((.+)\)$/, '-$1')
    .replace(/^(.*\d)-$/, '-$1')
    .replace(/^[\u2010-\u2015]/, '-')
    .replace(/^(-?)\s?(zł|pln)/i, '$1');
}

/** Reads "6,00100200E+08" with `parseNumber`, unless it was rounded to fewer than `decimalCount` decimals. */
function parseScientificNotation<Value>(
  text: string,
  decimalCount: number,
  parseNumber: (number: number) => CellResult<Value>,
): CellResult<Value> | null {
  const [, fraction, exponent] = SCIENTIFIC_NOTATION_PATTERN.exec(text) ?? [];
  if (fraction === undefined) {
    return null;
  }
  return fraction.length < Number(exponent) + decimalCount
    ? { value: null, problem: 'roundedNumber' }
    : parseNumber(Number(text.replace(',', '.')));
}

/** Parses złoty to signed grosze. */
export function parseAmountCell(cell: Cell): CellResult<number> {
  if (cell === '') {
    return { value: null };
  }
  const text = typeof cell === 'number' ? cell.toFixed(2) : normalizeAmountText(cell);
  const amount = parseAmount(text);
  if (amount !== null && Number.isSafeInteger(amount)) {
    return { value: amount === 0 ? 0 : amount };
  }
  const problem = AMBIGUOUS_AMOUNT_PATTERN.test(text) ? 'ambiguousAmount' : 'invalidAmount';
  return parseScientificNotation(text, 2, parseAmountCell) ?? { value: null, problem };
}

/** Parses a phone number to its stored form, also when a spreadsheet has formatted it as a number. */
export function parsePhoneCell(cell: Cell): CellResult<string> {
  if (cell === '') {
    return { value: null };
  }
  const text = String(cell)
    .replace(/^('|tel\.?:?)/i, '')
    .replace(/(?<=\d{3})[.,]00?$/, '');
  const value = validateText(field.phone, /^\d{1,3}(,\d{3})+$/.test(text) ? text.replaceAll(',', '') : text);
  if (value) {
    return { value };
  }
  return parseScientificNotation(text, 0, parsePhoneCell) ?? { value: null, problem: 'invalidPhone' };
}
