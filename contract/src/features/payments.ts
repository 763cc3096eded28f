import { object } from 'yup';
import { field } from '../core/field';
import { defineRoute } from '../core/route';
import { localInstantShape, shape, type Infer } from '../core/shape';
import { createIssue } from '../core/validationIssue';
import { chargeShape, PAYMENT_PROVIDERS, PAYMENT_STATUSES, type PaymentProvider } from './billing';

// 424 rather than 502: the server itself works, and proxies replace the bodies of gateway errors.
export const paymentsErrors = {
  operator_unavailable: 424,
  operator_keys_rejected: 422,
  operator_not_configured: 409,
  sandbox_disabled: 409,
  online_payment_too_large: 422,
} as const;

export const OPERATOR_NAMES: Record<PaymentProvider, string> = { payu: 'PayU', autopay: 'Autopay' };

export const ONLINE_PAYMENT_LIMITS = { chargeCount: 200, amount: 10_000_000 } as const;
const MAX_NOTIFICATION_BYTES = 64 * 1024;

const merchantIdField = field
  .line(10)
  .matches(/^\d+$/, { message: createIssue('invalid'), excludeEmptyString: true });

export const payuKeysInput = object({
  isSandbox: field.boolean,
  posId: merchantIdField,
  secondKey: field.token,
  clientId: field.token,
  clientSecret: field.token,
});
export type PayuKeys = Omit<Infer<typeof payuKeysInput>, 'isSandbox'>;

export const AUTOPAY_HASH_ALGORITHMS = ['sha256', 'sha512'] as const;
export const autopayKeysInput = object({
  isSandbox: field.boolean,
  serviceId: merchantIdField,
  sharedKey: field.token,
  hashAlgorithm: field.enum(AUTOPAY_HASH_ALGORITHMS),
});
export type AutopayKeys = Omit<Infer<typeof autopayKeysInput>, 'isSandbox'>;

const operatorInput = object({ operator: field.enum(PAYMENT_PROVIDERS) });

const startPaymentInput = operatorInput.shape({
  /** Null pays every open charge. */
  chargeIds: field.optional(field.list(field.id, 1, ONLINE_PAYMENT_LIMITS.chargeCount)),
  returnTarget: field.enum(['app', 'web']),
});
export type StartPaymentInput = Infer<typeof startPaymentInput>;

const startedPaymentShape = shape.object({
  paymentId: shape.id,
  /** Null when an earlier attempt, named by `paymentId`, turned out to be paid. */
  redirectUrl: shape.nullable(shape.string),
});
export type StartedPayment = Infer<typeof startedPaymentShape>;

const availableOperatorShape = shape.object({
  operator: shape.enum(PAYMENT_PROVIDERS),
  isSandbox: shape.boolean,
});
export type AvailableOperator = Infer<typeof availableOperatorShape>;

const onlinePaymentShape = shape.object({
  id: shape.id,
  operator: shape.enum(PAYMENT_PROVIDERS),
  status: shape.enum(PAYMENT_STATUSES),
  amount: shape.amount,
  isSandbox: shape.boolean,
  isDuplicate: shape.boolean,
  /** The payer came back with an error. It is unsigned, so it does not affect `status`. */
  hasReturnError: shape.boolean,
  reference: shape.nullable(shape.string),
  createdAt: localInstantShape,
  charges: shape.array(chargeShape),
});
export type OnlinePayment = Infer<typeof onlinePaymentShape>;

const operatorSetupShape = shape.object({
  operator: shape.enum(PAYMENT_PROVIDERS),
  mode: shape.enum(['disabled', 'sharedSandbox', 'sandbox', 'production']),
  /** The POS id or service id of the school's own keys. */
  merchantId: shape.nullable(shape.string),
  isLastOrderRefused: shape.boolean,
  notificationUrl: shape.string,
  returnUrl: shape.string,
});
export type OperatorSetup = Infer<typeof operatorSetupShape>;

const schoolOperatorsShape = shape.object({
  /** False once the school has saved production keys. */
  isSandboxAllowed: shape.boolean,
  operators: shape.array(operatorSetupShape),
});
export type SchoolOperators = Infer<typeof schoolOperatorsShape>;

export const paymentsRoutes = {
  listAvailableOperators: defineRoute({
    method: 'GET',
    path: '/api/operators',
    summary: 'List the operators through which the school takes payments',
    access: ['guardian'],
    output: shape.array(availableOperatorShape),
  }),
  startPayment: defineRoute({
    method: 'POST',
    path: '/api/online-payments',
    summary: "Create an order for open charges and return the operator's page",
    access: ['guardian'],
    input: startPaymentInput,
    output: startedPaymentShape,
  }),
  getOnlinePayment: defineRoute({
    method: 'GET',
    path: '/api/online-payments/:paymentId',
    summary: "Get the status of the guardian's own online payment",
    access: ['guardian'],
    output: onlinePaymentShape,
  }),

  getOperatorSettings: defineRoute({
    method: 'GET',
    path: '/api/operator-settings',
    summary: 'Get the mode and addresses of each operator, without keys',
    access: ['admin'],
    output: schoolOperatorsShape,
  }),
  savePayuKeys: defineRoute({
    method: 'POST',
    path: '/api/operator-settings/keys/payu',
    summary: 'Replace the PayU keys; production keys void all sandbox payments',
    access: ['admin'],
    input: payuKeysInput,
  }),
  saveAutopayKeys: defineRoute({
    method: 'POST',
    path: '/api/operator-settings/keys/autopay',
    summary: 'Replace the Autopay keys; production keys void all sandbox payments',
    access: ['admin'],
    input: autopayKeysInput,
  }),
  removeOperatorKeys: defineRoute({
    method: 'DELETE',
    path: '/api/operator-settings/keys',
    summary: "Stop using an operator's keys for new payments",
    access: ['admin'],
    input: operatorInput,
    isAllowedAfterTrial: true,
  }),
  checkOperatorKeys: defineRoute({
    method: 'POST',
    path: '/api/operator-settings/checks',
    summary: 'Check the keys by creating an order that nobody pays',
    access: ['admin'],
    input: operatorInput,
    isRepeatable: true,
  }),

  receivePayuNotification: defineRoute({
    method: 'POST',
    path: '/api/operators/payu/notifications',
    summary: 'Receive a signed order notification from PayU',
    access: 'public',
    maxUploadBytes: MAX_NOTIFICATION_BYTES,
    output: 'file',
  }),
  receiveAutopayNotification: defineRoute({
    method: 'POST',
    path: '/api/operators/autopay/notifications',
    summary: 'Receive a signed transaction notification (ITN) from Autopay',
    access: 'public',
    maxUploadBytes: MAX_NOTIFICATION_BYTES,
    output: 'file',
  }),
  returnFromPayu: defineRoute({
    method: 'GET',
    path: '/api/operators/payu/return',
    summary: "Send the payer from PayU's page back to the app",
    access: 'public',
    input: object({ order: field.token, error: field.optional(field.token) }),
    output: 'file',
  }),
  returnFromAutopay: defineRoute({
    method: 'GET',
    path: '/api/operators/autopay/return',
    summary: "Send the payer from Autopay's page back to the app",
    access: 'public',
    input: object({ ServiceID: field.token, OrderID: field.token, Hash: field.token }),
    output: 'file',
  }),
};
