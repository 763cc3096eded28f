import { expect, test } from 'vitest';
import { removeAddress } from './removeAddress';

test.each([
  ['ANNA NOWAK UL. DŁUGA 5 00-238 WARSZAWA', 'ANNA NOWAK'],
  ['Anna Nowak, 00-238 Warszawa', 'Anna Nowak'],
  ['NOWAK ALICJA', 'NOWAK ALICJA'],
])('the sender "%s" is listed as "%s"', (senderName, expectedName) => {
  expect(removeAddress(senderName)).toBe(expectedName);
});
