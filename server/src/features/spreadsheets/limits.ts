import { TABLE_LIMITS } from '@attendance/contract';
import { ApiError } from '../../core/errors';

/** The data rows plus an allowance for titles and footers. */
export const MAX_SHEET_ROW_COUNT = TABLE_LIMITS.rowCount + 2 * TABLE_LIMITS.titleRowCount;

export function createRowLimitError(): ApiError {
  const max = TABLE_LIMITS.rowCount;
  return new ApiError('table_too_many_rows', `The table has more than ${max} rows`, { details: { max } });
}

export function createColumnLimitError(): ApiError {
  const max = TABLE_LIMITS.columnCount;
  return new ApiError('table_too_many_columns', `The table has more than ${max} columns`, {
    details: { max },
  });
}

export function createWorkbookLimitError(): ApiError {
  const max = TABLE_LIMITS.unzippedMegabytes;
  return new ApiError('table_workbook_too_large', `The unzipped workbook exceeds ${max} MB`, {
    details: { max },
  });
}
