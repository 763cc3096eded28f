import { routes } from '@attendance/contract';
import { allowRole, authorizeGuardian } from '../../core/access/objectRules';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { authorizeAndLockTransfer, lockTransfers } from './access';
import { acceptSuggestions, assignTransfer, ignoreTransfer, reopenTransfer } from './assignTransfers';
import { importStatement } from './importStatement';
import { getTransferSummary, listTransfers } from './listTransfers';
import { previewImport } from './previewImport';
import { recordCheckedPayment } from './recordCheckedPayment';

export const bankStatementsRoutes = [
  implementMemberRoute(routes.previewStatementImport, {
    authorize: allowRole,
    handle: (context) => previewImport(context, context.upload, context.input),
  }),

  implementMemberRoute(routes.importStatement, {
    authorize: allowRole,
    handle: (context) => importStatement(context, context.upload, context.input),
  }),

  implementMemberRoute(routes.getTransferSummary, { authorize: allowRole, handle: getTransferSummary }),

  implementMemberRoute(routes.listTransfers, {
    authorize: allowRole,
    handle: (context) => listTransfers(context, context.input),
  }),

  implementMemberRoute(routes.assignTransfer, {
    authorize: authorizeAndLockTransfer,
    handle: (context, transfer) => assignTransfer(context, transfer, context.input),
  }),

  implementMemberRoute(routes.acceptTransferSuggestions, {
    authorize: (context) =>
      lockTransfers(
        context,
        context.input.assignments.map(({ transferId }) => transferId),
      ),
    handle: (context, transfers) => acceptSuggestions(context, transfers, context.input.assignments),
  }),

  implementMemberRoute(routes.ignoreTransfer, {
    authorize: authorizeAndLockTransfer,
    handle: ignoreTransfer,
  }),

  implementMemberRoute(routes.reopenTransfer, {
    authorize: authorizeAndLockTransfer,
    handle: reopenTransfer,
  }),

  implementMemberRoute(routes.recordPayment, {
    authorize: authorizeGuardian,
    handle: (context, guardian) => recordCheckedPayment(context, guardian.id, context.input),
  }),
];
