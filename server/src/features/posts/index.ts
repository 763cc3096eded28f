import type { Feature } from '../../core/feature';
import { postsRoutes } from './routes';

export { selectPostSummaries } from './readPosts';
export { transferSurveyAnswers } from './surveyAnswers';

export const postsFeature: Feature = { routes: postsRoutes };
