import { parseAmount } from '@attendance/contract';

/** Converts between a form value and the text that a person types for it. */
export interface TextCodec<Value> {
  formatValue(value: Value): string;
  /** Unreadable text maps to a value that the schema refuses. */
  parseText(text: string): Value;
}

export const integerCodec: TextCodec<number> = {
  formatValue: String,
  parseText: (text) => (/^\d+$/.test(text) ? Number(text) : NaN),
};

export function createAmountCodec(decimalSeparator: string): TextCodec<number> {
  return {
    formatValue: (grosze) =>
      (grosze / 100).toFixed(grosze % 100 === 0 ? 0 : 2).replace('.', decimalSeparator),
    parseText: (text) => parseAmount(text) ?? NaN,
  };
}

/** Reads "11.05.2018", "1/5/2018" and, for keypads without separators, "11052018". */
export const dateCodec: TextCodec<string> = {
  formatValue: (date) => date.replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3.$2.$1'),
  parseText(text): string {
    const [, day, month, year] =
      /^(\d\d?)\D(\d\d?)\D(\d{4})$/.exec(text) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(text) ?? [];
    return day && month ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : text;
  },
};

/** Reads "17:30", "17.30", "1730", "930" and "17". */
export const timeCodec: TextCodec<string> = {
  formatValue: (time) => time,
  parseText(text): string {
    const [, hour, minute = '00'] = /^(\d\d?)(?:\D?(\d\d))?$/.exec(text) ?? [];
    return hour ? `${hour.padStart(2, '0')}:${minute}` : text;
  },
};
