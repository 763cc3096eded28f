import { createIssue, normalizeSearchText, TABLE_LIMITS } from '@attendance/contract';
import { createValidationError } from '../../core/errors';
import type { TableRow } from './rows';

export interface TableSchema<Field extends string> {
  fields: readonly Field[];
  /** Returns the field of each heading, or null. The headings have passed `normalizeHeading`. */
  recognizeColumns: (headings: string[]) => (Field | null)[];
}

interface Header<Field> {
  row: TableRow;
  fields: (Field | null)[];
  fieldCount: number;
}

// One known word also occurs in titles.
const MIN_HEADER_FIELD_COUNT = 2;
const MAX_HEADING_LENGTH = 100;

/** Reduces a heading to lower-case ASCII letters and digits: "#Tytuł przelewu" to "tytulprzelewu". */
export function normalizeHeading(heading: string): string {
  return normalizeSearchText(heading.slice(0, MAX_HEADING_LENGTH)).replace(/[^a-z0-9]/g, '');
}

/** Gives each field the first free column that has one of its aliases. Earlier aliases take priority. */
export function matchHeadings<Field extends string>(
  headings: string[],
  aliasesByField: Partial<Record<Field, readonly string[]>>,
): (Field | null)[] {
  const fields: (Field | null)[] = headings.map(() => null);
  for (const [field, aliases] of Object.entries(aliasesByField) as [Field, string[]][]) {
    const columnIndex = aliases
      .map(normalizeHeading)
      .map((alias) => headings.findIndex((heading, index) => heading === alias && fields[index] === null))
      .find((index) => index >= 0);
    if (columnIndex !== undefined) {
      fields[columnIndex] = field;
    }
  }
  return fields;
}

/** Finds the leading row with the most recognized headings. */
export function findHeader<Field extends string>(
  rows: TableRow[],
  schema: TableSchema<Field>,
): Header<Field> | undefined {
  const candidates = rows.slice(0, TABLE_LIMITS.titleRowCount).map((row) => {
    const fields = schema.recognizeColumns(row.cells.map((cell) => normalizeHeading(String(cell))));
    return { row, fields, fieldCount: fields.filter((field) => field !== null).length };
  });
  return candidates
    .filter(({ fieldCount }) => fieldCount >= MIN_HEADER_FIELD_COUNT)
    .sort((first, second) => second.fieldCount - first.fieldCount)[0];
}

export function parseColumnsOption<Field extends string>(
  option: string,
  schema: TableSchema<Field>,
): (Field | null)[] {
  return option.split(',').map((name, index, names) => {
    if (name === '-') {
      return null;
    }
    const field = schema.fields.find((candidate) => candidate === name);
    if (!field || names.indexOf(name) !== index) {
      throw createValidationError('columns', createIssue(field ? 'duplicate' : 'invalid'));
    }
    return field;
  });
}
