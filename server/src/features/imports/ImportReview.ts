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

  constructor(readonly options: FamilyImportOptions) {}

  addProblem(
    row: RowReference,
    code: ImportProblem['code'],
    value = '',
    field: FamilyField | null = null,
  ): void {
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
