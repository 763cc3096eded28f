import { DAY_MS, type Language, type LiveNotification } from '@attendance/contract';
import { sql } from 'kysely';
import type { Services } from '../../../core/services';
import { MAX_DISPLAYED_BODY_LENGTH, type NotificationDraft } from '../notificationDraft';

// Older or further notifications stay in the inbox.
const CATCH_UP_PERIOD_MS = 30 * DAY_MS;
const MAX_CATCH_UP_COUNT = 20;

// A tuple, because a post can have thousands.
type Recipient = [userId: string, membershipId: string, notificationId: string];

/** A message with the members that it must reach. */
export interface Delivery extends Pick<NotificationDraft, 'event' | 'targetId' | 'text'> {
  schoolId: string;
  recipients: Recipient[];
}

const DELIVERY_COLUMNS = sql`m.school_id, m.event, m.target_id, m.text,
  json_agg(array[r.user_id, r.membership_id, r.notification_id]) as recipients`;

export async function listBatchDeliveries({ unscopedDb }: Services, batchId: string): Promise<Delivery[]> {
  const { rows } = await sql<Delivery>`
    select ${DELIVERY_COLUMNS}
    from notification_messages m
    join notification_recipients r on r.message_id = m.id
    where m.batch_id = ${batchId} and r.user_id is not null
    group by m.id
    order by m.sequence_number`.execute(unscopedDb);
  return rows;
}

/** Lists what no device of these users has acknowledged, among each membership's latest notifications. */
export async function listMissedDeliveries(
  { unscopedDb, clock }: Services,
  userIds: string[],
): Promise<Delivery[]> {
  const periodStart = new Date(clock.now().getTime() - CATCH_UP_PERIOD_MS);
  const { rows } = await sql<Delivery>`
    select ${DELIVERY_COLUMNS}
    from memberships member
    left join guardians g
      on member.role = 'guardian' and g.user_id = member.user_id and g.school_id = member.school_id
    cross join lateral (
      select n.id as notification_id, n.message_id, member.user_id, member.id as membership_id,
        n.delivered_at is null and n.seen_at is null as is_missed
      from notifications n
      join notification_messages recent on recent.id = n.message_id
      where (n.guardian_id = g.id or n.membership_id = member.id) and recent.created_at > ${periodStart}
      order by recent.sequence_number desc
      limit ${sql.lit(MAX_CATCH_UP_COUNT)}
    ) r
    join notification_messages m on m.id = r.message_id
    where member.user_id = any(${userIds}::uuid[]) and member.ended_at is null and r.is_missed
    group by m.id
    order by m.sequence_number`.execute(unscopedDb);
  return rows;
}

export function toLiveNotification(
  { schoolId, event, targetId, text }: Delivery,
  [, membershipId, notificationId]: Recipient,
  language: Language,
): LiveNotification {
  const { title, body } = text[language];
  return {
    id: notificationId,
    membershipId,
    event,
    payload: { orgId: schoolId, title, targetId },
    body: body.slice(0, MAX_DISPLAYED_BODY_LENGTH).toWellFormed(),
  };
}
