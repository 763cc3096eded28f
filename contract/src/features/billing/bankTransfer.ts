import { removeAccents } from '../../core/text';
import type { BankTransfer } from './shapes';

const IBAN_COUNTRY_DIGITS = '2521';
const TAX_ID_WEIGHTS = [6, 5, 7, 2, 3, 4, 5, 6, 7];
const QR_RECIPIENT_LENGTH = 20;
const QR_TITLE_LENGTH = 32;
const QR_AMOUNT_LENGTH = 6;
const UNSUPPORTED_CHARACTERS = /[^0-9a-ząćęłńóśźż ,./\\@#&*_-]/gi;

/** Checks the length and the IBAN checksum of a Polish account number without its "PL" prefix. */
export function isValidAccountNumber(value: string): boolean {
  const digits = [...(value.slice(2) + IBAN_COUNTRY_DIGITS + value.slice(0, 2))].map(Number);
  return (
    /^\d{26}$/.test(value) && digits.reduce((remainder, digit) => (remainder * 10 + digit) % 97, 0) === 1
  );
}

/** Checks the length and the checksum of a NIP. */
export function isValidTaxId(value: string): boolean {
  const checksum = TAX_ID_WEIGHTS.reduce((sum, weight, index) => sum + weight * Number(value[index]), 0);
  return /^\d{10}$/.test(value) && checksum % 11 === Number(value[9]);
}

export function formatAccountNumber(accountNumber: string): string {
  return accountNumber.replace(/(?=(\d{4})+$)/g, ' ');
}

function toBankText(text: string, maxLength: number): string {
  return text
    .replace(UNSUPPORTED_CHARACTERS, removeAccents)
    .replace(UNSUPPORTED_CHARACTERS, ' ')
    .replace(/ +/g, ' ')
    .trim()
    .slice(0, maxLength)
    .trim();
}

/** The reference comes first, so that it survives wherever a bank shortens the title. */
export function buildTransferTitle(transferReference: string, guardianName: string): string {
  return toBankText(`${transferReference} ${guardianName}`, QR_TITLE_LENGTH);
}

/** Builds the nine fields of the Polish Bank Association's 2D code. With `amount` 0 the payer types it. */
export function buildTransferQrPayload(transfer: BankTransfer, amount: number): string {
  const reservedFields = ['', '', ''];
  return [
    transfer.taxId ?? '',
    'PL',
    transfer.accountNumber,
    String(amount).padStart(QR_AMOUNT_LENGTH, '0'),
    toBankText(transfer.recipient, QR_RECIPIENT_LENGTH),
    toBankText(transfer.title, QR_TITLE_LENGTH),
    ...reservedFields,
  ].join('|');
}
