import { field, parseAmount } from '@attendance/contract';
import type { Cell, CellResult } from './cell';

// "1.200" is 1200 or 1.2, depending on the locale.
const AMBIGUOUS_AMOUNT_PATTERN = /^\D*\d{1,3}[.,]\d{3}\D*$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d[.,](\d+)e\+?(\d+)$/i;

/** Rewrites "(50,00)", "50,00-", an en dash and a leading "zł" to the form that `parseAmount` reads. */
function normalizeAmountText(text: string): string {
  return text
    .replace(/^\((.+)\)$/, '-$1')
    .replace(/^(.*\d)-$/, '-$1')
    .replace(/^[\u2010-\u2015]/, '-')
    .replace(/^(-?)\s?(zł|pln)/i, '$1');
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
  return { value: null, problem: AMBIGUOUS_AMOUNT_PATTERN.test(text) ? 'ambiguousAmount' : 'invalidAmount' };
}

/** Parses a phone number to its stored form, also when a spreadsheet has formatted it as a number. */
export function parsePhoneCell(cell: Cell): CellResult<string> {
  if (cell === '') {
    return { value: null };
  }
  const text = String(cell)
    .replace(/^('|tel\.?:?)/i, '')
    .replace(/(?<=\d{3})[.,]00?$/, '');
  const [, fraction, exponent] = SCIENTIFIC_NOTATION_PATTERN.exec(text) ?? [];
  if (fraction !== undefined) {
    return fraction.length < Number(exponent)
      ? { value: null, problem: 'roundedNumber' }
      : parsePhoneCell(Number(text.replace(',', '.')).toLocaleString('en'));
  }
  const phone = /^\d{1,3}(,\d{3})+$/.test(text) ? text.replaceAll(',', '') : text;
  return field.phone.isValidSync(phone, { disableStackTrace: true })
    ? { value: field.phone.cast(phone) }
    : { value: null, problem: 'invalidPhone' };
}
