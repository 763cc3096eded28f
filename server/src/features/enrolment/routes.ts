import { routes } from '@attendance/contract';
import { allowRole, authorizeChild, authorizeGroup } from '../../core/access/objectRules';
import { runInSchool } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { implementMemberRoute, implementPublicRoute } from '../../core/http/implementRoute';
import { previewWithdrawalCharges } from '../billing';
import { publishChange } from '../notifications';
import { authorizeEnrolment, authorizeRequest, authorizeRequestList } from './access';
import { cancelRequest, rejectRequests } from './decisions/closeRequests';
import { listRequests } from './decisions/listRequests';
import { waitlistRequests } from './decisions/waitlistRequests';
import { getEnrolmentOptions, listEnrolmentsAndRequests } from './enrolments/listEnrolments';
import { previewFirstCharge } from './enrolments/previewFirstCharge';
import { listOpenGroups } from './requests/listOpenGroups';
import { resolveEnrolmentCode, submitVisitorRequest } from './requests/publicForm';
import { submitMemberRequest } from './requests/submitRequest';

export const enrolmentRoutes = [
  implementPublicRoute(routes.getPublicEnrolmentForm, async ({ input }, services) => {
    const { schoolId, groupId } = await resolveEnrolmentCode(services, input.code);
    return runInSchool(services, schoolId, async (scope) => ({
      schoolName: scope.school.name,
      suggestedGroupId: groupId,
      groups: await listOpenGroups(scope),
    }));
  }),

  implementPublicRoute(routes.sendPublicRequest, async ({ input }, services) => {
    const { schoolId } = await resolveEnrolmentCode(services, input.code);
    return runInSchool(services, schoolId, (scope) => submitVisitorRequest(scope, input));
  }),

  implementMemberRoute(routes.getEnrolmentCode, {
    authorize: allowRole,
    handle: ({ db }) => db.selectFrom('schools').select('publicCode').executeTakeFirstOrThrow(),
  }),

  implementMemberRoute(routes.getEnrolmentOptions, { authorize: allowRole, handle: getEnrolmentOptions }),

  implementMemberRoute(routes.getChildEnrolments, {
    authorize: authorizeChild,
    handle: (context, child) => listEnrolmentsAndRequests(context, [child.id]),
  }),

  implementMemberRoute(routes.requestEnrolment, {
    authorize: authorizeChild,
    handle: (context, child) => submitMemberRequest(context, child.id, context.input.groupId),
  }),

  implementMemberRoute(routes.cancelEnrolmentRequest, { authorize: authorizeRequest, handle: cancelRequest }),

  implementMemberRoute(routes.listEnrolmentRequests, {
    authorize: allowRole,
    handle: (context) => listRequests(context, context.input),
  }),

  implementMemberRoute(routes.rejectRequests, {
    authorize: authorizeRequestList,
    handle: (context, requests) => rejectRequests(context, requests, context.input.reason),
  }),

  implementMemberRoute(routes.waitlistRequests, {
    authorize: authorizeRequestList,
    handle: waitlistRequests,
  }),

  implementMemberRoute(routes.previewFirstCharge, {
    authorize: authorizeGroup,
    handle: (context, group) => previewFirstCharge(context, { ...context.input, groupId: group.id }),
  }),

  implementMemberRoute(routes.previewWithdrawal, {
    authorize: authorizeEnrolment,
    handle: previewWithdrawalCharges,
  }),

  implementMemberRoute(routes.setEnrolmentDiscount, {
    authorize: authorizeEnrolment,
    handle: async (context, { id, childId, groupId }) => {
      await context.db.updateTable('enrolments').set(context.input).where('id', '=', id).execute();
      await recordAuditEvent(context, { action: 'discount_changed', childId, groupId });
      publishChange(context, 'enrolment', { childIds: [childId] });
    },
  }),
];
