import { LIMITS, MAX_SAFETY_NOTE_LENGTH, type DateOrder, type DiscountInput } from '@attendance/contract';
import { parseDateCell, type Cell } from '../../spreadsheets';
import type { RowReference } from '../ImportReview';
import { getPersonKey } from '../nameKeys';
import { parseAmountInRange, readBalance, readDiscount, type RowBalance } from './readMoney';
import { parseTextCell, readGuardians, readPersonName, type GuardianDetails } from './readPeople';
import type { FieldResult, RowReader } from './RowReader';

export interface FamilyRow extends RowReference, RowBalance {
  childNameKey: string;
  birthDate: string | null;
  safetyNote: string | null;
  /** One or two, the primary guardian first. */
  guardians: GuardianDetails[];
  /** Each cell names one or more groups. */
  groupCells: string[];
  monthlyPrice: number | null;
  groupCapacity: number | null;
  discount: DiscountInput;
}

/** What applies to every row of a file. */
export interface FileConventions {
  today: string;
  detectedDateOrder: DateOrder | null;
  signedField: 'balance' | 'debt' | null;
}

function parseBirthDateCell(
  reader: RowReader,
  cell: Cell,
  conventions: FileConventions,
): FieldResult<string> {
  let result = parseDateCell(cell, conventions.detectedDateOrder);
  if (result.problem === 'ambiguousDate') {
    const dateOrder = reader.review.askQuestion('dateOrder', reader, String(cell));
    result = dateOrder ? parseDateCell(cell, dateOrder) : { value: null };
  }
  return result.value && result.value > conventions.today
    ? { value: null, problem: 'futureBirthDate' }
    : result;
}

function parseCapacityCell(cell: Cell): FieldResult<number> {
  const value = Number(String(cell).replace(',', '.'));
  const isValid = Number.isInteger(value) && value >= 1 && value <= LIMITS.capacity;
  return isValid ? { value } : { value: null, problem: 'invalidCapacity' };
}

/** Returns null for a row with an error, which `reader` has then reported. */
export function readFamilyRow(reader: RowReader, conventions: FileConventions): FamilyRow | null {
  if (reader.childName === '') {
    reader.addError('childNameMissing');
    return null;
  }
  const childName = readPersonName(reader, 'child') ?? '';
  const row: FamilyRow = {
    rowNumber: reader.rowNumber,
    childName,
    childNameKey: getPersonKey(childName),
    birthDate: reader.readField('birthDate', (cell) => parseBirthDateCell(reader, cell, conventions)),
    safetyNote: reader.readField('safetyNote', (cell) => parseTextCell(cell, MAX_SAFETY_NOTE_LENGTH)),
    guardians: readGuardians(reader, childName),
    groupCells: (['groupName', 'secondGroupName'] as const)
      .map((field) => reader.readField(field, (cell) => parseTextCell(cell, LIMITS.nameLength)))
      .filter((text) => text !== null),
    monthlyPrice: reader.readField('monthlyPrice', (cell) => parseAmountInRange(cell, 0, LIMITS.price)),
    groupCapacity: reader.readField('groupCapacity', parseCapacityCell),
    discount: readDiscount(reader),
    ...readBalance(reader, conventions.signedField),
  };
  if (row.guardians.length === 0 && !reader.hasError) {
    reader.addError('guardianMissing');
  }
  return reader.hasError ? null : row;
}
