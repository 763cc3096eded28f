import type { Feature } from '../../core/feature';
import { mailPaymentReminderJob } from './reminders/sendReminders';
import { billingRoutes } from './routes';

export { applyCredit } from './ledger/allocations';
export {
  cancelChargesAfterWithdrawal,
  cancelChargesOutsideGroupDates,
  previewWithdrawalCharges,
} from './ledger/cancelCharges';
export { calculateDueDate, issueMonthlyCharges, type MonthlyChargeDraft } from './ledger/issueCharges';
export {
  createPendingPayment,
  flagPendingPayments,
  quoteOpenCharges,
  settlePayment,
} from './ledger/onlinePayments';
export {
  recordOpeningBalances,
  recordPayments,
  transferGuardianPayments,
  type PaymentDraft,
} from './ledger/recordPayments';
export { runWithHashJoins } from './ledger/runWithHashJoins';
export { voidPayments } from './ledger/voidPayments';
export { recordManualPayment } from './manualPayments';
export { selectFamilyArrears } from './reports/arrears';
export { selectCharges } from './reports/chargeLists';
export { selectPayments } from './reports/paymentLists';
export {
  getGuardianBalance,
  selectArrearsTotal,
  selectGuardianBalance,
  selectRevenue,
} from './reports/totals';

export const billingFeature: Feature = { routes: billingRoutes, jobs: [mailPaymentReminderJob] };
