import type { FamilyField, ImportRowError } from '@attendance/contract';
import { getCell, type Cell, type CellResult, type Table, type TableRow } from '../../spreadsheets';
import type { ImportReview, RowReference } from '../ImportReview';

export type FieldResult<Value> = CellResult<Value, ImportRowError>;

const NO_VALUE_PATTERN =
  /^([-–—?.]+|brak( danych)?|nie( ma| dotyczy)?|b[./]?d\.?|n[./]?d\.?|no|none|null|n\/a)$/i;

/** Reads the cells of one row and reports their problems. */
export class RowReader implements RowReference {
  readonly rowNumber: number;
  /** As the file spells it. */
  readonly childName: string;
  hasError = false;

  constructor(
    private readonly table: Table<FamilyField>,
    private readonly row: TableRow,
    readonly review: ImportReview,
  ) {
    this.rowNumber = row.rowNumber;
    this.childName =
      this.getText('childName') ||
      `${this.getText('childFirstName')} ${this.getText('childLastName')}`.trim();
  }

  /** A cell such as "-" or "brak" counts as empty. */
  getCell(field: FamilyField): Cell {
    const cell = getCell(this.table, this.row, field);
    return NO_VALUE_PATTERN.test(String(cell)) ? '' : cell;
  }

  getText(field: FamilyField): string {
    return String(this.getCell(field));
  }

  getHeading(field: FamilyField): string {
    return this.table.layout.columns[this.table.fields.indexOf(field)]?.heading ?? '';
  }

  /** Returns null for an empty cell, and for one that `parseCell` refuses. */
  readField<Value>(field: FamilyField, parseCell: (cell: Cell) => FieldResult<Value>): Value | null {
    const cell = this.getCell(field);
    if (cell === '') {
      return null;
    }
    const { value, problem } = parseCell(cell);
    if (problem) {
      this.addError(problem, field);
    }
    return value;
  }

  addError(code: ImportRowError, field: FamilyField | null = null): void {
    this.hasError = true;
    this.review.addProblem(this, code, field ? this.getText(field) : '', field);
  }
}
