import type { ApiArgs } from '@attendance/contract';
import { expect, test } from 'vitest';
import {
  buildAnswers,
  createTwoGroupSchool,
  publishTestPost,
  SURVEY_VALUES,
} from '../../../../test/support/posts';
import type { TestCaller } from '../../../../test/support/testClient';
import { startTestServer } from '../../../../test/support/testServer';
import { claimGuardian } from '../families';
import { transferSurveyAnswers } from './surveyAnswers';

const OTHER_QUESTION = { text: 'Który dzień?', options: ['Sobota', 'Niedziela'] };

const server = await startTestServer();

async function createSurvey(values: Partial<ApiArgs<'publishPost'>> = {}) {
  const scenario = await createTwoGroupSchool(server);
  const { admin, school } = scenario;
  const postId = await publishTestPost(server, admin, { ...SURVEY_VALUES, ...values });
  const { questionId } = (await buildAnswers(server, admin, postId)).answers[0]!;
  const buildArgs = (optionIndex: number) => ({ postId, answers: [{ questionId, optionIndex }] });
  return {
    ...scenario,
    postId,
    guardian: scenario.groupA.guardian,
    sendAnswer: (caller: TestCaller, optionIndex: number) =>
      server.call(caller, 'answerSurvey', buildArgs(optionIndex)),
    editSurvey: (changes: Partial<ApiArgs<'updatePost'>>) =>
      server.call(admin, 'updatePost', { postId, ...SURVEY_VALUES, ...changes }),
    async addRecordWithAnswer(optionIndex: number) {
      const { id: guardianId } = await school.addGuardianRecord();
      await server.call(admin, 'answerSurveyForGuardian', { ...buildArgs(optionIndex), guardianId });
      return guardianId;
    },
    async listAnswerCounts() {
      const { questions } = await server.call(admin, 'getSurveyResults', { postId });
      return questions[0]!.options.map(({ answerCount }) => answerCount);
    },
  };
}

test.each([0, 21])('a survey of %i questions is refused', async (questionCount) => {
  await expect(createSurvey({ questions: Array(questionCount).fill(OTHER_QUESTION) })).rejects.toMatchObject({
    field: 'questions',
    issue: { code: 'listSize', min: 1, max: 20 },
  });
});

test('a survey of 20 questions keeps their order', async () => {
  const questions = Array.from({ length: 20 }, (_, index) => ({
    ...OTHER_QUESTION,
    text: `Pytanie ${index}`,
  }));
  const { guardian, postId } = await createSurvey({ questions });

  expect(await server.call(guardian, 'getPost', { postId })).toMatchObject({ questions });
});

test('a repeated option is refused', async () => {
  await expect(
    createSurvey({ questions: [{ text: 'Obóz?', options: ['Tak', ' Tak'] }] }),
  ).rejects.toMatchObject({
    field: 'questions[0].options[1]',
    issue: { code: 'duplicate' },
  });
});

test('results count the answers to each option', async () => {
  const { admin, groupA, groupB, postId, sendAnswer } = await createSurvey();
  await sendAnswer(groupA.guardian, 0);
  await sendAnswer(groupA.teacher, 0);
  await sendAnswer(groupB.guardian, 1);

  expect(await server.call(admin, 'getSurveyResults', { postId })).toMatchObject({
    respondentCount: 3,
    nonRespondentCount: 1,
    questions: [
      {
        options: [
          { text: 'Tak', answerCount: 2 },
          { text: 'Nie', answerCount: 1 },
        ],
      },
    ],
  });
});

test('the admin sees who has not answered, each person once', async () => {
  const { school, admin, groupB, guardian, postId, sendAnswer } = await createSurvey();
  await school.addMembership(groupB.guardian, 'teacher');
  await sendAnswer(guardian, 0);

  const { items } = await server.call(admin, 'listNonRespondents', { postId });

  expect(items.map(({ name }) => name)).toEqual(['Nauczyciel A', 'Nauczyciel B', 'Opiekun B']);
});

test('a second answer replaces the first', async () => {
  const { guardian, sendAnswer, listAnswerCounts } = await createSurvey();
  await sendAnswer(guardian, 0);

  await sendAnswer(guardian, 1);

  expect(await listAnswerCounts()).toEqual([0, 1]);
});

test('a person sees their own answer and no other', async () => {
  const { guardian, groupB, postId, sendAnswer } = await createSurvey();

  await sendAnswer(guardian, 1);

  expect(await server.call(guardian, 'getPost', { postId })).toMatchObject({
    isAnswered: true,
    questions: [{ optionIndex: 1 }],
  });
  expect(await server.call(groupB.guardian, 'getPost', { postId })).toMatchObject({
    isAnswered: false,
    questions: [{ optionIndex: null }],
  });
});

test('concurrent answers from both roles of one person count once', async () => {
  const { school, guardian, sendAnswer, listAnswerCounts } = await createSurvey();
  const teacher = await school.addMembership(guardian, 'teacher');

  await Promise.all([sendAnswer(guardian, 1), sendAnswer(teacher, 1), sendAnswer(guardian, 1)]);

  expect(await listAnswerCounts()).toEqual([0, 1]);
});

test('an option that does not exist is refused', async () => {
  const { guardian, sendAnswer } = await createSurvey();

  await expect(sendAnswer(guardian, 2)).rejects.toMatchObject({ field: 'answers[0].optionIndex' });
});

test('questions freeze at the first answer', async () => {
  const { guardian, sendAnswer, editSurvey } = await createSurvey();
  await sendAnswer(guardian, 0);

  await expect(editSurvey({ questions: [OTHER_QUESTION] })).rejects.toMatchObject({
    code: 'survey_questions_frozen',
  });
});

test('editing the title keeps the answers', async () => {
  const { guardian, sendAnswer, editSurvey, listAnswerCounts } = await createSurvey();
  await sendAnswer(guardian, 0);

  await editSurvey({ title: 'Obóz letni' });

  expect(await listAnswerCounts()).toEqual([1, 0]);
});

test('of a first answer and a concurrent change of questions, exactly one succeeds', async () => {
  const { guardian, sendAnswer, editSurvey } = await createSurvey();

  const results = await Promise.allSettled([
    sendAnswer(guardian, 0),
    editSurvey({ questions: [OTHER_QUESTION] }),
  ]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { status: 409 } }]);
});

test('a survey closes at the end of its last day in the school', async () => {
  const { guardian, sendAnswer } = await createSurvey({ surveyLastDate: '2027-01-10' });
  server.clock.setInstant('2027-01-10T22:59:59Z');
  await sendAnswer(guardian, 0);

  server.clock.advanceBy(1000);

  await expect(sendAnswer(guardian, 1)).rejects.toMatchObject({ code: 'survey_closed' });
});

test('the office cannot answer for a guardian with a login', async () => {
  const { admin, guardian, postId } = await createSurvey();
  const args = { ...(await buildAnswers(server, admin, postId)), guardianId: guardian.guardianId };

  await expect(server.call(admin, 'answerSurveyForGuardian', args)).rejects.toMatchObject({
    code: 'survey_guardian_has_login',
  });
});

test('a guardian who claims their record can change the answer that the office recorded', async () => {
  const { school, sendAnswer, addRecordWithAnswer, listAnswerCounts } = await createSurvey();
  const guardianId = await addRecordWithAnswer(0);
  const member = await school.addMember('guardian');
  await school.runInScope((scope) => claimGuardian(scope, guardianId, member.userId));

  await sendAnswer(member, 1);

  expect(await listAnswerCounts()).toEqual([0, 1]);
});

test("a merge keeps the guardian's own answer over the recorded one", async () => {
  const { school, guardian, sendAnswer, addRecordWithAnswer, listAnswerCounts } = await createSurvey();
  const sourceId = await addRecordWithAnswer(0);
  await sendAnswer(guardian, 1);

  await school.runInScope((scope) => transferSurveyAnswers(scope, sourceId, guardian.guardianId));

  expect(await listAnswerCounts()).toEqual([0, 1]);
});
