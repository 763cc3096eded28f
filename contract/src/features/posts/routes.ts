import { object } from 'yup';
import { createDateRangeRule, field, UUID_PATTERN } from '../../core/field';
import { defineRoute, ROLES } from '../../core/route';
import { createdShape, shape } from '../../core/shape';
import { createIssue } from '../../core/validationIssue';
import {
  POST_AUDIENCES,
  POST_LIMITS,
  POST_TYPES,
  postEditInput,
  postInput,
  surveyAnswersInput,
} from './inputs';
import {
  audienceSizeShape,
  nonRespondentShape,
  postShape,
  postSummaryShape,
  schoolEventShape,
  surveyResultsShape,
} from './shapes';

export const postsErrors = {
  post_withdrawn: 409,
  survey_questions_frozen: 409,
  survey_questions_changed: 409,
  survey_closed: 409,
  survey_guardian_has_login: 409,
} as const;

const ID_WITH_COMMA_LENGTH = 37;

const commaSeparatedIdsField = field
  .text(POST_LIMITS.groupCount * ID_WITH_COMMA_LENGTH)
  .test('ids', createIssue('invalid'), (ids) => !ids || ids.split(',').every((id) => UUID_PATTERN.test(id)));

export const postsRoutes = {
  listPosts: defineRoute({
    method: 'GET',
    path: '/api/posts',
    summary: 'List the posts addressed to the member, newest first; an admin gets all',
    access: ROLES,
    input: object({ type: field.optional(field.enum(POST_TYPES)), offset: field.offset }),
    output: shape.page(postSummaryShape),
  }),
  listEvents: defineRoute({
    method: 'GET',
    path: '/api/events',
    summary: 'List up to 500 events addressed to the member, by default from 21 days ago onwards',
    access: ROLES,
    input: object({ firstDate: field.optional(field.date), lastDate: field.optional(field.date) }).test(
      createDateRangeRule('firstDate', 'lastDate'),
    ),
    output: shape.array(schoolEventShape),
  }),
  getPost: defineRoute({
    method: 'GET',
    path: '/api/posts/:postId',
    summary: "Get a post with its questions and the member's answers",
    access: ROLES,
    output: postShape,
  }),
  getPostFilePath: defineRoute({
    method: 'GET',
    path: '/api/posts/:postId/file',
    summary: "Get a signed path to a post's file",
    access: ROLES,
    output: shape.object({ path: shape.string }),
  }),
  getAudienceSize: defineRoute({
    method: 'GET',
    path: '/api/posts/audience-size',
    summary: 'Count the people that a post would reach; groupIds is comma-separated',
    access: ['admin'],
    input: object({ audience: field.enum(POST_AUDIENCES), groupIds: field.optional(commaSeparatedIdsField) }),
    output: audienceSizeShape,
  }),
  publishPost: defineRoute({
    method: 'POST',
    path: '/api/posts',
    summary: 'Publish a post and notify its audience',
    access: ['admin'],
    input: postInput,
    output: createdShape,
  }),
  updatePost: defineRoute({
    method: 'PUT',
    path: '/api/posts/:postId',
    summary: 'Edit a post and notify those whom the edit adds to its audience',
    access: ['admin'],
    input: postEditInput,
  }),
  withdrawPost: defineRoute({
    method: 'DELETE',
    path: '/api/posts/:postId',
    summary: 'Hide a post from its audience and delete its notifications',
    access: ['admin'],
  }),
  answerSurvey: defineRoute({
    method: 'PUT',
    path: '/api/posts/:postId/answers',
    summary: "Save or replace the member's answers to every question",
    access: ['guardian', 'teacher'],
    input: surveyAnswersInput,
  }),
  answerSurveyForGuardian: defineRoute({
    method: 'PUT',
    path: '/api/posts/:postId/answers/:guardianId',
    summary: 'Record the answers of a guardian without a login',
    access: ['admin'],
    input: surveyAnswersInput,
  }),
  getSurveyResults: defineRoute({
    method: 'GET',
    path: '/api/posts/:postId/results',
    summary: 'Count the answers to each option',
    access: ['admin'],
    output: surveyResultsShape,
  }),
  listNonRespondents: defineRoute({
    method: 'GET',
    path: '/api/posts/:postId/non-respondents',
    summary: "List the people in a survey's audience who have not answered",
    access: ['admin'],
    input: object({ offset: field.offset }),
    output: shape.page(nonRespondentShape),
  }),
};
