import { createHash } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  buildAutopayConfirmation,
  computeAutopayHash,
  hasValidNotificationHash,
  parseAutopayNotification,
  toAutopayReport,
} from './autopayMessages';

const KEYS = { serviceId: '1', sharedKey: '1test1', hashAlgorithm: 'sha256' } as const;
const BASIC_VALUES = '1|11|91|11.11|PLN|1|20010101111111|SUCCESS|AUTHORIZED';
const BASIC_XML =
  '<orderID>11</orderID><remoteID>91</remoteID><amount>11.11</amount><currency>PLN</currency>' +
  '<gatewayID>1</gatewayID><paymentDate>20010101111111</paymentDate><paymentStatus>SUCCESS</paymentStatus>' +
  '<paymentStatusDetails>AUTHORIZED</paymentStatusDetails>';

function buildXml(hash: string, extraXml = '') {
  const transactions = `<transactions><transaction>${BASIC_XML}${extraXml}</transaction></transactions>`;
  return `<transactionList><serviceID>1</serviceID>${transactions}<hash>${hash}</hash></transactionList>`;
}

function parseNotification(xml: string) {
  const base64 = Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>${xml}`).toString('base64');
  return parseAutopayNotification(Buffer.from(`transactions=${encodeURIComponent(base64)}`));
}

function hashText(text: string, algorithm = 'sha256') {
  return createHash(algorithm).update(text).digest('hex');
}

// Published by Autopay in github.com/Autopay-S-A/mobile-sdk-docs, online-payments/security/hashing.md.
describe('published examples', () => {
  const startKeys = { ...KEYS, serviceId: '2', sharedKey: '2test2' };

  test('the start hash is reproduced', () => {
    expect(computeAutopayHash(['2', '100', '1.50'], startKeys)).toBe(
      '2ab52e6918c6ad3b69a8228a2ab815f11ad58533eeed963dd990df8d8c3709d1',
    );
  });

  test('the return hash is reproduced', () => {
    expect(computeAutopayHash(['2', '100'], startKeys)).toBe(
      '254eac9980db56f425acf8a9df715cbd6f56de3c410b05f05016630f7d30a4ed',
    );
  });

  test('the ITN is accepted', () => {
    const { list } = parseNotification(
      buildXml('a103bfe581a938e9ad78238cfc674ffafdd6ec70cb6825e7ed5c41787671efe4'),
    )!;

    expect(hasValidNotificationHash(list, KEYS)).toBe(true);
  });

  test('the ITN confirmation is reproduced', () => {
    expect(buildAutopayConfirmation('11', true, KEYS)).toBe(
      '<?xml version="1.0" encoding="UTF-8"?><confirmationList><serviceID>1</serviceID>' +
        '<transactionsConfirmations><transactionConfirmed><orderID>11</orderID><confirmation>CONFIRMED</confirmation>' +
        '</transactionConfirmed></transactionsConfirmations>' +
        '<hash>c1e9888b7d9fb988a4aae0dfbff6d8092fc9581e22e02f335367dd01058f9618</hash></confirmationList>',
    );
  });
});

test('a hash skips empty values and keeps zero', () => {
  expect(computeAutopayHash(['1', '', undefined, '0'], KEYS)).toBe(hashText('1|0|1test1'));
});

test('a service configured for SHA-512 hashes with it', () => {
  expect(computeAutopayHash(['1'], { ...KEYS, hashAlgorithm: 'sha512' })).toBe(
    hashText('1|1test1', 'sha512'),
  );
});

test.each([
  [
    'customer data',
    '<customerData><fName>Łucja</fName><lName/><streetHouseNo>07</streetHouseNo></customerData>',
    'Łucja|07',
  ],
  ['escaped text', '<title>A &amp; B &#243; </title>', 'A & B ó '],
  [
    'fields out of hash order',
    '<startAmount>10.00</startAmount><addressIP>127.0.0.1</addressIP>',
    '127.0.0.1|10.00',
  ],
  [
    'repeated elements',
    '<verificationStatusReasons><verificationStatusReason>NAME</verificationStatusReason>' +
      '<verificationStatusReason>NRB</verificationStatusReason></verificationStatusReasons>',
    'NAME|NRB',
  ],
  ['card data', '<cardData><mask>1234</mask><issuer>VISA</issuer></cardData>', 'VISA|1234'],
])('the hash of an ITN covers %s', (_description, extraXml, extraValues) => {
  const { list } = parseNotification(buildXml(hashText(`${BASIC_VALUES}|${extraValues}|1test1`), extraXml))!;

  expect(hasValidNotificationHash(list, KEYS)).toBe(true);
});

test('an ITN with an unhashed startAmount is refused', () => {
  const { list } = parseNotification(
    buildXml(hashText(`${BASIC_VALUES}|1test1`), '<startAmount>200.00</startAmount>'),
  )!;

  expect(hasValidNotificationHash(list, KEYS)).toBe(false);
});

test("the reported amount excludes the payer's commission", () => {
  const { list } = parseNotification(buildXml('unchecked', '<startAmount>10.00</startAmount>'))!;

  expect(toAutopayReport('11', list).transactions).toMatchObject([{ amount: 1000 }]);
});

test('paymentDate is read in Warsaw time', () => {
  const { list } = parseNotification(buildXml('unchecked'))!;

  expect(toAutopayReport('11', list).transactions).toMatchObject([
    { paidAt: new Date('2001-01-01T10:11:11Z') },
  ]);
});

test('an ITN with a DOCTYPE is refused', () => {
  expect(
    parseNotification(`<!DOCTYPE transactionList [<!ENTITY value "1">]>${buildXml('&value;')}`),
  ).toBeNull();
});
