import { field } from '../../core/field';
import { LANGUAGES } from '../../core/language';
import type { Infer } from '../../core/shape';
import { createIssue } from '../../core/validationIssue';
import { DATE_ORDERS, tableOptionsInput } from '../spreadsheets';

/** What a file can leave ambiguous, with the possible answers. */
export const IMPORT_ANSWERS = {
  firstRow: ['headings', 'child'],
  dateOrder: DATE_ORDERS,
  discountUnit: ['percent', 'amount'],
  balanceSign: ['negativeIsDebt', 'positiveIsDebt'],
  repeatedBalances: ['countEach', 'countOnce'],
  namesakeGuardians: ['samePerson', 'differentPeople'],
  registeredGuardians: ['inviteSeparately', 'linkAccounts'],
  fullGroups: ['raiseCapacity', 'keepCapacity'],
} as const;
export type ImportQuestionName = keyof typeof IMPORT_ANSWERS;
export type ImportAnswer = (typeof IMPORT_ANSWERS)[ImportQuestionName][number];

/** Enrols a file's group in an existing group, or creates it at a price. */
export type GroupChoice = { groupId: string } | { monthlyPrice: number };

const GROUP_CHOICES_PATTERN = /^([0-9a-f]{10}_([0-9a-f-]{36}|\d{1,6}|1000000)(\.|$))+$/;

export const familyImportInput = tableOptionsInput.shape({
  /** The language of the names given to guardians who have none in the file. */
  language: field.optional(field.enum(LANGUAGES)),
  firstRow: field.optional(field.enum(IMPORT_ANSWERS.firstRow)),
  dateOrder: field.optional(field.enum(IMPORT_ANSWERS.dateOrder)),
  discountUnit: field.optional(field.enum(IMPORT_ANSWERS.discountUnit)),
  balanceSign: field.optional(field.enum(IMPORT_ANSWERS.balanceSign)),
  repeatedBalances: field.optional(field.enum(IMPORT_ANSWERS.repeatedBalances)),
  namesakeGuardians: field.optional(field.enum(IMPORT_ANSWERS.namesakeGuardians)),
  registeredGuardians: field.optional(field.enum(IMPORT_ANSWERS.registeredGuardians)),
  fullGroups: field.optional(field.enum(IMPORT_ANSWERS.fullGroups)),
  /** The output of `formatGroupChoices`. */
  groupChoices: field.optional(
    field.line(6000).matches(GROUP_CHOICES_PATTERN, { message: createIssue('invalid') }),
  ),
});
export type FamilyImportOptions = Infer<typeof familyImportInput>;

/** Serializes choices, keyed by the `choiceKey` of the preview's groups, compactly for a query string. */
export function formatGroupChoices(choices: Map<string, GroupChoice>): string {
  return [...choices]
    .map(([key, choice]) => `${key}_${'groupId' in choice ? choice.groupId : choice.monthlyPrice}`)
    .join('.');
}

export function parseGroupChoices(text: string | null | undefined): Map<string, GroupChoice> {
  const choices = new Map<string, GroupChoice>();
  for (const [, key = '', value = ''] of (text ?? '').matchAll(/([0-9a-f]+)_([^.]+)/g)) {
    choices.set(key, /^\d{1,7}$/.test(value) ? { monthlyPrice: Number(value) } : { groupId: value });
  }
  return choices;
}
