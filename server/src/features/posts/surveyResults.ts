import type { NonRespondent, Page, SurveyResults } from '@attendance/contract';
import { sql, type AliasedSelectQueryBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { fetchPage } from '../../core/db/queryHelpers';
import type { PostRecord } from './access';
import { selectAudience } from './audience';

type OptionResults = SurveyResults['questions'][number]['options'];

const OPTION_RESULTS = sql<OptionResults>`(
  select json_agg(json_build_object('text', option.text, 'answerCount', coalesce(answers.count, 0)) order by number)
  from unnest(survey_questions.options) with ordinality as option (text, number)
  left join (
    select option_index + 1 as number, count(*) from survey_answers
    where question_id = survey_questions.id group by option_index
  ) answers using (number))`;

/** A person who is both a guardian and a teacher appears once, as the guardian. */
function selectNonRespondents(
  scope: SchoolScope,
  post: PostRecord,
): AliasedSelectQueryBuilder<NonRespondent, 'people'> {
  const personId = sql<string>`coalesce(audience.user_id, audience.id)`;
  // Every respondent answers all questions, so the first one identifies them.
  const respondentIds = sql<string>`(
    select coalesce(a.user_id, g.user_id, g.id) from survey_questions q
    join survey_answers a on a.question_id = q.id
    left join guardians g on g.id = a.guardian_id
    where q.post_id = ${post.id} and q.position = 0)`;
  return scope.db
    .selectFrom(selectAudience(scope, post))
    .distinctOn(personId)
    .select(['id', 'role', 'name', 'phone', 'email', sql<boolean>`user_id is not null`.as('hasLogin')])
    .where(personId, 'not in', respondentIds)
    .orderBy(personId)
    .orderBy('role')
    .as('people');
}

export function listNonRespondents(
  scope: SchoolScope,
  post: PostRecord,
  offset: number,
): Promise<Page<NonRespondent>> {
  const query = scope.db.selectFrom(selectNonRespondents(scope, post)).selectAll();
  return fetchPage(query.orderBy('name').orderBy('id'), offset);
}

export async function getSurveyResults(scope: SchoolScope, post: PostRecord): Promise<SurveyResults> {
  const { db } = scope;
  const questions = await db
    .selectFrom('surveyQuestions')
    .select(['id', 'text', OPTION_RESULTS.as('options')])
    .where('postId', '=', post.id)
    .orderBy('position')
    .execute();
  const { nonRespondentCount } = await db
    .selectFrom(selectNonRespondents(scope, post))
    .select((eb) => eb.fn.countAll<number>().as('nonRespondentCount'))
    .executeTakeFirstOrThrow();
  const respondentCount = (questions[0]?.options ?? []).reduce(
    (sum, { answerCount }) => sum + answerCount,
    0,
  );
  return { questions, respondentCount, nonRespondentCount };
}
