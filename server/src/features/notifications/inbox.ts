import type { ApiResult, InboxItem, Language, Page } from '@attendance/contract';
import { sql, type NotNull, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { MemberScope } from '../../core/access/memberScope';
import { fetchPage } from '../../core/db/queryHelpers';
import type { DB } from '../../core/db/schema.generated';
import { requireFound } from '../../core/errors';
import type { UserScope } from '../../core/http/implementRoute';
import { MAX_DISPLAYED_BODY_LENGTH } from './notificationDraft';

const MAX_CLASS_CHANGE_COUNT = 20;

function isOwnNotification({ member }: MemberScope): RawBuilder<boolean> {
  return member.role === 'guardian'
    ? sql`notifications.guardian_id = ${member.guardianId}`
    : sql`notifications.membership_id = ${member.id}`;
}

/** A subquery for the targets of the member's unseen notifications. */
export function selectUnseenTargetIds(scope: MemberScope): RawBuilder<string> {
  return sql`(
    select m.target_id from notifications
    join notification_messages m on m.id = notifications.message_id
    where ${isOwnNotification(scope)} and notifications.seen_at is null)`;
}

function selectInboxItems(
  scope: MemberScope,
  language: Language,
): SelectQueryBuilder<DB, 'notifications' | 'notificationMessages', InboxItem> {
  const text = sql`text -> ${language}::text`;
  const localTime = sql`(created_at at time zone ${scope.school.timeZone})`;
  return scope.db
    .selectFrom('notifications')
    .innerJoin('notificationMessages', 'notificationMessages.id', 'notifications.messageId')
    .select([
      'notifications.id',
      'event',
      'targetId',
      sql<string>`${text} ->> 'title'`.as('title'),
      sql<string>`left(${text} ->> 'body', ${MAX_DISPLAYED_BODY_LENGTH})`.as('body'),
      sql<string>`${localTime}::date`.as('date'),
      sql<string>`to_char(${localTime}, 'HH24:MI')`.as('time'),
      sql<boolean>`seen_at is not null`.as('isSeen'),
    ])
    .where(isOwnNotification(scope))
    .orderBy('createdAt', 'desc')
    .orderBy('sequenceNumber', 'desc');
}

export function listNotifications(
  scope: MemberScope,
  language: Language,
  offset: number,
): Promise<Page<InboxItem>> {
  return fetchPage(selectInboxItems(scope, language), offset);
}

export function getUnreadNotifications(
  scope: MemberScope,
  language: Language,
): Promise<ApiResult<'getUnreadNotifications'>> {
  // A change matters until both its dates have passed, unless a cancellation or a restore supersedes it.
  const isStillRelevant = sql<boolean>`exists (
    select from classes
    where classes.id = any(subject_ids) and greatest(classes.date, classes.original_date) >= ${scope.today}
      and (classes.status = 'cancelled') = (event = 'class_cancelled'))`;
  const classChanges = selectInboxItems(scope, language)
    .where('seenAt', 'is', null)
    .where('event', 'in', ['class_changed', 'class_cancelled'])
    .where(isStillRelevant)
    .limit(MAX_CLASS_CHANGE_COUNT);
  return scope.db
    .selectFrom('notifications')
    .select((eb) => [eb.fn.countAll<number>().as('count'), jsonArrayFrom(classChanges).as('classChanges')])
    .where(isOwnNotification(scope))
    .where('seenAt', 'is', null)
    .executeTakeFirstOrThrow();
}

export async function loadOwnNotification(
  scope: MemberScope,
  notificationId: string,
): Promise<{ id: string }> {
  const query = scope.db
    .selectFrom('notifications')
    .select('id')
    .where('id', '=', notificationId)
    .where(isOwnNotification(scope));
  return requireFound(await query.executeTakeFirst(), 'Notification');
}

export async function getNotificationTarget(
  { unscopedDb, user }: UserScope,
  notificationId: string,
): Promise<ApiResult<'getNotificationTarget'>> {
  const query = unscopedDb
    .selectFrom('notificationRecipients')
    .innerJoin('notificationMessages', 'notificationMessages.id', 'messageId')
    .select(['membershipId', 'event', 'targetId'])
    .where('notificationId', '=', notificationId)
    .where('userId', '=', user.id)
    .$narrowType<{ membershipId: NotNull }>();
  return requireFound(await query.executeTakeFirst(), 'Notification');
}

/** Returns the number of notifications marked. An empty filter matches all of the member's. */
export async function markNotificationsSeen(
  scope: MemberScope,
  { notificationId, targetId }: { notificationId?: string; targetId?: string | null },
): Promise<number> {
  let query = scope.db
    .updateTable('notifications')
    .set({ seenAt: scope.now })
    .where(isOwnNotification(scope))
    .where('seenAt', 'is', null);
  if (notificationId) {
    query = query.where('id', '=', notificationId);
  }
  if (targetId) {
    // Opening one class does not show the other classes that a notification covers.
    query = query.where(sql<boolean>`message_id in (
      select id from notification_messages where target_id = ${targetId} and subject_ids <@ array[target_id])`);
  }
  return Number((await query.executeTakeFirstOrThrow()).numUpdatedRows);
}
