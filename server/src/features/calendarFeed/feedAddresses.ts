import { buildHttpRequest } from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import type { MemberScope } from '../../core/access/memberScope';
import type { Database } from '../../core/db/database';
import { hashToken, isEqualInConstantTime, signText } from '../../core/secrets';
import type { Settings } from '../../core/settings/settings';

/** Derived with the server's secret, so that its owner can see it again but a database dump lacks it. */
function deriveToken({ secretKey }: Settings, feedId: string): string {
  return signText(secretKey, 'calendarFeed', feedId);
}

export async function getFeedUrl({ db, member, settings }: MemberScope): Promise<string | null> {
  const feed = await db
    .selectFrom('calendarFeeds')
    .selectAll()
    .where('membershipId', '=', member.id)
    .executeTakeFirst();
  if (!feed) {
    return null;
  }
  const token = deriveToken(settings, feed.id);
  // The hashes differ after the server's secret has been replaced.
  return hashToken(token) === feed.tokenHash
    ? settings.publicUrl + buildHttpRequest('downloadCalendarFeed', { token }).url
    : null;
}

export function isCurrentToken(settings: Settings, feedId: string, token: string): boolean {
  return isEqualInConstantTime(token, deriveToken(settings, feedId));
}

export async function createFeed({ db, member, settings }: MemberScope): Promise<void> {
  const id = randomUUID();
  const values = { id, tokenHash: hashToken(deriveToken(settings, id)) };
  await db
    .insertInto('calendarFeeds')
    .values({ ...values, membershipId: member.id })
    .onConflict((conflict) => conflict.column('membershipId').doUpdateSet(values))
    .execute();
}

export async function revokeFeed({ db, member }: MemberScope): Promise<void> {
  await db.deleteFrom('calendarFeeds').where('membershipId', '=', member.id).execute();
}

/** Revokes the user's feeds in every school. */
export async function revokeCalendarFeeds(unscopedDb: Database, userId: string): Promise<void> {
  const membershipIds = unscopedDb.selectFrom('memberships').select('id').where('userId', '=', userId);
  await unscopedDb.deleteFrom('calendarFeeds').where('membershipId', 'in', membershipIds).execute();
}
