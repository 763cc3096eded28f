import { DAY_MS } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../access/schoolScope';
import { defineJob, defineSweep, enqueueJobs } from '../jobs/job';
import type { MailMessage } from './mailer';

/** Longer than the retries of a job, which end after about four days. */
const UNSENT_MAIL_RETENTION_MS = 7 * DAY_MS;

export const sendMailJob = defineJob<{ id: string }>('sendMail', async ({ id }, { unscopedDb, mailer }) => {
  const message = await unscopedDb
    .selectFrom('outgoingMail')
    .select(['recipient as to', 'subject', 'text'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (message) {
    await mailer.send(message);
    await unscopedDb.deleteFrom('outgoingMail').where('id', '=', id).execute();
  }
});

/** Queues mail without secrets. Mail with a secret link needs a job that generates the link itself. */
export async function enqueueMail(
  { db, now }: Pick<SchoolScope, 'db' | 'now'>,
  messages: readonly Omit<MailMessage, 'attachments'>[],
): Promise<void> {
  if (messages.length === 0) {
    return;
  }
  const { rows } = await sql<{ id: string }>`
    insert into outgoing_mail (recipient, subject, text, created_at)
    select "to", subject, text, ${now}
    from jsonb_to_recordset(${JSON.stringify(messages)}) as message ("to" text, subject text, text text)
    returning id`.execute(db);
  await enqueueJobs(db, sendMailJob, rows);
}

export const deleteUnsentMailSweep = defineSweep('deleteUnsentMail', async ({ unscopedDb, clock }) => {
  await unscopedDb
    .deleteFrom('outgoingMail')
    .where('createdAt', '<', new Date(clock.now().getTime() - UNSENT_MAIL_RETENTION_MS))
    .execute();
});
