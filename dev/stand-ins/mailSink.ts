import escapeHtml from 'escape-html';
import fastify from 'fastify';
import { simpleParser, type Attachment } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  attachments: Attachment[];
}

export interface MailSink {
  smtpUrl: string;
  inboxUrl: string;
  messages: ReceivedMail[];
  /** While unavailable, the sink refuses connections as an overloaded server would. */
  setAvailable(isAvailable: boolean): void;
  close(): Promise<void>;
}

function renderMessage({ to, subject, text, attachments }: ReceivedMail): string {
  const body = escapeHtml(text).replace(/https?:\/\/\S+/g, '<a href="$&">$&</a>');
  const images = attachments
    .filter(({ contentType }) => contentType === 'image/png')
    .map(({ content }) => `<img alt="Attachment" src="data:image/png;base64,${content.toString('base64')}">`);
  return `<article><h2>${escapeHtml(subject)}</h2><p>To: ${escapeHtml(to)}</p><pre>${body}</pre>${images.join('')}</article>`;
}

function renderInbox(messages: ReceivedMail[]): string {
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>Inbox</title>
    <style>
      body { font: 16px/1.5 system-ui; max-width: 44rem; margin: auto; padding: 1rem }
      article { border-top: 1px solid #ccc } pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere }
    </style>
    <h1>Inbox (${messages.length})</h1>${messages.toReversed().map(renderMessage).join('')}`;
}

/** Starts an SMTP server that keeps mail in memory, and a page that lists it. */
export async function startMailSink(): Promise<MailSink> {
  const messages: ReceivedMail[] = [];
  let isAcceptingMail = true;
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) =>
      done(isAcceptingMail ? null : Object.assign(new Error('Service unavailable'), { responseCode: 421 })),
    onData(stream, session, done): void {
      simpleParser(stream).then(({ subject = '', text = '', attachments }) => {
        messages.push(
          ...session.envelope.rcptTo.map(({ address }) => ({ to: address, subject, text, attachments })),
        );
        done();
      }, done);
    },
  });
  // A client that disconnects mid-message is not an error of the sink.
  smtpServer.on('error', () => undefined);
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  const inbox = fastify({ forceCloseConnections: true });
  inbox.get('/', (_request, reply) => reply.type('text/html; charset=utf-8').send(renderInbox(messages)));

  return {
    smtpUrl: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    inboxUrl: await inbox.listen({ host: '127.0.0.1', port: 0 }),
    messages,
    setAvailable: (isAvailable) => (isAcceptingMail = isAvailable),
    async close(): Promise<void> {
      await inbox.close();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
