import type { TableOptions } from '@attendance/contract';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeXlsxFile, { type SheetData } from 'write-excel-file/node';
import { matchHeadings } from './columns';
import { readTable } from './readTable';

const HEADINGS = ['Imię', 'Data', 'Kwota'];
const ROWS = [
  ['Małgorzata Wiśniewska-Dąbrowska', '2018-05-11', '1 200,50 zł'],
  ['Łucja Śląska', '2016-11-23', '80,00 zł'],
];

function readBytes(bytes: Uint8Array | string, options: Partial<TableOptions> = {}) {
  return readTable(
    Buffer.from(bytes),
    { encoding: null, sheetIndex: null, columns: null, ...options },
    {
      fields: ['name', 'date', 'amount'],
      recognizeColumns: (headings) =>
        matchHeadings(headings, { name: ['Imię'], date: ['Data'], amount: ['Kwota'] }),
    },
  );
}

async function readCells(...args: Parameters<typeof readBytes>) {
  return (await readBytes(...args)).rows.map(({ cells }) => cells);
}

function buildCsv(delimiter = ';') {
  const quoteCell = (cell: string) => (cell.includes(delimiter) ? `"${cell}"` : cell);
  return [HEADINGS, ...ROWS].map((cells) => cells.map(quoteCell).join(delimiter)).join('\r\n');
}

function buildWorkbook(data: SheetData = [HEADINGS, ...ROWS]) {
  return writeXlsxFile(data).toBuffer();
}

async function buildWorkbookWithXml(rowsXml: string) {
  const parts = unzipSync(await buildWorkbook());
  const path = 'xl/worksheets/sheet1.xml';
  const xml = strFromU8(parts[path]!).replace('</sheetData>', `${rowsXml}</sheetData>`);
  return zipSync({ ...parts, [path]: strToU8(xml) }, { level: 1 });
}

test.each([',', ';', '\t'])('a CSV file delimited by %j is read', async (delimiter) => {
  expect(await readCells(buildCsv(delimiter))).toEqual(ROWS);
});

test.each([
  ['utf-8', false],
  ['utf-8', true],
  ['utf-16le', true],
  ['utf-16le', false],
  ['utf-16be', true],
  ['windows-1250', false],
  ['iso-8859-2', false],
  ['cp852', false],
])('%s is detected (BOM: %s)', async (encoding, addBOM) => {
  expect(await readCells(iconv.encode(buildCsv(), encoding, { addBOM }))).toEqual(ROWS);
});

test('a chosen encoding overrides the detected one', async () => {
  const cells = await readCells(iconv.encode(buildCsv(), 'windows-1250'), { encoding: 'Windows-1252' });

  expect(cells[1]?.[0]).toBe('£ucja Œl¹ska');
});

test('titles, totals, repeated headers and footers are reported and not read as data', async () => {
  const csv = `Lista, styczeń\n\n${buildCsv()}\n;;\nImię;Data;Kwota\nRazem;;1 280,50 zł\nStrona 1 z 1\n`;

  const { rows, layout } = await readBytes(csv);

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 5]);
  expect(layout.ignoredRows.map(({ rowNumber }) => rowNumber)).toEqual([1, 7, 8, 9]);
});

test('a row of a person named Suma is not a total', async () => {
  expect(await readCells('Imię;Data;Opiekun\nSuma Jan;2018-05-11;Suma Ewa')).toHaveLength(1);
});

test('a file without a known header keeps every row', async () => {
  expect(await readCells(ROWS.map((cells) => cells.join(';')).join('\n'))).toEqual(ROWS);
});

test('the columns option replaces the recognized fields', async () => {
  expect((await readBytes(buildCsv(), { columns: 'amount,-,name' })).fields).toEqual([
    'amount',
    null,
    'name',
  ]);
});

test.each(['name,name', 'constructor'])('the columns option "%s" is refused', async (columns) => {
  await expect(readBytes(buildCsv(), { columns })).rejects.toMatchObject({ code: 'validation_failed' });
});

test('the apostrophe that guards a formula is removed', async () => {
  expect(await readCells("Imię;Data\n'=1+1;'t Hart")).toEqual([['=1+1', "'t Hart"]]);
});

test('an unclosed quotation mark is refused with its row', async () => {
  await expect(readBytes(`${buildCsv()}\n"Jan;1;2\nEwa;3;4`)).rejects.toMatchObject({
    code: 'table_quote_not_closed',
    extras: { details: { rowNumber: 4 } },
  });
});

test('a workbook gives numbers as numbers and dates as ISO text', async () => {
  const workbook = await buildWorkbook([
    HEADINGS,
    ['Jan', { value: new Date('2018-05-11'), format: 'dd/mm/yyyy' }, 12.5],
  ]);

  expect(await readCells(workbook)).toEqual([['Jan', '2018-05-11', 12.5]]);
});

test('an error cell of a workbook is kept as text', async () => {
  const workbook = await buildWorkbookWithXml(
    '<row r="4"><c r="A4"><v>1</v></c><c r="B4" t="e"><v>#REF!</v></c></row>',
  );

  expect((await readCells(workbook)).at(-1)).toEqual([1, '#REF!']);
});

test.each([
  [null, 1],
  [0, 0],
])('with sheetIndex %s, sheet %i is read', async (sheetIndex, expectedIndex) => {
  const workbook = await writeXlsxFile([
    { sheet: 'Cennik', data: [['Balet', 200]] },
    { sheet: 'Dzieci', data: [HEADINGS, ...ROWS] },
  ]).toBuffer();

  const { layout } = await readBytes(workbook, { sheetIndex });

  expect(layout).toMatchObject({ sheetNames: ['Cennik', 'Dzieci'], sheetIndex: expectedIndex });
});

test('a million empty rows below a CSV table are accepted', async () => {
  expect(await readCells(buildCsv() + '\r\n;;'.repeat(1_000_000))).toEqual(ROWS);
});

test('formatted empty cells beyond the limits are accepted', async () => {
  const workbook = await buildWorkbookWithXml('<row r="65536"><c r="IV65536" s="0"/></row>');

  expect(await readCells(workbook)).toEqual(ROWS);
});

test('20,000 rows are read without holding the event loop', async () => {
  let tickCount = 0;
  const timer = setInterval(() => (tickCount += 1), 1);

  const { rows } = await readBytes(`Imię;Data\n${'Jan Kowalski;2018-05-11\n'.repeat(20_000)}`);
  clearInterval(timer);

  expect(rows).toHaveLength(20_000);
  expect(tickCount).toBeGreaterThan(5);
});

test.each<[string, string, () => Uint8Array | string | Promise<Uint8Array>]>([
  ['an empty file', 'table_empty', () => ''],
  ['a PDF', 'table_pdf', () => '%PDF-1.7'],
  ['an .xls workbook', 'table_legacy_excel', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['an HTML table', 'table_unsupported_format', () => '<html><table></table></html>'],
  ['a PNG image', 'table_unsupported_format', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
  ['an .ods workbook', 'table_unsupported_format', () => zipSync({ 'content.xml': strToU8('<a/>') })],
  ['a truncated workbook', 'table_damaged', async () => (await buildWorkbook()).subarray(0, 150)],
  ['a CSV file of 20,001 rows', 'table_too_many_rows', () => `Imię;Data\n${'Jan;1\n'.repeat(20_001)}`],
  ['a CSV file of 101 columns', 'table_too_many_columns', () => 'a;'.repeat(101)],
  [
    'a value in the last row of a sheet',
    'table_too_many_rows',
    () => buildWorkbookWithXml('<row r="1048576"><c r="A1048576"><v>1</v></c></row>'),
  ],
  [
    'a value in the last column of a sheet',
    'table_too_many_columns',
    () => buildWorkbookWithXml('<row r="4"><c r="XFD4"><v>1</v></c></row>'),
  ],
  [
    'a workbook that unzips to over 40 MB',
    'table_workbook_too_large',
    () => buildWorkbookWithXml(' '.repeat(40 * 1024 * 1024)),
  ],
])('%s is refused with %s', async (_description, code, buildFile) => {
  await expect(readBytes(await buildFile())).rejects.toMatchObject({ code });
});

test('a file with one corrupted byte is read or refused with a table error', async () => {
  const files = [Buffer.from(buildCsv(',')), await buildWorkbook()];
  const property = fc.asyncProperty(
    fc.constantFrom(...files),
    fc.nat(),
    fc.nat(255),
    async (file, offset, byte) => {
      const corruptedFile = Buffer.from(file);
      corruptedFile[offset % file.length] = byte;

      const outcome = await readBytes(corruptedFile).then(
        () => 'read',
        (error) => error.code,
      );

      expect(outcome).toMatch(/^(read$|table_)/);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
