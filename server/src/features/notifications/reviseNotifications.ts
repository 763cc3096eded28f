import { DAY_MS } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { defineSweep } from '../../core/jobs/job';
import type { NotificationDraft } from './notificationDraft';

const RETENTION_MS = 400 * DAY_MS;

export async function deleteNotifications({ db }: SchoolScope, targetId: string): Promise<void> {
  await db.deleteFrom('notificationMessages').where('targetId', '=', targetId).execute();
}

/** Replaces the text of a target's notifications, and deletes those of anyone outside `recipients`. */
export async function reviseNotifications(
  { db }: SchoolScope,
  { targetId, text, recipients }: NotificationDraft,
): Promise<void> {
  const { guardianIds = [], membershipIds = [] } = recipients;
  await sql`
    with messages as (
      update notification_messages set text = ${JSON.stringify(text)} where target_id = ${targetId} returning id
    )
    delete from notifications
    where message_id in (select id from messages)
      and coalesce(guardian_id, membership_id) not in (
        select unnest(${[...guardianIds, ...membershipIds]}::uuid[]))`.execute(db);
}

export const deleteOldNotificationsSweep = defineSweep(
  'deleteOldNotifications',
  async ({ unscopedDb, clock }) => {
    await unscopedDb
      .deleteFrom('notificationMessages')
      .where('createdAt', '<', new Date(clock.now().getTime() - RETENTION_MS))
      .execute();
  },
);
