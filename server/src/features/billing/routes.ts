import { routes } from '@attendance/contract';
import { requireGuardianId } from '../../core/access/memberScope';
import { allowRole, authorizeGuardian, loadGuardian } from '../../core/access/objectRules';
import { implementMemberRoute } from '../../core/http/implementRoute';
import { loadCharge, loadPayment } from './access';
import { getBillingSettings, updateBillingSettings } from './billingSettings';
import { cancelCharge, createSingleCharges, loadChargeTarget } from './manualCharges';
import { recordManualRefund, resolvePaymentFlag, voidManualPayment } from './manualPayments';
import { sendReminders } from './reminders/sendReminders';
import { listArrears } from './reports/arrears';
import { listCharges, listGuardianCharges } from './reports/chargeLists';
import { getChargeDetails, getPaymentDetails } from './reports/entryDetails';
import { getGuardianBilling } from './reports/guardianBilling';
import { listFlaggedPayments, listGuardianPayments, listPayments } from './reports/paymentLists';
import { listStatementEntries } from './reports/statement';
import { getBillingAlerts, getMonthTotals } from './reports/totals';

export const billingRoutes = [
  implementMemberRoute(routes.getOwnBilling, { authorize: requireGuardianId, handle: getGuardianBilling }),

  implementMemberRoute(routes.listOwnCharges, {
    authorize: requireGuardianId,
    handle: (context, guardianId) => listGuardianCharges(context, guardianId, context.input.offset),
  }),

  implementMemberRoute(routes.listOwnPayments, {
    authorize: requireGuardianId,
    handle: (context, guardianId) => listGuardianPayments(context, guardianId, context.input.offset),
  }),

  implementMemberRoute(routes.getGuardianBilling, {
    authorize: authorizeGuardian,
    handle: (context, guardian) => getGuardianBilling(context, guardian.id),
  }),

  implementMemberRoute(routes.listStatementEntries, {
    authorize: authorizeGuardian,
    handle: (context, guardian) => listStatementEntries(context, guardian.id, context.input.offset),
  }),

  implementMemberRoute(routes.recordRefund, {
    authorize: authorizeGuardian,
    handle: (context, guardian) => recordManualRefund(context, guardian.id, context.input),
  }),

  implementMemberRoute(routes.listArrears, {
    authorize: allowRole,
    handle: (context) => listArrears(context, context.input),
  }),

  implementMemberRoute(routes.sendPaymentReminders, {
    authorize: (context) =>
      context.input.guardianId ? loadGuardian(context, context.input.guardianId) : null,
    handle: (context, guardian) => sendReminders(context, guardian?.id ?? null),
  }),

  implementMemberRoute(routes.getBillingAlerts, { authorize: allowRole, handle: getBillingAlerts }),

  implementMemberRoute(routes.getMonthTotals, {
    authorize: allowRole,
    handle: (context) => getMonthTotals(context, context.input.month),
  }),

  implementMemberRoute(routes.listCharges, {
    authorize: allowRole,
    handle: (context) => listCharges(context, context.input),
  }),

  implementMemberRoute(routes.createCharges, {
    authorize: (context) => loadChargeTarget(context, context.input),
    handle: (context, target) => createSingleCharges(context, target, context.input),
  }),

  implementMemberRoute(routes.getChargeDetails, {
    authorize: (context) => loadCharge(context, context.params.chargeId),
    handle: getChargeDetails,
  }),

  implementMemberRoute(routes.cancelCharge, {
    authorize: (context) => loadCharge(context, context.params.chargeId),
    handle: (context, charge) => cancelCharge(context, charge, context.input),
  }),

  implementMemberRoute(routes.listPayments, {
    authorize: allowRole,
    handle: (context) => listPayments(context, context.input),
  }),

  implementMemberRoute(routes.listFlaggedPayments, {
    authorize: allowRole,
    handle: (context) => listFlaggedPayments(context, context.input.offset),
  }),

  implementMemberRoute(routes.getPaymentDetails, {
    authorize: (context) => loadPayment(context, context.params.paymentId),
    handle: getPaymentDetails,
  }),

  implementMemberRoute(routes.voidPayment, {
    authorize: (context) => loadPayment(context, context.params.paymentId),
    handle: (context, payment) => voidManualPayment(context, payment.id, context.input.reason),
  }),

  implementMemberRoute(routes.resolvePaymentFlag, {
    authorize: (context) => loadPayment(context, context.params.paymentId),
    handle: resolvePaymentFlag,
  }),

  implementMemberRoute(routes.getBillingSettings, { authorize: allowRole, handle: getBillingSettings }),

  implementMemberRoute(routes.updateBillingSettings, {
    authorize: allowRole,
    handle: (context) => updateBillingSettings(context, context.input),
  }),
];
