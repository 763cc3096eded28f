import { object, string, type InferType } from 'yup';

interface OperatorUrls {
  productionUrl: string;
  sandboxUrl: string;
}

export interface OperatorSettings {
  payu: OperatorUrls;
  autopay: OperatorUrls;
}

export const operatorVariables = object({
  PAYU_URL: string().default('https://secure.payu.com'),
  PAYU_SANDBOX_URL: string().default('https://secure.snd.payu.com'),
  AUTOPAY_URL: string().default('https://pay.autopay.eu'),
  AUTOPAY_SANDBOX_URL: string().default('https://testpay.autopay.eu'),
});

export function toOperatorSettings(variables: InferType<typeof operatorVariables>): OperatorSettings {
  return {
    payu: { productionUrl: variables.PAYU_URL, sandboxUrl: variables.PAYU_SANDBOX_URL },
    autopay: { productionUrl: variables.AUTOPAY_URL, sandboxUrl: variables.AUTOPAY_SANDBOX_URL },
  };
}
