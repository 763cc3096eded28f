import { createTransport } from 'nodemailer';
import type { Settings } from '../settings/settings';

/** Mail is plain text, so users' text cannot become markup. */
export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; contentType: string; content: string; encoding: 'base64' }[];
}

export interface Mailer {
  send(message: MailMessage): Promise<void>;
  close(): void;
}

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async send(message): Promise<void> {
      await transport.sendMail({
        ...message,
        from: mailFrom,
        disableFileAccess: true,
        disableUrlAccess: true,
      });
    },
    close: () => transport.close(),
  };
}
