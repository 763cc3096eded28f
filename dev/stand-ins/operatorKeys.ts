export type OperatorEnvironment = 'sandbox' | 'production';

export interface PayuMerchant {
  posId: string;
  secondKey: string;
  clientId: string;
  clientSecret: string;
}

export interface AutopayMerchant {
  serviceId: string;
  sharedKey: string;
  hashAlgorithm: 'sha256' | 'sha512';
}

/** The merchants that the stand-ins know at start. Each is valid in its own environment only. */
export const PAYU_MERCHANTS: Record<OperatorEnvironment, PayuMerchant> = {
  sandbox: {
    posId: '300100',
    secondKey: 'sandbox-second-key',
    clientId: '300100',
    clientSecret: 'sandbox-client-secret',
  },
  production: {
    posId: '400100',
    secondKey: 'production-second-key',
    clientId: '400100',
    clientSecret: 'production-client-secret',
  },
};

export const AUTOPAY_MERCHANTS: Record<OperatorEnvironment, AutopayMerchant> = {
  sandbox: { serviceId: '900100', sharedKey: 'sandbox-shared-key', hashAlgorithm: 'sha256' },
  production: { serviceId: '100100', sharedKey: 'production-shared-key', hashAlgorithm: 'sha256' },
};
