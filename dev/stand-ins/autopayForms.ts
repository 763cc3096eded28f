interface FormField {
  name: string;
  pattern: RegExp;
  isRequired?: boolean;
}

export interface AutopayFormRules {
  bmHeader: string;
  /** In hash order. */
  fields: FormField[];
}

const SERVICE_ID: FormField = { name: 'ServiceID', pattern: /^\d{1,10}$/, isRequired: true };
const ORDER_ID: FormField = { name: 'OrderID', pattern: /^[\w-]{1,32}$/, isRequired: true };
const DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/;

export const START_FORM: AutopayFormRules = {
  bmHeader: 'pay-bm-continue-transaction-url',
  fields: [
    SERVICE_ID,
    ORDER_ID,
    { name: 'Amount', pattern: /^(?!0\.00$)(\d{1,5}\.\d\d|100000\.00)$/, isRequired: true },
    { name: 'Description', pattern: /^[A-Za-z0-9 .:,-]{1,79}$/ },
    { name: 'GatewayID', pattern: /^\d{1,5}$/ },
    { name: 'Currency', pattern: /^PLN$/ },
    { name: 'CustomerEmail', pattern: /^(?=.{3,255}$)[^@\s]+@[^@\s]+$/, isRequired: true },
    { name: 'Language', pattern: /^PL$/ },
    { name: 'CustomerIP', pattern: /^[\da-f.:]{2,45}$/i },
    { name: 'ValidityTime', pattern: DATE_TIME_PATTERN },
    { name: 'LinkValidityTime', pattern: DATE_TIME_PATTERN },
    { name: 'ReturnURL', pattern: /^(?=.{1,1000}$)https?:\/\/\S+$/ },
  ],
};

export const STATUS_FORM: AutopayFormRules = { bmHeader: 'pay-bm', fields: [SERVICE_ID, ORDER_ID] };

export const CANCEL_FORM: AutopayFormRules = {
  bmHeader: 'pay-bm',
  fields: [SERVICE_ID, { name: 'MessageID', pattern: /^[A-Za-z0-9]{32}$/, isRequired: true }, ORDER_ID],
};

export type AutopayForm = Record<string, string | undefined>;

/** Returns the name of the first field of `form` that breaks `rules`. */
export function findInvalidField(form: AutopayForm, rules: AutopayFormRules): string | undefined {
  return rules.fields.find(({ name, pattern, isRequired }) => {
    const value = form[name];
    return value ? !pattern.test(value) : isRequired;
  })?.name;
}
