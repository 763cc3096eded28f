import type { StatementField } from '@attendance/contract';
import { getCell, normalizeHeading, type Cell, type Table, type TableRow } from '../../spreadsheets';

export interface TransferDetails {
  senderName: string;
  senderAccount: string | null;
  title: string;
}

const MAX_TEXT_LENGTH = 500;
const LABEL_PATTERN =
  /((?:Rachunek|Nazwa|Adres) (?:nadawcy|odbiorcy)|Tytu[łl]|Referencje w[łl]asne zleceniodawcy) ?:/i;
const ACCOUNT_PATTERN = /^(\d{26}|[A-Z]{2}\d\d[A-Z\d]{11,30})$/;
const EMBEDDED_ACCOUNT_PATTERN = /(?<!\d)(\d{26}|\d\d( \d{4}){6})(?!\d)/g;

function toLine(cell: Cell): string {
  return String(cell).replace(/\s+/g, ' ').trim().slice(0, MAX_TEXT_LENGTH).toWellFormed();
}

/** Returns null for anything but a whole account number, such as one that a spreadsheet has rounded. */
export function parseAccount(cell: Cell): string | null {
  const account = String(cell)
    .toUpperCase()
    .replace(/[\s'"-]/g, '')
    .replace(/^PL/, '');
  return ACCOUNT_PATTERN.test(account) && !/0{11}$/.test(account) ? account : null;
}

function findEmbeddedAccount(text: string): string {
  return text.match(EMBEDDED_ACCOUNT_PATTERN)?.at(-1) ?? '';
}

/** Reads PKO BP's details, which are labelled and spread over the description and unnamed columns. */
function readLabelledValues(table: Table<StatementField>, row: TableRow): Map<string, string> {
  const cells = row.cells.filter((_cell, index) => !table.fields[index] || table.fields[index] === 'title');
  const valuesByLabel = new Map<string, string>();
  for (const cell of cells) {
    const [, ...labelsAndValues] = String(cell).split(LABEL_PATTERN);
    for (let index = 0; index < labelsAndValues.length; index += 2) {
      const [label = '', value = ''] = labelsAndValues.slice(index, index + 2);
      valuesByLabel.set(normalizeHeading(label), value);
    }
  }
  return valuesByLabel;
}

export function readDetails(table: Table<StatementField>, row: TableRow): TransferDetails {
  const description = toLine(getCell(table, row, 'title'));
  if (table.fields.includes('senderName') || table.fields.includes('senderAccount')) {
    return {
      senderName: toLine(getCell(table, row, 'senderName')),
      senderAccount: parseAccount(getCell(table, row, 'senderAccount')),
      title: description,
    };
  }
  const values = readLabelledValues(table, row);
  if (values.size > 0) {
    const [unlabelledText = ''] = description.split(LABEL_PATTERN);
    const accountText = values.get('rachuneknadawcy') ?? '';
    return {
      senderName: toLine(values.get('nazwanadawcy') ?? unlabelledText),
      senderAccount: parseAccount(findEmbeddedAccount(accountText) || accountText),
      title: toLine(values.get('tytul') ?? unlabelledText),
    };
  }
  // mBank's list joins the sender, the title and, last, the sender's account without labels.
  const embeddedAccount = findEmbeddedAccount(description);
  return {
    senderName: '',
    senderAccount: parseAccount(embeddedAccount),
    title: toLine(description.replace(embeddedAccount, '')),
  };
}
