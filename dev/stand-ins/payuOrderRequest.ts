import { isIP } from 'node:net';
import { array, object, string, type InferType } from 'yup';

const positiveInteger = string().matches(/^[1-9]\d*$/);
const webUrl = string()
  .max(1024)
  .matches(/^https?:\/\//);

/** PayU's rules for a new order. Validate it strictly: every value is a string. */
export const payuOrderRequestSchema = object({
  merchantPosId: string().required(),
  customerIp: string()
    .required()
    .test('ip', (value) => isIP(value) !== 0 && value !== '0.0.0.0'),
  description: string().required().max(4000),
  currencyCode: string().required().oneOf(['PLN']),
  totalAmount: positiveInteger.required(),
  products: array(
    object({
      name: string().required().max(255),
      unitPrice: positiveInteger.required(),
      quantity: positiveInteger.required(),
    }),
  )
    .required()
    .min(1),
  extOrderId: string().max(1024),
  notifyUrl: webUrl.required(),
  continueUrl: webUrl.required(),
  validityTime: positiveInteger,
  visibleDescription: string().max(80),
  additionalDescription: string().max(1024),
  statementDescription: string().max(22),
  buyer: object({
    email: string().min(1).max(255),
    phone: string().min(1).max(255),
    firstName: string().min(1).max(100),
    lastName: string().min(1).max(100),
    language: string().matches(/^[a-z]{2}$/),
  }).optional(),
}).required();

export type PayuOrderRequest = InferType<typeof payuOrderRequestSchema>;
