import { XMLBuilder } from 'fast-xml-parser';
import type { FastifyInstance } from 'fastify';
import { createHash, randomBytes } from 'node:crypto';
import { CANCEL_FORM, findInvalidField, START_FORM, STATUS_FORM } from './autopayForms';
import type { AutopayForm, AutopayFormRules } from './autopayForms';
import { AUTOPAY_MERCHANTS, type AutopayMerchant, type OperatorEnvironment } from './operatorKeys';
import { OperatorStandIn } from './OperatorStandIn';
import type { NotificationResponse, OperatorNotification, StandInOrder } from './OperatorStandIn';
import type { PaymentOutcome } from './payPage';

// A real merchant registers these two addresses with Autopay.
const NOTIFICATION_PATH = '/api/operators/autopay/notifications';
const RETURN_PATH = '/api/operators/autopay/return';

const OUTCOME_STATUSES: Record<PaymentOutcome, { status: string; statusDetails?: string }> = {
  succeed: { status: 'SUCCESS', statusDetails: 'AUTHORIZED' },
  succeedWithoutNotification: { status: 'SUCCESS', statusDetails: 'AUTHORIZED' },
  fail: { status: 'FAILURE', statusDetails: 'REJECTED' },
  neverConfirm: { status: 'PENDING' },
};

/** Autopay adds the payer's data to an ITN by default. The properties are in hash order. */
const CUSTOMER_DATA = {
  fName: 'Łucja',
  lName: 'Żak & Wspólnicy',
  streetName: 'Długa',
  streetHouseNo: '07',
  streetStaircaseNo: '',
  streetPremiseNo: '0',
  postalCode: '00-238',
  city: 'Warszawa',
};

/** One transaction. Several can share an `orderId`. */
interface AutopayStandInOrder extends StandInOrder {
  merchant: AutopayMerchant;
  orderId: string;
  currency: string;
  returnUrl: string;
  status: string;
  statusDetails?: string;
  changedAt: Date;
}

function listValues(content: unknown): string[] {
  if (typeof content === 'string') {
    return content === '' ? [] : [content];
  }
  return Object.values(content ?? {}).flatMap(listValues);
}

/** Hashes the text values of `content` depth first, in property order. */
function hashContent(content: object, { hashAlgorithm, sharedKey }: AutopayMerchant): string {
  return createHash(hashAlgorithm)
    .update(`${listValues(content).join('|')}|${sharedKey}`)
    .digest('hex');
}

function buildXml(document: object): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n${new XMLBuilder({ format: true }).build(document)}`;
}

function buildSignedXml(rootName: string, content: object, merchant: AutopayMerchant): string {
  return buildXml({ [rootName]: { ...content, hash: hashContent(content, merchant) } });
}

function buildErrorXml(name: string, description: string): string {
  return buildXml({ error: { statusCode: '400', name, description } });
}

function serializeTransaction(order: AutopayStandInOrder): object {
  return {
    orderID: order.orderId,
    remoteID: order.reference,
    amount: (order.amount / 100).toFixed(2),
    currency: order.currency,
    gatewayID: '106',
    // The Swedish locale formats as YYYY-MM-DD hh:mm:ss.
    paymentDate: order.changedAt.toLocaleString('sv', { timeZone: 'Europe/Warsaw' }).replace(/\D/g, ''),
    paymentStatus: order.status,
    paymentStatusDetails: order.statusDetails,
  };
}

/** The parts of Autopay's online gateway that the server uses. */
export class AutopayStandIn extends OperatorStandIn<AutopayStandInOrder> {
  readonly merchants: Record<OperatorEnvironment, AutopayMerchant[]> = {
    sandbox: [AUTOPAY_MERCHANTS.sandbox],
    production: [AUTOPAY_MERCHANTS.production],
  };

  constructor(merchantUrl: string) {
    super('Autopay', merchantUrl);
  }

  buildNotification(order: AutopayStandInOrder): OperatorNotification {
    const transaction = {
      ...serializeTransaction(order),
      addressIP: '127.0.0.1',
      title: order.description,
      customerData: CUSTOMER_DATA,
    };
    const content = { serviceID: order.merchant.serviceId, transactions: { transaction } };
    const xml = buildSignedXml('transactionList', content, order.merchant);
    return {
      url: this.merchantUrl + NOTIFICATION_PATH,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: `transactions=${encodeURIComponent(Buffer.from(xml).toString('base64'))}`,
    };
  }

  buildReturnUrl({ returnUrl, merchant, orderId }: AutopayStandInOrder): string {
    const query = { ServiceID: merchant.serviceId, OrderID: orderId };
    return `${returnUrl}?${new URLSearchParams({ ...query, Hash: hashContent(query, merchant) })}`;
  }

  protected isPayable({ status }: AutopayStandInOrder): boolean {
    return status === 'PENDING';
  }

  protected applyOutcome(order: AutopayStandInOrder, outcome: PaymentOutcome, time: Date): void {
    Object.assign(order, OUTCOME_STATUSES[outcome], { changedAt: time });
  }

  protected isAcknowledged(
    { merchant, orderId }: AutopayStandInOrder,
    response: NotificationResponse,
  ): boolean {
    const expectedHash = hashContent([merchant.serviceId, orderId, 'CONFIRMED'], merchant);
    return response.status === 200 && response.text.includes(`<hash>${expectedHash}</hash>`);
  }

  protected registerApi(api: FastifyInstance, environment: OperatorEnvironment): void {
    const registerForm = (
      path: string,
      rules: AutopayFormRules,
      buildResponse: (form: AutopayForm, merchant: AutopayMerchant) => string,
    ): void => {
      // Errors come with HTTP 200, so a client must judge by the body.
      api.post<{ Body?: AutopayForm }>(path, ({ headers, body: form = {} }, reply) => {
        reply.type('application/xml');
        if (headers.bmheader !== rules.bmHeader || !headers['content-type']?.includes('form-urlencoded')) {
          return buildErrorXml('INVALID_HEADER', `Expected a form with BmHeader ${rules.bmHeader}`);
        }
        const invalidField = findInvalidField(form, rules);
        if (invalidField) {
          return buildErrorXml('INVALID_PARAMETER', invalidField);
        }
        const merchant = this.merchants[environment].find(({ serviceId }) => serviceId === form.ServiceID);
        const signedValues = rules.fields.map(({ name }) => form[name]);
        if (!merchant || form.Hash !== hashContent(signedValues, merchant)) {
          return buildErrorXml('INVALID_HASH', 'Unknown ServiceID or wrong Hash');
        }
        return buildResponse(form, merchant);
      });
    };

    registerForm('/payment', START_FORM, (form, merchant) =>
      this.startTransaction(form, merchant, environment),
    );
    registerForm('/webapi/transactionStatus', STATUS_FORM, (form, merchant) =>
      this.reportStatus(form, merchant),
    );
    registerForm('/webapi/transactionCancel', CANCEL_FORM, (form, merchant) =>
      this.cancelTransactions(form, merchant),
    );
  }

  private findTransactions(form: AutopayForm, merchant: AutopayMerchant): AutopayStandInOrder[] {
    return [...this.orders.values()].filter(
      (order) => order.merchant === merchant && order.orderId === form.OrderID,
    );
  }

  private startTransaction(
    form: AutopayForm,
    merchant: AutopayMerchant,
    environment: OperatorEnvironment,
  ): string {
    const orderId = String(form.OrderID);
    if (this.findTransactions(form, merchant).some(({ statusDetails }) => statusDetails === 'CANCELLED')) {
      return buildXml({
        transaction: { orderID: orderId, confirmation: 'NOTCONFIRMED', reason: 'ORDER_CANCELLED' },
      });
    }
    const reference = randomBytes(5).toString('hex').toUpperCase();
    const redirecturl = this.addOrder({
      reference,
      environment,
      description: form.Description ?? '',
      amount: Math.round(Number(form.Amount) * 100),
      currency: 'PLN',
      merchant,
      orderId,
      returnUrl: form.ReturnURL ?? this.merchantUrl + RETURN_PATH,
      status: 'PENDING',
      changedAt: new Date(),
    });
    return buildSignedXml(
      'transaction',
      { status: 'PENDING', redirecturl, orderID: orderId, remoteID: reference },
      merchant,
    );
  }

  private reportStatus(form: AutopayForm, merchant: AutopayMerchant): string {
    const transactions = { transaction: this.findTransactions(form, merchant).map(serializeTransaction) };
    return buildSignedXml('transactionList', { serviceID: merchant.serviceId, transactions }, merchant);
  }

  private cancelTransactions(form: AutopayForm, merchant: AutopayMerchant): string {
    const orders = this.findTransactions(form, merchant);
    const pendingOrders = orders.filter((order) => this.isPayable(order));
    for (const order of pendingOrders) {
      Object.assign(order, { status: 'FAILURE', statusDetails: 'CANCELLED', changedAt: new Date() });
      void this.notifyMerchant(order);
    }
    const reason = pendingOrders.length === orders.length ? 'CANCELED_FULLY' : 'CANCELED_PARTIALLY';
    const result =
      pendingOrders.length > 0
        ? { confirmation: 'CONFIRMED', reason }
        : { confirmation: 'NOTCONFIRMED', reason: 'INCORRECT_PAYMENT_STATUS' };
    return buildSignedXml(
      'transaction',
      { serviceID: merchant.serviceId, messageID: form.MessageID, ...result },
      merchant,
    );
  }
}
