import { expect, test } from 'vitest';
import { parseAmount } from '../../core/money';
import { buildTransferQrPayload, buildTransferTitle } from './bankTransfer';
import { calculateDiscountedPrice } from './discount';
import { formatChargeTitle } from './entries';
import { billingSettingsInput } from './inputs';

const accountNumber = '61109010140000071219812874';
const transfer = { accountNumber, taxId: '1234563218', recipient: 'Studio Tańca', title: 'AB12CD34 czesne' };

test.each([
  [16_500, 10, null, 14_850],
  [14_985, 10, null, 13_487],
  [20_000, null, 2550, 17_450],
  [20_000, null, 25_000, 0],
])('%i less %s percent or %s grosze is %i', (price, discountPercent, discountAmount, expectedPrice) => {
  expect(calculateDiscountedPrice(price, { discountPercent, discountAmount })).toBe(expectedPrice);
});

test('an amount typed with a comma is read exactly', () => {
  expect(parseAmount('128,20')).toBe(12_820);
});

test('an account number and a NIP are accepted as people type them', () => {
  const settings = {
    accountNumber: 'pl 61 1090 1014 0000 0712 1981 2874',
    taxId: '123-456-32-18',
    dueDay: 10,
  };

  expect(billingSettingsInput.validateSync(settings)).toMatchObject({ accountNumber, taxId: '1234563218' });
});

test.each([
  { accountNumber: '61109010140000071219812847' },
  { accountNumber: '6110901014000007121981287' },
  { taxId: '1234563219' },
])('the mistyped number %o is refused', (settings) => {
  expect(billingSettingsInput.isValidSync({ ...settings, dueDay: 10 })).toBe(false);
});

test('the transfer QR code has nine fields, with the amount in grosze', () => {
  expect(buildTransferQrPayload(transfer, 20_000)).toBe(
    `1234563218|PL|${accountNumber}|020000|Studio Tańca|AB12CD34 czesne|||`,
  );
});

test('a separator in a name cannot add a field to the QR code', () => {
  const fields = buildTransferQrPayload({ ...transfer, recipient: 'Café|Ruch 💃 „Żak”' }, 0).split('|');

  expect(fields).toHaveLength(9);
  expect(fields[4]).toBe('Cafe Ruch Żak');
});

test('a long title is cut by characters and keeps its reference', () => {
  expect(buildTransferTitle('AB12CD34', 'Małgorzata Żółkiewska-Śliwińska')).toBe(
    'AB12CD34 Małgorzata Żółkiewska-Ś',
  );
});

test.each([
  ['pl', 'Balet · marzec 2027'],
  ['en', 'Balet · March 2027'],
] as const)('a monthly charge is named in %s', (language, expectedTitle) => {
  expect(
    formatChargeTitle({ kind: 'monthly', description: '', groupName: 'Balet', month: '2027-03' }, language),
  ).toBe(expectedTitle);
});
