import type { ExportInput, FileContent, Language } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { writeTable, type OutputColumn, type OutputTable } from '../spreadsheets';

export type Label = Record<Language, string>;

export type ExportedColumn<Row> = Omit<OutputColumn<Row>, 'heading'> & { heading: Label };

export interface ExportedTable<Row = unknown> {
  name: Label;
  /** The dates or the subject, for the file name. */
  fileNameSuffix: string;
  rows: Row[];
  columns: ExportedColumn<Row>[];
}

/** Infers the row type of `columns` from `rows`. */
export function defineTable<Row>(table: ExportedTable<Row>): ExportedTable {
  return table as ExportedTable;
}

/** Creates the handlers of an export route. The file is written after the connection is released. */
export function createExportHandlers<Input extends ExportInput, Subject>(
  loadTable: (scope: SchoolScope, input: Input, subject: Subject) => Promise<ExportedTable>,
): {
  handle: (context: SchoolScope & { input: Input }, subject: Subject) => Promise<OutputTable<unknown>>;
  afterCommit: (table: OutputTable<unknown>) => Promise<FileContent>;
} {
  return {
    handle: async (context, subject) => {
      const { format, language } = context.input;
      const table = await loadTable(context, context.input, subject);
      await recordAuditEvent(context, { action: 'data_exported', itemCount: table.rows.length });
      const columns = table.columns.map((column) => ({ ...column, heading: column.heading[language] }));
      return { ...table, name: table.name[language], format, columns };
    },
    afterCommit: writeTable,
  };
}
