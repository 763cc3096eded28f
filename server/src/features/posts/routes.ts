import { routes } from '@attendance/contract';
import { allowRole, authorizeGuardian } from '../../core/access/objectRules';
import { ApiError, requireFound } from '../../core/errors';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { signFilePath } from '../files';
import { authorizeAndLockPost, authorizePost } from './access';
import { getAudienceSize } from './audience';
import { getPost, listEvents, listPosts } from './readPosts';
import { saveSurveyAnswers } from './surveyAnswers';
import { getSurveyResults, listNonRespondents } from './surveyResults';
import { publishPost, updatePost, withdrawPost } from './writePosts';

export const postsRoutes = [
  implementMemberRoute(routes.listPosts, {
    authorize: allowRole,
    handle: (context) => listPosts(context, context.input),
  }),

  implementMemberRoute(routes.listEvents, {
    authorize: allowRole,
    handle: (context) => listEvents(context, context.input),
  }),

  implementMemberRoute(routes.getPost, {
    authorize: (context) => getPost(context, context.params.postId),
    handle: async (_context, post) => post,
  }),

  implementMemberRoute(routes.getPostFilePath, {
    authorize: authorizePost,
    handle: async (context, post) => ({ path: signFilePath(context, requireFound(post.fileId, 'File')) }),
  }),

  implementMemberRoute(routes.getAudienceSize, {
    authorize: allowRole,
    handle: (context) => {
      const { audience, groupIds } = context.input;
      return getAudienceSize(context, { audience, groupIds: groupIds?.split(',') ?? [] });
    },
  }),

  implementMemberRoute(routes.publishPost, {
    authorize: allowRole,
    handle: (context) => publishPost(context, context.input),
  }),

  implementMemberRoute(routes.updatePost, {
    authorize: authorizeAndLockPost,
    handle: (context, post) => updatePost(context, post, context.input),
  }),

  implementMemberRoute(routes.withdrawPost, { authorize: authorizeAndLockPost, handle: withdrawPost }),

  implementMemberRoute(routes.answerSurvey, {
    authorize: authorizeAndLockPost,
    handle: (context, post) =>
      saveSurveyAnswers(context, post, { userId: context.member.userId }, context.input.answers),
  }),

  implementMemberRoute(routes.answerSurveyForGuardian, {
    authorize: async (context) => ({
      post: await authorizeAndLockPost(context),
      guardian: await authorizeGuardian(context),
    }),
    handle: async (context, { post, guardian }) => {
      if (guardian.userId) {
        throw new ApiError(
          'survey_guardian_has_login',
          `Guardian ${guardian.id} answers with their own login`,
        );
      }
      await saveSurveyAnswers(context, post, { guardianId: guardian.id }, context.input.answers);
    },
  }),

  implementMemberRoute(routes.getSurveyResults, { authorize: authorizePost, handle: getSurveyResults }),

  implementMemberRoute(routes.listNonRespondents, {
    authorize: authorizePost,
    handle: (context, post) => listNonRespondents(context, post, context.input.offset),
  }),
];
