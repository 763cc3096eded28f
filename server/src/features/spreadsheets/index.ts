export { parseAmountCell, parsePhoneCell } from './cells/parseNumbers';
export { detectDateOrder, parseDateCell } from './cells/parseDate';
export { validateText } from './cells/validateText';
export type { Cell, CellResult } from './cells/cell';
export { matchHeadings, normalizeHeading, type TableSchema } from './columns';
export { mapInBatches } from './mapInBatches';
export { getCell, readTable, type Table } from './readTable';
export type { TableRow } from './rows';
export { WORKBOOK_CONTENT_TYPE, writeTable, type OutputColumn, type OutputTable } from './writing/writeTable';
