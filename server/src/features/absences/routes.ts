import { routes } from '@attendance/contract';
import { authorizeChild } from '../../core/access/objectRules';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { loadClassSummary, loadParticipation } from './access';
import { getFamilyClass } from './getFamilyClass';
import { reportAbsence, reportAbsenceRange, undoAbsence } from './reportAbsences';

export const absencesRoutes = [
  implementMemberRoute(routes.getFamilyClass, {
    authorize: (context) => loadClassSummary(context, context.params.classId),
    handle: (context, summary) => getFamilyClass(context, summary, context.input.childId),
  }),

  implementMemberRoute(routes.reportAbsence, {
    authorize: (context) => loadParticipation(context, { ...context.params, ...context.input }),
    handle: reportAbsence,
  }),

  implementMemberRoute(routes.undoAbsence, {
    authorize: (context) => loadParticipation(context, context.params),
    handle: undoAbsence,
  }),

  implementMemberRoute(routes.reportAbsenceRange, {
    authorize: authorizeChild,
    handle: (context, child) => reportAbsenceRange(context, child.id, context.input),
  }),
];
