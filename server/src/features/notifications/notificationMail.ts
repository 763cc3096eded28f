import type { Language, NotificationEvent } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/db/database';
import { defineJob, enqueueJobs } from '../../core/jobs/job';
import type { MailMessage } from '../../core/mail/mailer';
import type { NotificationDraft, NotificationText } from './notificationDraft';

const MAIL_TEXTS: Record<Language, { openLink: string; postMailHint: string }> = {
  pl: {
    openLink: 'Otwórz w aplikacji:',
    postMailHint: 'E-maile o aktualnościach możesz wyłączyć w swoim profilu:',
  },
  en: {
    openLink: 'Open in the app:',
    postMailHint: 'You can turn off e-mail about news in your profile:',
  },
};

interface MailRecipient extends Pick<NotificationDraft, 'text'> {
  notificationId: string;
  event: NotificationEvent;
  schoolName: string;
  email: string;
  language: Language;
  hasLogin: boolean;
}

const MAIL_RECIPIENTS: RawBuilder<MailRecipient> = sql`(
  select r.notification_id, m.batch_id, m.sequence_number, m.event, m.text, s.name as school_name,
    coalesce(u.email, r.record_email) as email,
    coalesce(u.language, s.language) as language,
    u.id is not null as has_login
  from notification_recipients r
  join notification_messages m on m.id = r.message_id
  join schools s on s.id = m.school_id
  left join users u on u.id = r.user_id and (u.is_post_mail_enabled or m.event <> 'post_published')
  where coalesce(u.email, r.record_email) is not null)`;

export function buildNotificationMail(
  email: string,
  schoolName: string,
  { title, body }: NotificationText,
  linkParagraphs: string[] = [],
): MailMessage {
  const paragraphs = [title, body, ...linkParagraphs, schoolName];
  return { to: email, subject: `${title} – ${schoolName}`, text: paragraphs.filter(Boolean).join('\n\n') };
}

function buildLinkParagraphs(appUrl: string, recipient: MailRecipient): string[] {
  if (!recipient.hasLogin) {
    return [];
  }
  const { openLink, postMailHint } = MAIL_TEXTS[recipient.language];
  const subjectLink = `${openLink} ${appUrl}/notifications/${recipient.notificationId}`;
  return recipient.event === 'post_published'
    ? [subjectLink, `${postMailHint} ${appUrl}/profile`]
    : [subjectLink];
}

async function findMailRecipient(db: Database, notificationId: string): Promise<MailRecipient | undefined> {
  const { rows } = await sql<MailRecipient>`
    select * from ${MAIL_RECIPIENTS} recipient where notification_id = ${notificationId}`.execute(db);
  return rows[0];
}

/** Reads the recipient at send time, so a retry skips a withdrawn post or an ended membership. */
export const mailNotificationJob = defineJob<{ notificationId: string }>(
  'mailNotification',
  async ({ notificationId }, { unscopedDb, mailer, settings }) => {
    const recipient = await findMailRecipient(unscopedDb, notificationId);
    if (recipient) {
      const { email, schoolName, text, language } = recipient;
      const linkParagraphs = buildLinkParagraphs(settings.appUrl, recipient);
      await mailer.send(buildNotificationMail(email, schoolName, text[language], linkParagraphs));
    }
  },
);

/** Expands a batch into one job per message and address, outside the request that caused it. */
export const mailNotificationBatchJob = defineJob<{ batchId: string }>(
  'mailNotificationBatch',
  async ({ batchId }, { unscopedDb }) => {
    const { rows } = await sql<{ notificationId: string }>`
      select distinct on (sequence_number, email) notification_id
      from ${MAIL_RECIPIENTS} recipient
      where batch_id = ${batchId}
      order by sequence_number, email, has_login desc`.execute(unscopedDb);
    await enqueueJobs(unscopedDb, mailNotificationJob, rows);
  },
);
