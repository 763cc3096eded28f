import { routes } from '@attendance/contract';
import { allowRole, loadGroup } from '../../core/access/objectRules';
import { implementTwoPhaseRoute } from '../../core/http/implementRoute';
import { createExportHandlers } from './exportedTable';
import { loadArrearsTable } from './tables/arrears';
import { loadAttendanceTable } from './tables/attendance';
import { loadChargesTable } from './tables/charges';
import { loadFamiliesTable } from './tables/families';
import { loadPaymentsTable } from './tables/payments';
import { loadSurvey, loadSurveyAnswersTable } from './tables/surveyAnswers';
import { loadTeacherHoursTable } from './tables/teacherHours';

export const exportsRoutes = [
  implementTwoPhaseRoute(routes.exportFamilies, {
    authorize: allowRole,
    ...createExportHandlers(loadFamiliesTable),
  }),

  implementTwoPhaseRoute(routes.exportAttendance, {
    authorize: (context) => (context.input.groupId ? loadGroup(context, context.input.groupId) : undefined),
    ...createExportHandlers(loadAttendanceTable),
  }),

  implementTwoPhaseRoute(routes.exportCharges, {
    authorize: allowRole,
    ...createExportHandlers(loadChargesTable),
  }),

  implementTwoPhaseRoute(routes.exportPayments, {
    authorize: allowRole,
    ...createExportHandlers(loadPaymentsTable),
  }),

  implementTwoPhaseRoute(routes.exportArrears, {
    authorize: allowRole,
    ...createExportHandlers(loadArrearsTable),
  }),

  implementTwoPhaseRoute(routes.exportSurveyAnswers, {
    authorize: (context) => loadSurvey(context, context.input.postId),
    ...createExportHandlers(loadSurveyAnswersTable),
  }),

  implementTwoPhaseRoute(routes.exportTeacherHours, {
    authorize: allowRole,
    ...createExportHandlers(loadTeacherHoursTable),
  }),
];
