import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { afterEach, expect, test, vi } from 'vitest';
import { parseCsv } from '../csv/parseCsv';
import { writeTable, type OutputTable } from './writeTable';

function buildTable(format: 'csv' | 'xlsx', names: string[]): OutputTable<string> {
  return {
    name: 'Wpłaty',
    format,
    rows: names,
    columns: [
      { heading: 'Imię', getValue: (name) => name },
      { heading: 'Data', type: 'date', getValue: () => '2027-01-05' },
      { heading: 'Kwota', type: 'amount', getValue: () => -120_050 },
    ],
  };
}

async function writeCsvText(name: string) {
  return Buffer.from((await writeTable(buildTable('csv', [name]))).bytes).toString();
}

async function writeWorkbookBytes(names: string[]) {
  return Buffer.from((await writeTable(buildTable('xlsx', names))).bytes);
}

afterEach(() => vi.unstubAllEnvs());

test('a CSV file has a BOM, semicolons and decimal commas', async () => {
  expect(await writeCsvText('Żaneta')).toBe('\ufeffImię;Data;Kwota\r\nŻaneta;2027-01-05;-1200,50\r\n');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the name %s stays text in a CSV file', async (name) => {
  expect(await writeCsvText(name)).toContain(`\r\n'${name};`);
});

test.each([
  ['Ala;=1+1', '"Ala;=1+1"'],
  ['Ala\nOla', '"Ala\nOla"'],
  ['Ala "Iskra"', '"Ala ""Iskra"""'],
])('the name %j stays in one CSV cell', async (name, expectedCell) => {
  expect(await writeCsvText(name)).toContain(`\r\n${expectedCell};`);
});

test.each([
  ['Ala,=1+1,', "Ala,'=1+1,"],
  ['Ala\t@A1', "Ala\t'@A1"],
  ['Ala\n=1+1', `"Ala\n'=1+1"`],
  ['Ala,"=1+1', `"Ala,'""=1+1"`],
])('the name %j stays text in a CSV file that is split on another delimiter', async (name, expectedCell) => {
  expect(await writeCsvText(name)).toContain(`\r\n${expectedCell};`);
});

test.each(['Ala,=1+1,', "Ala,'=1+1", "'=1+1", '"=1+1"', "O'Neil,'Ala'"])(
  'the name %j is read back from a CSV file unchanged',
  async (name) => {
    const rows = await parseCsv(await writeCsvText(name), { fields: [], recognizeColumns: () => [] });

    expect(rows[1]!.cells[0]).toBe(name);
  },
);

test('a workbook stores dates as dates and amounts as numbers', async () => {
  expect(await readSheet(await writeWorkbookBytes(['Żaneta <&>']))).toEqual([
    ['Imię', 'Data', 'Kwota'],
    ['Żaneta <&>', new Date('2027-01-05'), -1200.5],
  ]);
});

test('a name beginning with = stays text in a workbook', async () => {
  const bytes = await writeWorkbookBytes(['=1+1']);

  expect((await readSheet(bytes))[1]![0]).toBe('=1+1');
  expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml']!)).not.toContain('<f>');
});

const MANY_NAMES = Array.from({ length: 5000 }, (_item, index) => `Dziecko ${index + 1}`);

test('a large workbook is built while the event loop stays mostly idle', async () => {
  // The child process runs TypeScript source here.
  vi.stubEnv('NODE_OPTIONS', '--import tsx');
  const initialUtilization = performance.eventLoopUtilization();

  const bytes = await writeWorkbookBytes(MANY_NAMES);

  expect(performance.eventLoopUtilization(initialUtilization).utilization).toBeLessThan(0.9);
  expect((await readSheet(bytes)).map(([name]) => name)).toEqual(['Imię', ...MANY_NAMES]);
});

test('a failed child process does not block the next workbook', async () => {
  vi.stubEnv('NODE_OPTIONS', '--import ./missing-module.js');
  await expect(writeWorkbookBytes(MANY_NAMES)).rejects.toThrow();

  vi.stubEnv('NODE_OPTIONS', '--import tsx');

  expect(await readSheet(await writeWorkbookBytes(MANY_NAMES))).toHaveLength(5001);
});
