import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { SchoolScope } from '../../core/access/schoolScope';
import { enqueueJobs } from '../../core/jobs/job';
import { enqueueMail } from '../../core/mail/enqueueMail';
import { publishLiveEvent } from './liveEvents';
import type { NotificationDraft } from './notificationDraft';
import { buildNotificationMail, mailNotificationBatchJob } from './notificationMail';

function hasMemberRecipients({ recipients }: NotificationDraft): boolean {
  const { guardianIds = [], membershipIds = [] } = recipients;
  return guardianIds.length + membershipIds.length > 0;
}

async function storeNotifications(
  { db, now }: SchoolScope,
  batchId: string,
  drafts: readonly NotificationDraft[],
): Promise<void> {
  const rows = drafts.map(({ event, targetId, relatedIds = [], recipients, text }) => ({
    id: randomUUID(),
    event,
    text,
    target_id: targetId,
    subject_ids: [targetId, ...relatedIds],
    guardian_ids: [...new Set(recipients.guardianIds)],
    membership_ids: [...new Set(recipients.membershipIds)],
  }));
  await sql`
    with drafts as (
      select * from jsonb_to_recordset(${JSON.stringify(rows)}) as draft (
        id uuid, event notification_event, text jsonb, target_id uuid,
        subject_ids uuid[], guardian_ids uuid[], membership_ids uuid[])
    ), messages as (
      insert into notification_messages (id, batch_id, event, target_id, subject_ids, text, created_at)
      select id, ${batchId}, event, target_id, subject_ids, text, ${now} from drafts
    )
    insert into notifications (message_id, guardian_id, membership_id)
    select id, unnest(guardian_ids), null::uuid from drafts
    union all
    select drafts.id, null, memberships.id from drafts
    join memberships on memberships.id = any(membership_ids)
    where memberships.user_id is distinct from current_user_id()`.execute(db);
}

/**
 * Stores `drafts` in the caller's transaction. Sockets and e-mail get them only if it commits.
 * The acting user's own staff memberships are skipped.
 */
export async function sendNotifications(
  scope: SchoolScope,
  drafts: readonly NotificationDraft[],
): Promise<void> {
  const { db, school } = scope;
  const visitorMail = drafts.flatMap(({ recipients: { addresses = [] }, text }) =>
    addresses.map(({ email, language }) => buildNotificationMail(email, school.name, text[language])),
  );
  await enqueueMail(scope, visitorMail);

  const memberDrafts = drafts.filter(hasMemberRecipients);
  if (memberDrafts.length > 0) {
    const batchId = randomUUID();
    await storeNotifications(scope, batchId, memberDrafts);
    await enqueueJobs(db, mailNotificationBatchJob, [{ batchId }]);
    await publishLiveEvent(db, { type: 'notifications', batchId });
  }
}
