import { expect, test } from 'vitest';
import { hasValidPayuSignature } from './payuMessages';

// Published by PayU in github.com/PayU-EMEA/openpayu_php, tests/unit/OpenPayU_UtilTest.php.
const BODY = Buffer.from('OpenPayUData');
const SECOND_KEY = 'SignatureKey';
const SIGNATURES = {
  MD5: '8375034eb737d520c829fad4026a38aa',
  'SHA-1': '52bb16149d1a5ccc8ac05f8e435c30d82efd5364',
  SHA256: '8b2fd55b48f150347df56ce18d787335f32ced1d67f214016476f7c0a8f09981',
  SHA384: '219a7029f09ae02ee406a623becca9691557cbf503fe58485cb5a08bf1a2a72f745fbc3e8fb1fa80f824b4f890ad3b35',
  SHA512:
    '4f658844a6bc4ed3c4320ecae0dc5e414c4fa2ce07563914cd5069f277ddead37be5ca6dc35099ff9d8c184bb561bb740f626fdb5162d8f7160dba8ec4ad1d5d',
};

function buildHeader(algorithm: string, signature: string) {
  return `sender=checkout;signature=${signature};algorithm=${algorithm};content=DOCUMENT`;
}

test.each(Object.entries(SIGNATURES))('the published %s signature is accepted', (algorithm, signature) => {
  const headers = { 'openpayu-signature': buildHeader(algorithm, signature) };

  expect(hasValidPayuSignature(BODY, headers, SECOND_KEY)).toBe(true);
});

test('the signature is also read from X-OpenPayU-Signature', () => {
  const headers = { 'x-openpayu-signature': buildHeader('MD5', SIGNATURES.MD5) };

  expect(hasValidPayuSignature(BODY, headers, SECOND_KEY)).toBe(true);
});

test.each([
  ['is missing', undefined],
  ['has no algorithm', `signature=${SIGNATURES.MD5}`],
  ['has no signature', 'algorithm=MD5'],
  ['names an unknown algorithm', buildHeader('none', SIGNATURES.MD5)],
  ['names another algorithm', buildHeader('SHA256', SIGNATURES.MD5)],
])('a signature header that %s is refused', (_description, header) => {
  expect(hasValidPayuSignature(BODY, { 'openpayu-signature': header }, SECOND_KEY)).toBe(false);
});

test('a body that differs only in whitespace is refused', () => {
  const headers = { 'openpayu-signature': buildHeader('MD5', SIGNATURES.MD5) };

  expect(hasValidPayuSignature(Buffer.from('OpenPayUData\n'), headers, SECOND_KEY)).toBe(false);
});
