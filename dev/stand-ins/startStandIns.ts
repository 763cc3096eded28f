import { startMailSink, type MailSink } from './mailSink';

export interface StandIns {
  mail: MailSink;
  /** The settings that point a server at the stand-ins. */
  environment: Record<string, string>;
  close(): Promise<void>;
}

/** Starts the stand-ins for the external services of the server at `publicUrl`. */
export async function startStandIns(publicUrl: string): Promise<StandIns> {
  const mail = await startMailSink();
  return {
    mail,
    environment: {
      PUBLIC_URL: publicUrl,
      SECRET_KEY: 'development-only-secret-key-0123456789',
      SMTP_URL: mail.smtpUrl,
      MAIL_FROM: 'Class Attendance <no-reply@example.com>',
      SUPPORT_EMAIL: 'support@example.com',
    },
    close: () => mail.close(),
  };
}
