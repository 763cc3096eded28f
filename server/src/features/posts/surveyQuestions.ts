import type { QuestionInput } from '@attendance/contract';
import { isDeepStrictEqual } from 'node:util';
import type { SchoolScope } from '../../core/access/schoolScope';
import { ApiError } from '../../core/errors';

export function listQuestions(
  { db }: SchoolScope,
  postId: string,
): Promise<(QuestionInput & { id: string })[]> {
  return db
    .selectFrom('surveyQuestions')
    .select(['id', 'text', 'options'])
    .where('postId', '=', postId)
    .orderBy('position')
    .execute();
}

function listTexts(questions: QuestionInput[]): string[][] {
  return questions.map(({ text, options }) => [text, ...options]);
}

/** Replaces a survey's questions if they differ. The caller holds the post's lock. */
export async function saveQuestions(
  scope: SchoolScope,
  postId: string,
  questions: QuestionInput[],
): Promise<void> {
  const { db } = scope;
  if (isDeepStrictEqual(listTexts(await listQuestions(scope, postId)), listTexts(questions))) {
    return;
  }
  const answer = await db
    .selectFrom('surveyAnswers')
    .innerJoin('surveyQuestions', 'surveyQuestions.id', 'questionId')
    .select('questionId')
    .where('postId', '=', postId)
    .limit(1)
    .executeTakeFirst();
  if (answer) {
    throw new ApiError('survey_questions_frozen', `Survey ${postId} already has answers`);
  }
  await db.deleteFrom('surveyQuestions').where('postId', '=', postId).execute();
  await db
    .insertInto('surveyQuestions')
    .values(questions.map((question, position) => ({ ...question, postId, position })))
    .execute();
}
