import type { Feature } from '../../core/feature';
import { postsRoutes } from './routes';

export { listLatestPosts, selectPostSummaries } from './readPosts';
export { transferSurveyAnswers } from './surveyAnswers';

export const postsFeature: Feature = { routes: postsRoutes };
