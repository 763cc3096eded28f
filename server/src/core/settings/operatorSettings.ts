import { AUTOPAY_HASH_ALGORITHMS, type AutopayKeys, type PayuKeys } from '@attendance/contract';
import { number, object, string, type InferType, type ISchema } from 'yup';

interface OperatorEndpoints<Keys> {
  productionUrl: string;
  sandboxUrl: string;
  /** Used by schools that have no keys of their own. */
  sharedSandboxKeys: Keys | null;
}

export interface OperatorSettings {
  payu: OperatorEndpoints<PayuKeys>;
  autopay: OperatorEndpoints<AutopayKeys>;
  timeoutMs: number;
}

// Starting a payment can take 1.5 times the timeout, and the app waits 15 s for the response.
const MAX_TIMEOUT_MS = 9000;

function createUrlVariable(defaultUrl: string): ISchema<string> {
  return string()
    .defined()
    .transform((value: string) => value.replace(/\/+$/, ''))
    .matches(/^https?:\/\/[^\s?#]+$/, '${path} must be an http or https address')
    .default(defaultUrl);
}

/** A variable that is required when `merchantVariable` is set. */
function createKeyVariable(merchantVariable: string): ISchema<string> {
  return string()
    .defined()
    .default('')
    .when(merchantVariable, {
      is: Boolean,
      then: (schema) => schema.required(`\${path} is required when ${merchantVariable} is set`),
    });
}

export const operatorVariables = object({
  PAYU_URL: createUrlVariable('https://secure.payu.com'),
  PAYU_SANDBOX_URL: createUrlVariable('https://secure.snd.payu.com'),
  PAYU_SANDBOX_POS_ID: string(),
  PAYU_SANDBOX_SECOND_KEY: createKeyVariable('PAYU_SANDBOX_POS_ID'),
  PAYU_SANDBOX_CLIENT_ID: createKeyVariable('PAYU_SANDBOX_POS_ID'),
  PAYU_SANDBOX_CLIENT_SECRET: createKeyVariable('PAYU_SANDBOX_POS_ID'),
  AUTOPAY_URL: createUrlVariable('https://pay.autopay.eu'),
  AUTOPAY_SANDBOX_URL: createUrlVariable('https://testpay.autopay.eu'),
  AUTOPAY_SANDBOX_SERVICE_ID: string(),
  AUTOPAY_SANDBOX_SHARED_KEY: createKeyVariable('AUTOPAY_SANDBOX_SERVICE_ID'),
  AUTOPAY_SANDBOX_HASH_ALGORITHM: string().oneOf(AUTOPAY_HASH_ALGORITHMS).default('sha256'),
  OPERATOR_TIMEOUT_MS: number().integer().min(100).max(MAX_TIMEOUT_MS).default(8000),
});

export function toOperatorSettings(variables: InferType<typeof operatorVariables>): OperatorSettings {
  return {
    payu: {
      productionUrl: variables.PAYU_URL,
      sandboxUrl: variables.PAYU_SANDBOX_URL,
      sharedSandboxKeys: variables.PAYU_SANDBOX_POS_ID
        ? {
            posId: variables.PAYU_SANDBOX_POS_ID,
            secondKey: variables.PAYU_SANDBOX_SECOND_KEY,
            clientId: variables.PAYU_SANDBOX_CLIENT_ID,
            clientSecret: variables.PAYU_SANDBOX_CLIENT_SECRET,
          }
        : null,
    },
    autopay: {
      productionUrl: variables.AUTOPAY_URL,
      sandboxUrl: variables.AUTOPAY_SANDBOX_URL,
      sharedSandboxKeys: variables.AUTOPAY_SANDBOX_SERVICE_ID
        ? {
            serviceId: variables.AUTOPAY_SANDBOX_SERVICE_ID,
            sharedKey: variables.AUTOPAY_SANDBOX_SHARED_KEY,
            hashAlgorithm: variables.AUTOPAY_SANDBOX_HASH_ALGORITHM,
          }
        : null,
    },
    timeoutMs: variables.OPERATOR_TIMEOUT_MS,
  };
}
