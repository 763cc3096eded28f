import { IMPORT_ROW_ERRORS, LIMITS } from '@attendance/contract';
import type {
  FamilyField,
  FamilyImportOptions,
  ImportProblem,
  ImportQuestion,
  ImportQuestionName,
} from '@attendance/contract';

export interface RowReference {
  rowNumber: number;
  childName: string;
}

function truncateText(text: string): string {
  return text.slice(0, LIMITS.nameLength);
}

/** Collects the problems and questions that the admin reviews before confirming an import. */
export class ImportReview {
  readonly problems: ImportProblem[] = [];
  readonly questions: ImportQuestion[] = [];
  private readonly problemKeys = new Set<string>();

  constructor(readonly options: FamilyImportOptions) {}

  /** Ignores a problem that is already recorded, since matching can visit a row several times. */
  addProblem(
    row: RowReference,
    code: ImportProblem['code'],
    value = '',
    field: FamilyField | null = null,
  ): void {
    const key = [row.rowNumber, code, field, value].join('|');
    if (this.problemKeys.has(key)) {
      return;
    }
    this.problemKeys.add(key);
    this.problems.push({
      rowNumber: row.rowNumber,
      childName: truncateText(row.childName),
      code,
      isRowSkipped: IMPORT_ROW_ERRORS.some((errorCode) => errorCode === code),
      field,
      value: truncateText(value),
    });
  }

  /** Records that the import depends on the question, and returns its answer, or null if it has none. */
  askQuestion<Name extends ImportQuestionName>(
    name: Name,
    row: RowReference,
    value: string,
  ): FamilyImportOptions[Name] {
    if (!this.questions.some((question) => question.name === name)) {
      this.questions.push({
        name,
        rowNumber: row.rowNumber,
        childName: truncateText(row.childName),
        value: truncateText(value),
      });
    }
    return this.options[name];
  }

  findUnansweredQuestion(): ImportQuestion | undefined {
    return this.questions.find(({ name }) => this.options[name] === null);
  }

  countSkippedRows(): number {
    return new Set(this.problems.filter(({ isRowSkipped }) => isRowSkipped).map(({ rowNumber }) => rowNumber))
      .size;
  }
}
