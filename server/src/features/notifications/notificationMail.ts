import type { Language, NotificationEvent } from '@attendance/contract';
import { sql } from 'kysely';
import { runInSchool, type SchoolScope } from '../../core/access/schoolScope';
import { defineJob } from '../../core/jobs/job';
import { enqueueMail } from '../../core/mail/enqueueMail';
import type { MailMessage } from '../../core/mail/mailer';
import type { NotificationText } from './notificationDraft';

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

interface MailRecipient {
  notificationId: string;
  event: NotificationEvent;
  email: string;
  language: Language;
  hasLogin: boolean;
  text: NotificationText;
}

export function buildNotificationMail(
  email: string,
  schoolName: string,
  { title, body }: NotificationText,
  linkParagraphs: string[] = [],
): MailMessage {
  const paragraphs = [title, body, ...linkParagraphs, schoolName];
  return { to: email, subject: `${title} – ${schoolName}`, text: paragraphs.filter(Boolean).join('\n\n') };
}

/** Returns one row per message and address, so a person with two roles gets one e-mail. */
async function listMailRecipients({ db }: SchoolScope, batchId: string): Promise<MailRecipient[]> {
  const { rows } = await sql<MailRecipient>`
    select distinct on (message.sequence_number, recipient.email)
      recipient.*, message.event, message.text -> recipient.language::text as text
    from notification_messages message
    cross join lateral (
      select n.id as notification_id, u.email, u.language, true as has_login
      from member_notifications n
      join users u on u.id = n.user_id
      where n.message_id = message.id and (u.is_post_mail_enabled or message.event <> 'post_published')
      union all
      select n.id, g.email, s.language, false
      from notifications n
      join guardians g on g.id = n.guardian_id
      join schools s on s.id = g.school_id
      where n.message_id = message.id and g.user_id is null and g.email is not null and g.archived_at is null
    ) recipient
    where message.batch_id = ${batchId}
    order by message.sequence_number, recipient.email, recipient.has_login desc`.execute(db);
  return rows;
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

/** Expands a batch into one mail job per recipient, outside the request that caused it. */
export const mailNotificationsJob = defineJob<{ schoolId: string; batchId: string }>(
  'mailNotifications',
  ({ schoolId, batchId }, services) =>
    runInSchool(services, schoolId, async (scope) => {
      const { db, school, settings } = scope;
      const recipients = await listMailRecipients(scope, batchId);
      const messages = recipients.map((recipient) =>
        buildNotificationMail(
          recipient.email,
          school.name,
          recipient.text,
          buildLinkParagraphs(settings.appUrl, recipient),
        ),
      );
      await enqueueMail(db, messages);
    }),
);
