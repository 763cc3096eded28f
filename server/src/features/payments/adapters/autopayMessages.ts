import type { AutopayKeys } from '@attendance/contract';
import { XMLBuilder, XMLParser } from 'fast-xml-parser';
import { createHash } from 'node:crypto';
import { array, object, string, type InferType } from 'yup';
import { isEqualInConstantTime } from '../../../core/secrets';
import { toInstant } from '../../../core/timeZone';
import type { OperatorTransaction, OrderReport } from './operatorClient';
import { identifierSchema, parseMessage } from './operatorHttp';

export const AUTOPAY_TIME_ZONE = 'Europe/Warsaw';

const BASIC_FIELDS = [
  'orderID',
  'remoteID',
  'amount',
  'currency',
  'gatewayID',
  'paymentDate',
  'paymentStatus',
  'paymentStatusDetails',
];

/** An ITN hashes these paths in this order, whatever their order in the document. */
const NOTIFICATION_FIELDS = [
  ...BASIC_FIELDS,
  'addressIP',
  'customerNumber',
  'title',
  'customerData.fName',
  'customerData.lName',
  'customerData.streetName',
  'customerData.streetHouseNo',
  'customerData.streetStaircaseNo',
  'customerData.streetPremiseNo',
  'customerData.postalCode',
  'customerData.city',
  'customerData.nrb',
  'customerData.senderData',
  'verificationStatus',
  'verificationStatusReasons.verificationStatusReason',
  'startAmount',
  'recurringData.recurringAction',
  'recurringData.clientHash',
  'recurringData.expirationDate',
  'cardData.index',
  'cardData.validityYear',
  'cardData.validityMonth',
  'cardData.issuer',
  'cardData.bin',
  'cardData.mask',
  'gatewayCustomerID',
  'schemeTransactionID',
];

const STATUSES = new Map<string, OperatorTransaction['status']>([
  ['PENDING', 'pending'],
  ['ON_HOLD', 'pending'],
  ['SUCCESS', 'succeeded'],
  ['FAILURE', 'failed'],
]);

const amountSchema = string().matches(/^\d{1,14}\.\d\d$/, { excludeEmptyString: true });
const transactionSchema = object({
  orderID: identifierSchema,
  remoteID: identifierSchema,
  amount: amountSchema.required(),
  startAmount: amountSchema,
  currency: string().required(),
  paymentDate: string(),
  paymentStatus: string().required(),
}).required();
type AutopayTransaction = InferType<typeof transactionSchema>;

const transactionListSchema = object({
  serviceID: identifierSchema,
  transactions: array(transactionSchema).required(),
  hash: string().required(),
});
type TransactionList = InferType<typeof transactionListSchema>;

// Values stay verbatim text, because "1.50" and "1.5" have different hashes.
const xmlParser = new XMLParser({
  parseTagValue: false,
  trimValues: false,
  ignoreDeclaration: true,
  htmlEntities: true,
});

/** Returns the content of the root element, whatever its name. */
export function parseXmlRoot(xml: string): unknown {
  if (/<!DOCTYPE/i.test(xml)) {
    return null;
  }
  return Object.values(xmlParser.parse(xml)).find((value) => typeof value === 'object');
}

/** Lists the nodes at a dot-separated `path`. A repeated element gives several. */
function selectNodes(root: unknown, path: string): unknown[] {
  let nodes = [root];
  for (const name of path.split('.')) {
    nodes = nodes.flatMap((node) => (node as Record<string, unknown> | null)?.[name] ?? []);
  }
  return nodes;
}

export function computeAutopayHash(values: (string | undefined)[], keys: AutopayKeys): string {
  const presentValues = values.filter((value) => value !== undefined && value !== '');
  return createHash(keys.hashAlgorithm)
    .update([...presentValues, keys.sharedKey].join('|'))
    .digest('hex');
}

export function isValidAutopayHash(hash: string, values: string[], keys: AutopayKeys): boolean {
  return isEqualInConstantTime(hash.trim().toLowerCase(), computeAutopayHash(values, keys));
}

function hasValidListHash(list: TransactionList, paths: string[], keys: AutopayKeys): boolean {
  const values = list.transactions
    .flatMap((transaction) => paths.flatMap((path) => selectNodes(transaction, path)))
    .filter((value) => typeof value === 'string');
  return isValidAutopayHash(list.hash, [list.serviceID, ...values], keys);
}

export function hasValidStatusHash(list: TransactionList, keys: AutopayKeys): boolean {
  return hasValidListHash(list, BASIC_FIELDS, keys);
}

export function hasValidNotificationHash(list: TransactionList, keys: AutopayKeys): boolean {
  return hasValidListHash(list, NOTIFICATION_FIELDS, keys);
}

function flattenTransactionList(xml: string): unknown {
  const root = parseXmlRoot(xml) as object | null;
  return { ...root, transactions: selectNodes(root, 'transactions.transaction') };
}

export function parseTransactionList(xml: string): TransactionList | null {
  return parseMessage(xml, flattenTransactionList, transactionListSchema);
}

/** Parses the form-encoded body of an ITN, without verifying its hash. */
export function parseAutopayNotification(body: Buffer): { orderId: string; list: TransactionList } | null {
  // Form decoding turns an unescaped "+" of Base64 into a space.
  const base64 = new URLSearchParams(body.toString()).get('transactions')?.replaceAll(' ', '+') ?? '';
  const list = parseTransactionList(Buffer.from(base64, 'base64').toString());
  const [transaction, ...otherTransactions] = list?.transactions ?? [];
  return list && transaction && otherTransactions.length === 0
    ? { orderId: transaction.orderID, list }
    : null;
}

/** `paymentDate` is YYYYMMDDhhmmss. */
function parsePaymentDate(paymentDate = ''): Date | null {
  try {
    return toInstant(paymentDate.slice(0, 8), paymentDate.slice(8), AUTOPAY_TIME_ZONE);
  } catch {
    return null;
  }
}

function toOperatorTransaction(transaction: AutopayTransaction): OperatorTransaction {
  // When the payer bears the commission, `amount` includes it and `startAmount` does not.
  const orderAmount = transaction.startAmount || transaction.amount;
  return {
    reference: transaction.remoteID,
    status: STATUSES.get(transaction.paymentStatus) ?? 'unknown',
    amount: Number(orderAmount.replace('.', '')),
    currency: transaction.currency,
    paidAt: parsePaymentDate(transaction.paymentDate),
  };
}

export function toAutopayReport(orderId: string, list: TransactionList): OrderReport {
  const transactions = list.transactions.filter(({ orderID }) => orderID === orderId);
  return { orderId, merchantId: list.serviceID, transactions: transactions.map(toOperatorTransaction) };
}

/** `orderId` must come from a verified ITN: signing arbitrary text would let its sender forge an ITN. */
export function buildAutopayConfirmation(orderId: string, isConfirmed: boolean, keys: AutopayKeys): string {
  const confirmation = isConfirmed ? 'CONFIRMED' : 'NOTCONFIRMED';
  const confirmationList = {
    serviceID: keys.serviceId,
    transactionsConfirmations: { transactionConfirmed: { orderID: orderId, confirmation } },
    hash: computeAutopayHash([keys.serviceId, orderId, confirmation], keys),
  };
  return `<?xml version="1.0" encoding="UTF-8"?>${new XMLBuilder().build({ confirmationList })}`;
}
