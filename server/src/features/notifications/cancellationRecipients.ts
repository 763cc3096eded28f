import type { CancellationRecipient } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { requireFound } from '../../core/errors';

/** Lists the guardians notified by the latest cancellation of a class. */
export async function listCancellationRecipients(
  { db }: SchoolScope,
  classId: string,
): Promise<CancellationRecipient[]> {
  const { rows } = await sql<CancellationRecipient>`
    with messages as (
      select id, batch_id, sequence_number from notification_messages
      where event = 'class_cancelled' and ${classId} = any(subject_ids)
    )
    select n.id as notification_id, g.id as guardian_id, g.name, g.phone, g.email,
      g.user_id is not null as has_login,
      array(
        select children.name from class_rosters r
        join child_guardians cg on cg.child_id = r.child_id and cg.guardian_id = g.id
        join children on children.id = r.child_id
        where r.class_id = ${classId}
        order by children.name
      ) as child_names,
      case
        when n.seen_at is not null then 'seen'
        when n.informed_at is not null then 'informed'
        else 'unseen'
      end as status
    from messages m
    join notifications n on n.message_id = m.id
    join guardians g on g.id = n.guardian_id
    where m.batch_id = (select batch_id from messages order by sequence_number desc limit 1)
    order by g.name, g.id`.execute(db);
  return rows;
}

export async function loadGuardianNotification(
  { db }: SchoolScope,
  notificationId: string,
): Promise<{ id: string }> {
  const query = db
    .selectFrom('notifications')
    .select('id')
    .where('id', '=', notificationId)
    .where('guardianId', 'is not', null);
  return requireFound(await query.executeTakeFirst(), 'Notification');
}
