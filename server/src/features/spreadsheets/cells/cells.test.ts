import { expect, test } from 'vitest';
import { toCell } from './cell';
import { detectDateOrder, parseDateCell } from './parseDate';
import { parseAmountCell, parsePhoneCell } from './parseNumbers';

test.each([
  ['stray and non-breaking spaces', ' Józef\u00a0 Nowak\t'],
  ['invisible characters', '\u200bJózef\0 No\u00adwak'],
  ['a combining accent', 'Jo\u0301zef Nowak'],
  ['full-width letters', 'Józef Ｎｏｗａｋ'],
  ['terminal colour codes', '\u001b[32mJózef Nowak\u001b[0m'],
])('text with %s is normalized', (_description, text) => {
  expect(toCell(text)).toBe('Józef Nowak');
});

test.each([
  '11.05.2018',
  '11.5.18',
  '11.05.2018 r.',
  '11-05-2018',
  '2018-05-11',
  '2018/5/11',
  '2018-05-11 00:00:00',
  '20180511',
  '11 maja 2018',
  '11-May-18',
  'May 11, 2018',
  '43231',
  43231,
])('%j is read as 11 May 2018', (cell) => {
  expect(parseDateCell(cell, null)).toEqual({ value: '2018-05-11' });
});

test.each(['31.02.2018', '2018-13-01', '18-05-11', 'wiosna', 2018, 99999])('%j is not a date', (cell) => {
  expect(parseDateCell(cell, null).problem).toBe('invalidDate');
});

test('a date with slashes is ambiguous without an order', () => {
  expect(parseDateCell('11/05/2018', null).problem).toBe('ambiguousDate');
});

test.each([
  ['dayFirst', '2018-05-11'],
  ['monthFirst', '2018-11-05'],
] as const)('the order %s reads 11/05/2018 as %s', (dateOrder, expected) => {
  expect(parseDateCell('11/05/2018', dateOrder).value).toBe(expected);
});

test.each([
  [['11/05/2018', '23/11/2016'], 'dayFirst'],
  [['11/05/2018', '11/23/2016'], 'monthFirst'],
  [['11/05/2018'], null],
  [['23/11/2016', '11/23/2016'], null],
])('the column %j has the date order %s', (cells, expected) => {
  expect(detectDateOrder(cells)).toBe(expected);
});

test.each([
  ['1 200,50 zł', 120_050],
  ['1.200,50', 120_050],
  ['PLN 1,200.50', 120_050],
  ['1.20050E+03', 120_050],
  [0.1 + 0.2, 30],
  ['200,-', 20_000],
  ['–50 zł', -5000],
  ['(50,00)', -5000],
  ['50,00-', -5000],
])('the amount %j is %i grosze', (cell, expected) => {
  expect(parseAmountCell(cell)).toEqual({ value: expected });
});

test.each([
  ['1.200', 'ambiguousAmount'],
  ['1,2E+03', 'roundedNumber'],
  ['50 EUR', 'invalidAmount'],
  [1.5e300, 'invalidAmount'],
])('the amount %j has the problem %s', (cell, expected) => {
  expect(parseAmountCell(cell)).toEqual({ value: null, problem: expected });
});

test.each([
  600100200,
  48600100200,
  '+48 600-100-200',
  'tel. 600 100 200',
  '600100200,00',
  '600,100,200',
  '6,00100200E+08',
])('the phone %j is normalized', (cell) => {
  expect(parsePhoneCell(cell)).toEqual({ value: '600100200' });
});

test.each([
  ['4,86001E+10', 'roundedNumber'],
  ['600100200, 500100200', 'invalidPhone'],
])('the phone %j has the problem %s', (cell, expected) => {
  expect(parsePhoneCell(cell)).toEqual({ value: null, problem: expected });
});
