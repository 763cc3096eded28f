import { FAMILY_FIELDS, FAMILY_HEADINGS, LANGUAGES } from '@attendance/contract';
import { expect, test } from 'vitest';
import { normalizeHeading } from '../../spreadsheets';
import { recognizeColumns } from './recognizeColumns';

function recognizeHeader(header: string) {
  return recognizeColumns(header.split(';').map(normalizeHeading))
    .map((field) => field ?? '-')
    .join(' ');
}

test.each(LANGUAGES)('each field is recognized by its own heading in %s', (language) => {
  expect(FAMILY_FIELDS.map((field) => recognizeHeader(FAMILY_HEADINGS[field][language]))).toEqual(
    FAMILY_FIELDS,
  );
});

test.each([
  [
    'Lp.;IMIĘ;Nazwisko;Data ur.;Rodzic / opiekun prawny;Nr telefonu;Adres e-mail;Zajęcia;Uwagi',
    '- childFirstName childLastName birthDate guardianName guardianPhone guardianEmail groupName -',
  ],
  [
    'Nazwisko i imię ucznia;Tata;Tel. taty;Mama;Telefon do mamy',
    'childName guardianName guardianPhone secondGuardianName secondGuardianPhone',
  ],
  [
    'Dziecko;Opiekun 1;Telefon;Opiekun 2;Telefon;E-mail',
    'childName guardianName guardianPhone secondGuardianName secondGuardianPhone secondGuardianEmail',
  ],
  [
    'Imię;Nazwisko;Imię rodzica;Nazwisko;Telefon 1;Telefon 2',
    'childFirstName childLastName guardianFirstName guardianLastName guardianPhone secondGuardianPhone',
  ],
  [
    'Dziecko;Mama;Tata;Telefon;E-mail',
    'childName guardianName secondGuardianName guardianPhone guardianEmail',
  ],
  [
    'Dziecko;Mama;Tata;Telefon;Telefon',
    'childName guardianName secondGuardianName guardianPhone secondGuardianPhone',
  ],
  ['Imię;Nazwisko;Imię i nazwisko;Rodzic', 'childFirstName childLastName - guardianName'],
  ['Imię;Drugie imię;Nazwisko;Telefon dziecka', 'childFirstName - childLastName -'],
  [
    "Name;Surname;DOB;Parent's name;Parent 2 email;Discount (%);Opening balance",
    'childFirstName childLastName birthDate guardianName secondGuardianEmail discount balance',
  ],
  [
    'child_name;date_of_birth;guardian1_name;guardian1_phone;guardian2_name',
    'childName birthDate guardianName guardianPhone secondGuardianName',
  ],
])('the header "%s" is recognized', (header, expected) => {
  expect(recognizeHeader(header)).toBe(expected);
});
