import { addDays, LIMITS } from '@attendance/contract';
import type { Page, Post, PostSummary, PostType, SchoolEvent } from '@attendance/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { MemberScope } from '../../core/access/memberScope';
import { canAccessGroup } from '../../core/access/objectRules';
import { fetchPage } from '../../core/db/queryHelpers';
import type { DB } from '../../core/db/schema.generated';
import { requireFound } from '../../core/errors';
import { selectUnseenTargetIds } from '../notifications';
import { canAccessPost } from './access';
import { isOwnAnswer } from './surveyAnswers';

const EXCERPT_LENGTH = 240;
const MAX_EVENT_COUNT = 500;
const DEFAULT_PAST_EVENT_DAYS = 21;

function hasAnswer(condition: RawBuilder<boolean>): RawBuilder<boolean> {
  // Unlike EXISTS, a scalar subquery is never planned as a hash of all the school's answers.
  return sql`(posts.type = 'survey' and (
    select true from survey_questions q
    join survey_answers on survey_answers.question_id = q.id
    where q.post_id = posts.id and q.position = 0 and ${condition}
    limit 1) is not null)`;
}

/** The posts that the member can read, newest first. It can be nested with jsonArrayFrom. */
export function selectPostSummaries(scope: MemberScope): SelectQueryBuilder<DB, 'posts', PostSummary> {
  const { db, school, today } = scope;
  const excerpt = sql<
    string | null
  >`regexp_replace(left(body, ${sql.lit(EXCERPT_LENGTH)}), '\\s+', ' ', 'g')`;
  return db
    .selectFrom('posts')
    .select(['id', 'type', 'title', 'eventDate', 'eventPlace', 'surveyLastDate', excerpt.as('excerpt')])
    .select([
      sql<string>`(published_at at time zone ${school.timeZone})::date`.as('publishedDate'),
      sql<string | null>`to_char(event_time, 'HH24:MI')`.as('eventTime'),
      sql<boolean>`posts.id in ${selectUnseenTargetIds(scope)}`.as('isUnread'),
      hasAnswer(isOwnAnswer(scope)).as('isAnswered'),
      sql<boolean>`coalesce(survey_last_date < ${today}, false)`.as('isSurveyClosed'),
      sql<boolean>`posts.withdrawn_at is not null`.as('isWithdrawn'),
    ])
    .where(canAccessPost(scope))
    .orderBy('sequenceNumber', 'desc');
}

export function listPosts(
  scope: MemberScope,
  { type, offset }: { type: PostType | null; offset: number },
): Promise<Page<PostSummary>> {
  const query = selectPostSummaries(scope);
  return fetchPage(type ? query.where('type', '=', type) : query, offset);
}

export function listEvents(
  scope: MemberScope,
  { firstDate, lastDate }: { firstDate: string | null; lastDate: string | null },
): Promise<SchoolEvent[]> {
  return scope.db
    .selectFrom('posts')
    .select(['id', 'title', 'eventTime as time', 'eventPlace as place'])
    .select((eb) => eb.ref('eventDate').$notNull().as('date'))
    .where('eventDate', '>=', firstDate ?? addDays(scope.today, -DEFAULT_PAST_EVENT_DAYS))
    .where('eventDate', '<=', lastDate ?? addDays(scope.today, LIMITS.dateRangeDays))
    .where('withdrawnAt', 'is', null)
    .where(canAccessPost(scope))
    .orderBy('eventDate')
    .orderBy('eventTime', (order) => order.asc().nullsFirst())
    .limit(MAX_EVENT_COUNT)
    .execute();
}

export async function getPost(scope: MemberScope, postId: string): Promise<Post> {
  const { db } = scope;
  const groups = db
    .selectFrom('postGroups')
    .innerJoin('groups', 'groups.id', 'postGroups.groupId')
    .select(['groups.id', 'groups.name'])
    .where('postId', '=', postId)
    .where(canAccessGroup(scope))
    .orderBy('groups.name');
  const ownOptionIndex = sql<number | null>`(
    select option_index from survey_answers
    where question_id = survey_questions.id and ${isOwnAnswer(scope)}
    order by answered_at desc limit 1)`;
  const questions = db
    .selectFrom('surveyQuestions')
    .select(['id', 'text', 'options', ownOptionIndex.as('optionIndex')])
    .where('postId', '=', postId)
    .orderBy('position');
  const query = selectPostSummaries(scope)
    .select((eb) => [
      'body',
      'audience',
      sql<boolean>`edited_at is not null`.as('isEdited'),
      hasAnswer(sql`true`).as('areQuestionsFrozen'),
      jsonArrayFrom(groups).as('groups'),
      jsonArrayFrom(questions).as('questions'),
      jsonObjectFrom(
        eb
          .selectFrom('files')
          .select(['files.id', 'name', 'contentType', 'byteCount'])
          .whereRef('files.id', '=', 'posts.fileId'),
      ).as('file'),
    ])
    .where('id', '=', postId);
  return requireFound(await query.executeTakeFirst(), 'Post');
}
