import type { Feature } from '../../core/feature';
import { timetableRoutes } from './routes';

export {
  isClassInRange,
  selectChildClasses,
  selectClassSummaries,
  selectTeacherClasses,
  type ChildClassRow,
  type ClassSummaryRow,
} from './classSummaries';
export { insertSeries } from './insertClasses';

export const timetableFeature: Feature = { routes: timetableRoutes };
