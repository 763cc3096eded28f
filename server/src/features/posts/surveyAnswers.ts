import type { SurveyAnswer } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import type { MemberScope } from '../../core/access/memberScope';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import { ApiError, createValidationError } from '../../core/errors';
import { publishChange } from '../notifications';
import type { PostRecord } from './access';
import { listQuestions } from './surveyQuestions';

type Respondent = { userId: string } | { guardianId: string };

/** Matches one person's answers, whether stored under their login or under their guardian record. */
function isAnswerOf(respondent: Respondent): RawBuilder<boolean> {
  return 'userId' in respondent
    ? sql`(survey_answers.user_id = ${respondent.userId}
        or survey_answers.guardian_id = (select id from guardians where user_id = ${respondent.userId}))`
    : sql`(survey_answers.guardian_id = ${respondent.guardianId}
        or survey_answers.user_id = (select user_id from guardians where id = ${respondent.guardianId}))`;
}

/** Identifies a guardian by their record, because in a preview `userId` is the admin's. */
export function isOwnAnswer({ member: { guardianId, userId } }: MemberScope): RawBuilder<boolean> {
  return isAnswerOf(guardianId ? { guardianId } : { userId });
}

async function validateAnswers(scope: SchoolScope, postId: string, answers: SurveyAnswer[]): Promise<void> {
  const questions = await listQuestions(scope, postId);
  const answeredIds = answers.map(({ questionId }) => questionId);
  if (answers.length !== questions.length || !questions.every(({ id }) => answeredIds.includes(id))) {
    throw new ApiError(
      'survey_questions_changed',
      `answers must name each question of survey ${postId} once`,
    );
  }
  for (const [index, { questionId, optionIndex }] of answers.entries()) {
    if (!questions.some(({ id, options }) => id === questionId && optionIndex < options.length)) {
      throw createValidationError(`answers[${index}].optionIndex`);
    }
  }
}

/** Replaces a person's answers. The caller holds the post's lock. */
export async function saveSurveyAnswers(
  scope: SchoolScope,
  post: Pick<PostRecord, 'id' | 'surveyLastDate' | 'withdrawnAt'>,
  respondent: Respondent,
  answers: SurveyAnswer[],
): Promise<void> {
  const { db, now, today } = scope;
  if (post.withdrawnAt || (post.surveyLastDate && post.surveyLastDate < today)) {
    throw new ApiError('survey_closed', `Survey ${post.id} no longer accepts answers`);
  }
  await validateAnswers(scope, post.id, answers);
  const questionIds = answers.map(({ questionId }) => questionId);
  await db
    .deleteFrom('surveyAnswers')
    .where(isAnyId('questionId', questionIds))
    .where(isAnswerOf(respondent))
    .execute();
  await db
    .insertInto('surveyAnswers')
    .values(answers.map((answer) => ({ ...answer, ...respondent, answeredAt: now })))
    .execute();
  publishChange(scope, 'posts', {});
}

/** Moves answers between guardian records before a merge deletes the source. The target's answers win. */
export async function transferSurveyAnswers(
  { db }: SchoolScope,
  sourceGuardianId: string,
  targetGuardianId: string,
): Promise<void> {
  const answeredQuestionIds = db
    .selectFrom('surveyAnswers')
    .select('questionId')
    .where(isAnswerOf({ guardianId: targetGuardianId }));
  await db
    .updateTable('surveyAnswers')
    .set({ guardianId: targetGuardianId })
    .where('guardianId', '=', sourceGuardianId)
    .where('questionId', 'not in', answeredQuestionIds)
    .execute();
  await db.deleteFrom('surveyAnswers').where('guardianId', '=', sourceGuardianId).execute();
}
