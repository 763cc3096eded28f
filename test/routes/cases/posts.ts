import type { postsRoutes } from '@attendance/contract';
import {
  buildAnswers,
  publishTestDocument,
  publishTestPost,
  SURVEY_VALUES,
  targetGroups,
} from '../../support/posts';
import { PRIVATE_MARKER, type RouteCases, type Scenario } from '../routeCase';

function buildPrivateValues({ group }: Scenario) {
  return { ...targetGroups(group.id), title: PRIVATE_MARKER };
}

async function publishSurvey(scenario: Scenario) {
  const values = { ...SURVEY_VALUES, ...buildPrivateValues(scenario) };
  return { postId: await publishTestPost(scenario.server, scenario.admin, values) };
}

async function publishEvent(scenario: Scenario) {
  const { server, admin, school } = scenario;
  await publishTestPost(server, admin, {
    ...buildPrivateValues(scenario),
    type: 'event',
    eventDate: school.today,
  });
  return {};
}

async function buildAnswerArgs(scenario: Scenario) {
  return buildAnswers(scenario.server, scenario.admin, (await publishSurvey(scenario)).postId);
}

export const postsCases: RouteCases<typeof postsRoutes> = {
  listPosts: { target: 'caller', buildArgs: publishEvent },
  listEvents: { target: 'caller', buildArgs: publishEvent },
  getPost: { target: 'object', buildArgs: publishSurvey },
  getPostFilePath: {
    target: 'object',
    buildArgs: async (scenario) => ({
      postId: await publishTestDocument(scenario.server, scenario.admin, buildPrivateValues(scenario)),
    }),
  },
  getAudienceSize: {
    target: 'caller',
    buildArgs: ({ group }) => ({ audience: 'groups', groupIds: group.id }),
  },
  publishPost: {
    target: 'object',
    buildArgs: (scenario) => ({ ...SURVEY_VALUES, ...buildPrivateValues(scenario) }),
  },
  updatePost: {
    target: 'object',
    buildArgs: async (scenario) => ({ ...SURVEY_VALUES, ...(await publishSurvey(scenario)) }),
  },
  withdrawPost: { target: 'object', buildArgs: publishSurvey },
  answerSurvey: { target: 'object', buildArgs: buildAnswerArgs },
  answerSurveyForGuardian: {
    target: 'object',
    buildArgs: async (scenario) => {
      const [child] = await scenario.school.addEnrolledChildren(scenario.group.id, 1);
      return { ...(await buildAnswerArgs(scenario)), guardianId: child!.primaryGuardianId };
    },
  },
  getSurveyResults: { target: 'object', buildArgs: publishSurvey },
  listNonRespondents: { target: 'object', buildArgs: publishSurvey },
};
