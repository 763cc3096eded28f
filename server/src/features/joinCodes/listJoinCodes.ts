import type { JoinCode, Page } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { fetchPage } from '../../core/db/queryHelpers';
import { toLocalInstant } from '../../core/timeZone';
import { isUsableAt } from './findJoinCode';

export async function listJoinCodes(
  { db, now, school }: SchoolScope,
  offset: number,
): Promise<Page<JoinCode>> {
  const status = sql<JoinCode['status']>`
    case when ${isUsableAt(now)} then 'active' when expires_at <= ${now} then 'expired' else 'exhausted' end`;
  const query = db
    .selectFrom('joinCodes')
    .leftJoin('groups', 'groups.id', 'joinCodes.groupId')
    .select(['joinCodes.id', 'code', 'role', 'groups.name as groupName', 'useCount', 'maxUses', 'expiresAt'])
    .select(status.as('status'))
    .orderBy(isUsableAt(now), 'desc')
    .orderBy('joinCodes.createdAt', 'desc')
    .orderBy('joinCodes.id');
  const { items, nextOffset } = await fetchPage(query, offset);
  return {
    items: items.map((item) => ({ ...item, expiresAt: toLocalInstant(item.expiresAt, school.timeZone) })),
    nextOffset,
  };
}
