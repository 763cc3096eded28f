import { AutopayStandIn } from './AutopayStandIn';
import { startMailSink, type MailSink } from './mailSink';
import { AUTOPAY_MERCHANTS, PAYU_MERCHANTS } from './operatorKeys';
import { PayuStandIn } from './PayuStandIn';

export interface StandIns {
  mail: MailSink;
  payu: PayuStandIn;
  autopay: AutopayStandIn;
  /** The settings that point a server at the stand-ins. */
  environment: Record<string, string>;
  close(): Promise<void>;
}

/** Starts the stand-ins for the external services of the server at `publicUrl`. */
export async function startStandIns(publicUrl: string): Promise<StandIns> {
  const [mail, payu, autopay] = await Promise.all([
    startMailSink(),
    new PayuStandIn(publicUrl).start(),
    new AutopayStandIn(publicUrl).start(),
  ]);
  return {
    mail,
    payu,
    autopay,
    environment: {
      PUBLIC_URL: publicUrl,
      SECRET_KEY: 'development-only-secret-key-0123456789',
      SMTP_URL: mail.smtpUrl,
      MAIL_FROM: 'Class Attendance <no-reply@example.com>',
      SUPPORT_EMAIL: 'support@example.com',
      // The production addresses are replaced too, so that no key typed here reaches a real operator.
      PAYU_URL: payu.getApiUrl('production'),
      PAYU_SANDBOX_URL: payu.getApiUrl('sandbox'),
      PAYU_SANDBOX_POS_ID: PAYU_MERCHANTS.sandbox.posId,
      PAYU_SANDBOX_SECOND_KEY: PAYU_MERCHANTS.sandbox.secondKey,
      PAYU_SANDBOX_CLIENT_ID: PAYU_MERCHANTS.sandbox.clientId,
      PAYU_SANDBOX_CLIENT_SECRET: PAYU_MERCHANTS.sandbox.clientSecret,
      AUTOPAY_URL: autopay.getApiUrl('production'),
      AUTOPAY_SANDBOX_URL: autopay.getApiUrl('sandbox'),
      AUTOPAY_SANDBOX_SERVICE_ID: AUTOPAY_MERCHANTS.sandbox.serviceId,
      AUTOPAY_SANDBOX_SHARED_KEY: AUTOPAY_MERCHANTS.sandbox.sharedKey,
      AUTOPAY_SANDBOX_HASH_ALGORITHM: AUTOPAY_MERCHANTS.sandbox.hashAlgorithm,
    },
    async close(): Promise<void> {
      await Promise.all([mail.close(), payu.close(), autopay.close()]);
    },
  };
}
