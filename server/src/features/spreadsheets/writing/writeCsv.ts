import { stringify, type Options } from 'csv-stringify/sync';
import { escapeFormulas } from '../csv/formulaEscaping';
import { mapInBatches } from '../mapInBatches';
import type { ColumnType, OutputSheet } from './outputSheet';

function formatNumber(value: number, type: ColumnType | undefined): string {
  if (type === 'integer') {
    return String(value);
  }
  return (type === 'amount' ? value / 100 : value).toFixed(2).replace('.', ',');
}

/** Writes the dialect of Polish Excel: UTF-8 with a BOM, semicolons and decimal commas. */
export async function writeCsv({ columns, rows }: OutputSheet): Promise<Buffer> {
  const options: Options = {
    delimiter: ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    cast: { string: escapeFormulas, number: (value, { index }) => formatNumber(value, columns[index]?.type) },
  };
  const header = stringify([columns.map(({ heading }) => heading)], { ...options, bom: true });
  const lines = await mapInBatches(rows, (row) => stringify([row], options));
  return Buffer.from(header + lines.join(''));
}
