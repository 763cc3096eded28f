import type { Language } from './language';

const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d{1,2}))?$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/,
];

/** Parses złoty as typed ("1 200,50 zł") to grosze. Returns null if invalid or ambiguous ("1.200"). */
export function parseAmount(text: string): number | null {
  const compactText = text.replace(/\s/g, '').replace(/^pln|(zł|zl|pln)\.?$|,-$/gi, '');
  const sign = /^[-−]/.test(compactText) ? -1 : 1;
  const digits = compactText.replace(/^[-−+]/, '');
  for (const pattern of AMOUNT_PATTERNS) {
    const [, whole, fraction = ''] = pattern.exec(digits) ?? [];
    if (whole !== undefined) {
      return sign * Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
    }
  }
  return null;
}

// Written out, because creating the first Intl.NumberFormat would delay every start of the app.
const AMOUNT_FORMATS = {
  pl: { currency: 'zł', decimalSeparator: ',', groupSeparator: '\u00a0', minGroupedLength: 5 },
  en: { currency: 'PLN', decimalSeparator: '.', groupSeparator: ',', minGroupedLength: 4 },
};

export function formatAmount(grosze: number, language: Language): string {
  const { currency, decimalSeparator, groupSeparator, minGroupedLength } = AMOUNT_FORMATS[language];
  const sign = grosze < 0 ? '−' : '';
  const [whole = '', fraction] = (Math.abs(grosze) / 100).toFixed(2).split('.');
  const groupedWhole =
    whole.length < minGroupedLength ? whole : whole.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return `${sign}${groupedWhole}${decimalSeparator}${fraction}\u00a0${currency}`;
}

/** Divides non-negative integers and rounds half up. */
export function divideHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

/** Returns a whole percentage, or null when `totalCount` is 0. */
export function calculatePercent(count: number, totalCount: number): number | null {
  return totalCount === 0 ? null : divideHalfUp(100 * count, totalCount);
}
