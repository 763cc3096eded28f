import { FAMILY_COLUMNS, FAMILY_HEADINGS } from '@attendance/contract';
import type { FamilyColumn, FileContent, Language } from '@attendance/contract';
import type { Row } from 'write-excel-file/node';
import { WORKBOOK_CONTENT_TYPE } from '../spreadsheets';

const TEXTS = {
  en: {
    fileName: 'families-template.xlsx',
    dataSheet: 'Families',
    helpSheet: 'How to fill it in',
    helpHeadings: ['Column', 'What to write'],
  },
  pl: {
    fileName: 'rodziny-szablon.xlsx',
    dataSheet: 'Rodziny',
    helpSheet: 'Jak wypełnić',
    helpHeadings: ['Kolumna', 'Co wpisać'],
  },
};

const OPTIONAL_HINT = { en: 'Optional.', pl: 'Opcjonalnie.' };

const COLUMN_HINTS: Record<FamilyColumn, Record<Language, string>> = {
  childName: {
    en: 'Required. First and last name, such as Zofia Nowak. Give a child one row for each group.',
    pl: 'Wymagane. Imię i nazwisko, np. Zofia Nowak. Każdą grupę dziecka wpisz w osobnym wierszu.',
  },
  birthDate: { en: 'Such as 11.05.2018.', pl: 'Na przykład 11.05.2018.' },
  guardianName: {
    en: 'Required. The primary guardian. Repeat the same details for siblings.',
    pl: 'Wymagane. Główny opiekun. U rodzeństwa powtórz te same dane.',
  },
  guardianEmail: {
    en: 'Needed to invite the guardian to the app.',
    pl: 'Potrzebny, aby zaprosić opiekuna do aplikacji.',
  },
  guardianPhone: { en: 'One number, such as 600 100 200.', pl: 'Jeden numer, np. 600 100 200.' },
  secondGuardianName: OPTIONAL_HINT,
  secondGuardianEmail: OPTIONAL_HINT,
  secondGuardianPhone: OPTIONAL_HINT,
  groupName: {
    en: 'The name of the group. One that does not exist yet is created.',
    pl: 'Nazwa grupy. Jeśli takiej jeszcze nie ma, zostanie utworzona.',
  },
  monthlyPrice: {
    en: 'For a new group: the price in złoty, before any discount.',
    pl: 'Dla nowej grupy: cena w złotych, przed zniżką.',
  },
  groupCapacity: { en: 'For a new group: from 1 to 200.', pl: 'Dla nowej grupy: od 1 do 200.' },
  discount: {
    en: 'A standing monthly discount, such as 10% or 20 zł.',
    pl: 'Stała zniżka miesięczna, np. 10% albo 20 zł.',
  },
  debt: {
    en: 'What is still owed for this child, without a minus sign. Write it in one row only.',
    pl: 'Niezapłacona kwota za to dziecko, bez minusa. Wpisz ją tylko w jednym wierszu.',
  },
  credit: {
    en: 'What the family has paid in advance. Write it in one row only.',
    pl: 'Kwota wpłacona przez rodzinę z góry. Wpisz ją tylko w jednym wierszu.',
  },
  safetyNote: {
    en: 'Allergies, medicines or who collects the child. Teachers see this.',
    pl: 'Alergie, leki lub kto odbiera dziecko. Zobaczą to nauczyciele.',
  },
};

function buildHeaderRow(headings: string[]): Row {
  return headings.map((value) => ({ value, fontWeight: 'bold', backgroundColor: '#E9ECFD' }));
}

/** The data sheet has no example rows, because they would be imported if left in. */
export async function buildTemplate(language: Language): Promise<FileContent> {
  const { fileName, dataSheet, helpSheet, helpHeadings } = TEXTS[language];
  const headings = FAMILY_COLUMNS.map((column) => FAMILY_HEADINGS[column][language]);
  const helpRows = FAMILY_COLUMNS.map((column) => [
    FAMILY_HEADINGS[column][language],
    COLUMN_HINTS[column][language],
  ]);
  const { default: writeXlsxFile } = await import('write-excel-file/node');
  const workbook = writeXlsxFile([
    {
      sheet: dataSheet,
      data: [buildHeaderRow(headings)],
      columns: headings.map(() => ({ width: 26 })),
      stickyRowsCount: 1,
    },
    {
      sheet: helpSheet,
      data: [buildHeaderRow(helpHeadings), ...helpRows],
      columns: [{ width: 28 }, { width: 90 }],
    },
  ]);
  return {
    fileName,
    contentType: WORKBOOK_CONTENT_TYPE,
    bytes: await workbook.toBuffer(),
  };
}
