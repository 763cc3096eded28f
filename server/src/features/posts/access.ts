import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { MemberScope } from '../../core/access/memberScope';
import { canAccessGroup } from '../../core/access/objectRules';
import type { Posts } from '../../core/db/schema.generated';
import { requireFound } from '../../core/errors';

export type PostRecord = Selectable<Posts> & { groupIds: string[] };

type PostContext = MemberScope & { params: { postId: string } };

export function canAccessPost(scope: MemberScope): RawBuilder<boolean> {
  if (scope.member.role === 'admin') {
    return sql`true`;
  }
  return sql`(posts.withdrawn_at is null and (posts.audience = 'all' or posts.id in (
    select post_groups.post_id from post_groups
    join groups on groups.id = post_groups.group_id
    where ${canAccessGroup(scope)})))`;
}

export async function authorizePost(context: PostContext): Promise<PostRecord> {
  const query = context.db
    .selectFrom('posts')
    .selectAll()
    .select(sql<string[]>`array(select group_id from post_groups where post_id = posts.id)`.as('groupIds'))
    .where('id', '=', context.params.postId)
    .where(canAccessPost(context));
  return requireFound(await query.executeTakeFirst(), 'Post');
}

/** Serializes edits and answers, so that questions cannot change under a first answer. */
export async function authorizeAndLockPost(context: PostContext): Promise<PostRecord> {
  const { db, params } = context;
  await db.selectFrom('posts').select('id').where('id', '=', params.postId).forNoKeyUpdate().execute();
  return authorizePost(context);
}
