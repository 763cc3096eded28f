import { array, boolean, number, string } from 'yup';
import type { AnyObject, ArraySchema, ISchema, NumberSchema, Schema, StringSchema, TestConfig } from 'yup';
import { countDaysBetween, isValidDate } from './dates';
import { createIssue } from './validationIssue';

export const LIMITS = {
  nameLength: 100,
  capacity: 200,
  price: 1_000_000,
  minPasswordLength: 8,
  pageSize: 50,
  dateRangeDays: 400,
} as const;

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const EMAIL_PATTERN = /^[a-z0-9!#$%&'*+/=?^_`{|}~.-]+@([a-z0-9-]+\.)+[a-z0-9-]{2,}$/;
const REQUIRED = createIssue('required');
const INVALID = createIssue('invalid');

// yup copies a schema for each rule, except inside `withMutation`. The app builds every input at its start.
function createTextField(max: number): StringSchema<string> {
  return string().withMutation((schema) =>
    schema.trim().required(REQUIRED).max(max, createIssue('tooLong', { max })),
  );
}

function createLineField(max: number): StringSchema<string> {
  return createTextField(max).transform((value: string | null) => value && value.replace(/\s+/g, ' '));
}

function createPatternField(pattern: RegExp, issue = INVALID): StringSchema<string> {
  return createTextField(254).matches(pattern, { message: issue, excludeEmptyString: true });
}

function createIntegerField(
  min: number,
  max: number,
  issue = createIssue('integerRange', { min, max }),
): NumberSchema<number> {
  return number().withMutation((schema) =>
    schema.typeError(issue).required(REQUIRED).integer(issue).min(min, issue).max(max, issue),
  );
}

function createAmountField(min: number, max: number): NumberSchema<number> {
  return createIntegerField(min, max, createIssue('amountRange', { min, max }));
}

function createEnumField<const Value extends string>(values: readonly Value[]): Schema<Value> {
  return string().withMutation((schema) => schema.oneOf(values, INVALID).required(REQUIRED));
}

function createListField<Item>(
  item: ISchema<Item>,
  min: number,
  max: number,
): ArraySchema<Item[], AnyObject> {
  const issue = createIssue('listSize', { min, max });
  return array(item).withMutation((schema) => schema.required(REQUIRED).min(min, issue).max(max, issue));
}

/** An omitted or empty value becomes null. */
function createOptionalField<Value>(schema: Schema<Value>): Schema<Value | null> {
  return schema.clone().withMutation((copy) =>
    copy
      .notRequired()
      .transform((value: unknown, original: unknown) => (value === '' || original === '' ? null : value))
      .default(null),
  );
}

function removeSeparators(value: string | null): string | null {
  return value && value.replace(/[\s().\u2010-\u2015-]/g, '');
}

/** Input rules shared by forms and the server. They normalize values as people type them. */
export const field = {
  id: createPatternField(UUID_PATTERN),
  name: createLineField(LIMITS.nameLength),
  email: createPatternField(EMAIL_PATTERN, createIssue('email')).lowercase(),
  /** Polish numbers are stored without the country code, so that equal numbers compare equal. */
  phone: createPatternField(/^\+?\d{9,15}$/, createIssue('phone'))
    .transform(removeSeparators)
    .transform((value: string | null) => value && value.replace(/^00/, '+').replace(/^\+?48(?=\d{9}$)/, '')),
  password: string()
    .required(REQUIRED)
    .max(200, createIssue('tooLong', { max: 200 })),
  newPassword: string()
    .required(REQUIRED)
    .min(LIMITS.minPasswordLength, createIssue('tooShort', { min: LIMITS.minPasswordLength }))
    .max(200, createIssue('tooLong', { max: 200 })),
  code: createTextField(40).uppercase().transform(removeSeparators),
  token: createTextField(200),
  date: createTextField(10).test('date', createIssue('date'), (value) => !value || isValidDate(value)),
  /** YYYY-MM. */
  month: createPatternField(/^20\d\d-(0[1-9]|1[0-2])$/, createIssue('date')),
  time: createPatternField(/^([01]\d|2[0-3]):[0-5]\d$/, createIssue('time')),
  boolean: boolean().typeError(INVALID).required(REQUIRED),
  capacity: createIntegerField(1, LIMITS.capacity),
  price: createAmountField(0, LIMITS.price),
  offset: createIntegerField(0, 1_000_000).default(0),
  search: createOptionalField(createLineField(LIMITS.nameLength)),
  line: createLineField,
  text: createTextField,
  integer: createIntegerField,
  amount: createAmountField,
  enum: createEnumField,
  list: createListField,
  optional: createOptionalField,
};

/** An object-level rule: `lastKey` is not before `firstKey`, and at most `maxDays` after it. */
export function createDateRangeRule(
  firstKey: string,
  lastKey: string,
  maxDays: number = LIMITS.dateRangeDays,
): TestConfig<AnyObject> {
  return {
    name: `dateRange:${lastKey}`,
    test: (values, context) => {
      const dayCount = countDaysBetween(values[firstKey], values[lastKey]);
      if (dayCount < 0) {
        return context.createError({ path: lastKey, message: createIssue('endAfterStart') });
      }
      if (dayCount > maxDays) {
        return context.createError({
          path: lastKey,
          message: createIssue('dateRangeTooLong', { max: maxDays }),
        });
      }
      return true;
    },
  };
}
