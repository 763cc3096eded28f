import type { Language } from '../../core/language';

/** The columns of the template and of a families export. A row holds one child in one group. */
export const FAMILY_COLUMNS = [
  'childName',
  'birthDate',
  'guardianName',
  'guardianEmail',
  'guardianPhone',
  'secondGuardianName',
  'secondGuardianEmail',
  'secondGuardianPhone',
  'groupName',
  'monthlyPrice',
  'groupCapacity',
  'discount',
  'debt',
  'credit',
  'safetyNote',
] as const;
export type FamilyColumn = (typeof FAMILY_COLUMNS)[number];

/** Every field that a column of an imported file can be assigned to. */
export const FAMILY_HEADINGS = {
  childName: { en: 'Child', pl: 'Dziecko' },
  childFirstName: { en: 'Child first name', pl: 'Imię dziecka' },
  childLastName: { en: 'Child last name', pl: 'Nazwisko dziecka' },
  birthDate: { en: 'Birth date', pl: 'Data urodzenia' },
  guardianName: { en: 'Guardian', pl: 'Opiekun' },
  guardianFirstName: { en: 'Guardian first name', pl: 'Imię opiekuna' },
  guardianLastName: { en: 'Guardian last name', pl: 'Nazwisko opiekuna' },
  guardianEmail: { en: 'Guardian e-mail', pl: 'E-mail opiekuna' },
  guardianPhone: { en: 'Guardian phone', pl: 'Telefon opiekuna' },
  secondGuardianName: { en: 'Second guardian', pl: 'Drugi opiekun' },
  secondGuardianFirstName: { en: 'Second guardian first name', pl: 'Imię drugiego opiekuna' },
  secondGuardianLastName: { en: 'Second guardian last name', pl: 'Nazwisko drugiego opiekuna' },
  secondGuardianEmail: { en: 'Second guardian e-mail', pl: 'E-mail drugiego opiekuna' },
  secondGuardianPhone: { en: 'Second guardian phone', pl: 'Telefon drugiego opiekuna' },
  groupName: { en: 'Group', pl: 'Grupa' },
  secondGroupName: { en: 'Second group', pl: 'Druga grupa' },
  monthlyPrice: { en: 'Monthly price', pl: 'Cena miesięczna' },
  groupCapacity: { en: 'Group capacity', pl: 'Liczba miejsc' },
  discount: { en: 'Discount', pl: 'Zniżka' },
  debt: { en: 'Amount owed', pl: 'Zaległość' },
  credit: { en: 'Credit', pl: 'Nadpłata' },
  balance: { en: 'Balance', pl: 'Saldo' },
  safetyNote: { en: 'Safety note', pl: 'Ważne informacje' },
} as const satisfies Record<string, Record<Language, string>>;
export type FamilyField = keyof typeof FAMILY_HEADINGS;

export const FAMILY_FIELDS = Object.keys(FAMILY_HEADINGS) as FamilyField[];
