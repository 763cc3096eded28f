import { routes } from '@attendance/contract';
import { authorizeChild } from '../../core/access/objectRules';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { reconcileChildAttendance } from '../../features/attendance';
import {
  approveRequest,
  approveRequests,
  authorizeEnrolment,
  authorizeRequest,
  authorizeRequestList,
  cancelScheduledMove,
  moveEnrolment,
  placeChild,
  withdrawEnrolment,
} from '../../features/enrolment';
import { countUninvitedFamilies } from '../../features/families';
import { cancelUnusedMakeups } from '../../features/makeups';

/** Each of these changes class rosters, so it also updates absence reports and make-ups. */
export const enrolmentChangesRoutes = [
  implementMemberRoute(routes.approveRequest, {
    authorize: authorizeRequest,
    handle: async (context, request) => {
      const childIds = await approveRequest(context, request, context.input);
      await reconcileChildAttendance(context, childIds);
      return { uninvitedCount: await countUninvitedFamilies(context, childIds) };
    },
  }),

  implementMemberRoute(routes.approveRequests, {
    authorize: authorizeRequestList,
    handle: async (context, requests) => {
      const { childIds, ...counts } = await approveRequests(context, requests);
      await reconcileChildAttendance(context, childIds);
      return { ...counts, uninvitedCount: await countUninvitedFamilies(context, childIds) };
    },
  }),

  implementMemberRoute(routes.placeChild, {
    authorize: authorizeChild,
    handle: async (context, child) => {
      await placeChild(context, child.id, context.input);
      await reconcileChildAttendance(context, [child.id]);
    },
  }),

  implementMemberRoute(routes.withdrawEnrolment, {
    authorize: authorizeEnrolment,
    handle: async (context, enrolment) => {
      if (await withdrawEnrolment(context, enrolment)) {
        await cancelUnusedMakeups(context, enrolment.childId, enrolment.groupId);
        await reconcileChildAttendance(context, [enrolment.childId]);
      }
    },
  }),

  implementMemberRoute(routes.moveEnrolment, {
    authorize: authorizeEnrolment,
    handle: async (context, enrolment) => {
      await moveEnrolment(context, enrolment, context.input);
      await reconcileChildAttendance(context, [enrolment.childId]);
    },
  }),

  implementMemberRoute(routes.cancelScheduledMove, {
    authorize: authorizeEnrolment,
    handle: async (context, enrolment) => {
      await cancelScheduledMove(context, enrolment);
      await reconcileChildAttendance(context, [enrolment.childId]);
    },
  }),
];
