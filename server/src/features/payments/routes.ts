import { routes } from '@attendance/contract';
import { requireGuardianId } from '../../core/access/memberScope';
import { allowRole } from '../../core/access/objectRules';
import {
  implementMemberRoute,
  implementPublicRoute,
  implementTwoPhaseRoute,
} from '../../core/http/implementRoute';
import { quoteOpenCharges } from '../billing';
import { listActiveAccounts } from './accounts';
import { loadOwnOnlinePayment } from './getOnlinePayment';
import { checkOperatorKeys, getOperatorSettings, retireOperatorKeys, saveOperatorKeys } from './manageKeys';
import { receiveAutopayNotification, receivePayuNotification } from './receiveNotification';
import { returnFromAutopay, returnFromPayu } from './returnPayer';
import { createPaymentRequest, startPayment } from './startPayment';

export const paymentsRoutes = [
  implementMemberRoute(routes.listAvailableOperators, {
    authorize: allowRole,
    handle: async (context) =>
      (await listActiveAccounts(context)).map(({ operator, isSandbox }) => ({ operator, isSandbox })),
  }),

  implementTwoPhaseRoute(routes.startPayment, {
    authorize: (context) =>
      quoteOpenCharges(context, {
        guardianId: requireGuardianId(context),
        chargeIds: context.input.chargeIds,
      }),
    handle: async (context, { chargeIds }) => createPaymentRequest(context, context.input, chargeIds),
    afterCommit: startPayment,
  }),

  implementMemberRoute(routes.getOnlinePayment, {
    authorize: (context) => loadOwnOnlinePayment(context, context.params.paymentId),
    handle: async (_context, payment) => payment,
  }),

  implementMemberRoute(routes.getOperatorSettings, { authorize: allowRole, handle: getOperatorSettings }),

  implementMemberRoute(routes.savePayuKeys, {
    authorize: allowRole,
    handle: (context) => {
      const { isSandbox, ...keys } = context.input;
      return saveOperatorKeys(context, { operator: 'payu', keys }, isSandbox);
    },
  }),

  implementMemberRoute(routes.saveAutopayKeys, {
    authorize: allowRole,
    handle: (context) => {
      const { isSandbox, ...keys } = context.input;
      return saveOperatorKeys(context, { operator: 'autopay', keys }, isSandbox);
    },
  }),

  implementMemberRoute(routes.removeOperatorKeys, {
    authorize: allowRole,
    handle: (context) => retireOperatorKeys(context, context.input.operator),
  }),

  implementTwoPhaseRoute(routes.checkOperatorKeys, {
    authorize: allowRole,
    handle: async ({ school, member, input }) => ({ ...input, schoolId: school.id, userId: member.userId }),
    afterCommit: checkOperatorKeys,
  }),

  implementPublicRoute(routes.receivePayuNotification, ({ upload, request }, services) =>
    receivePayuNotification(services, upload, request.headers),
  ),

  implementPublicRoute(routes.receiveAutopayNotification, ({ upload }, services) =>
    receiveAutopayNotification(services, upload),
  ),

  implementPublicRoute(routes.returnFromPayu, ({ input, reply }, services) =>
    returnFromPayu(services, input, reply),
  ),

  implementPublicRoute(routes.returnFromAutopay, ({ input, reply }, services) =>
    returnFromAutopay(services, input, reply),
  ),
];
