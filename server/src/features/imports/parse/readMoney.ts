import { LIMITS, type DiscountInput } from '@attendance/contract';
import { parseAmountCell, type Cell } from '../../spreadsheets';
import type { FieldResult, RowReader } from './RowReader';

/** Both amounts are non-negative. */
export interface RowBalance {
  debt: number;
  credit: number;
}

export const NO_DISCOUNT: DiscountInput = { discountPercent: null, discountAmount: null };

const MAX_BALANCE = 10_000_000;
const PERCENT_PATTERN = /%|proc[a-z.]*|percent/i;
const CURRENCY_PATTERN = /zł|zl|pln/i;
const INVALID_DISCOUNT: FieldResult<DiscountInput> = { value: null, problem: 'invalidDiscount' };

export function parseAmountInRange(cell: Cell, min: number, max: number): FieldResult<number> {
  const result = parseAmountCell(cell);
  const isOutOfRange = result.value !== null && (result.value < min || result.value > max);
  return isOutOfRange ? { value: null, problem: 'amountOutOfRange' } : result;
}

function findDiscountUnit(text: string): 'percent' | 'amount' | null {
  if (PERCENT_PATTERN.test(text) === CURRENCY_PATTERN.test(text)) {
    return null;
  }
  return PERCENT_PATTERN.test(text) ? 'percent' : 'amount';
}

function toPercentDiscount(percent: number): FieldResult<DiscountInput> {
  const isValid = Number.isInteger(percent) && percent <= 100;
  return isValid ? { value: { ...NO_DISCOUNT, discountPercent: percent } } : INVALID_DISCOUNT;
}

function parseDiscountCell(reader: RowReader, cell: Cell): FieldResult<DiscountInput> {
  // A workbook stores a cell formatted as 10% as 0.1. A 1 could also mean "yes", hence the warning.
  if (typeof cell === 'number' && cell > 0 && cell <= 1) {
    if (cell === 1) {
      reader.review.addProblem(reader, 'fullDiscount');
    }
    return toPercentDiscount(Number((cell * 100).toPrecision(10)));
  }
  const text = String(cell);
  const { value } = parseAmountCell(typeof cell === 'number' ? cell : text.replace(PERCENT_PATTERN, ''));
  if (value === null || Math.abs(value) > LIMITS.price) {
    return INVALID_DISCOUNT;
  }
  if (value === 0) {
    return { value: NO_DISCOUNT };
  }
  const unit =
    findDiscountUnit(text) ??
    findDiscountUnit(reader.getHeading('discount')) ??
    reader.review.askQuestion('discountUnit', reader, text);
  if (unit === null) {
    return { value: NO_DISCOUNT };
  }
  // "-10%" is a common way to write a discount of 10%.
  const hundredths = Math.abs(value);
  return unit === 'percent'
    ? toPercentDiscount(hundredths / 100)
    : { value: { ...NO_DISCOUNT, discountAmount: hundredths } };
}

export function readDiscount(reader: RowReader): DiscountInput {
  return reader.readField('discount', (cell) => parseDiscountCell(reader, cell)) ?? NO_DISCOUNT;
}

/** Returns a debt as a positive amount and credit as a negative one, or 0 until the sign is known. */
function readSignedDebt(reader: RowReader, field: 'balance' | 'debt'): number {
  const amount = reader.readField(field, (cell) => parseAmountInRange(cell, -MAX_BALANCE, MAX_BALANCE));
  if (!amount) {
    return 0;
  }
  const balanceSign = reader.review.askQuestion('balanceSign', reader, reader.getText(field));
  if (balanceSign === null) {
    return 0;
  }
  return balanceSign === 'positiveIsDebt' ? amount : -amount;
}

function readUnsignedAmount(reader: RowReader, field: 'debt' | 'credit'): number {
  return reader.readField(field, (cell) => parseAmountInRange(cell, 0, MAX_BALANCE)) ?? 0;
}

/** `signedField` is the column, if any, whose sign only the admin can explain. */
export function readBalance(reader: RowReader, signedField: 'balance' | 'debt' | null): RowBalance {
  const debt = signedField ? readSignedDebt(reader, signedField) : readUnsignedAmount(reader, 'debt');
  return { debt: Math.max(debt, 0), credit: readUnsignedAmount(reader, 'credit') + Math.max(-debt, 0) };
}
