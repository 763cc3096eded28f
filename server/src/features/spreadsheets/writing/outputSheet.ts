export type ColumnType = 'text' | 'date' | 'amount' | 'integer' | 'decimal';

/** A date is YYYY-MM-DD text, and an amount is integer grosze. */
export type OutputValue = string | number | null;

interface SheetColumn {
  heading: string;
  type: ColumnType;
  /** In characters. */
  width: number;
}

/** Plain data, so that it can be sent to another process. */
export interface OutputSheet {
  name: string;
  columns: SheetColumn[];
  rows: OutputValue[][];
}
