import type { Database } from '../db/database';
import { defineJob, enqueueJobs } from '../jobs/job';
import type { MailMessage } from './mailer';

export const sendMailJob = defineJob<MailMessage>('sendMail', (message, { mailer }) => mailer.send(message));

/** Queues mail without secrets. Mail with a secret link needs a job that generates the link itself. */
export function enqueueMail(db: Database, messages: readonly MailMessage[]): Promise<void> {
  return enqueueJobs(db, sendMailJob, messages);
}
