import type { Feature } from '../../core/feature';

export { applyCredit } from './ledger/allocations';
export { cancelChargesAfterWithdrawal, previewWithdrawalCharges } from './ledger/cancelCharges';
export { issueMonthlyCharges, type MonthlyChargeDraft } from './ledger/issueCharges';
export { lockLedger } from './ledger/lockLedger';
export { createPendingPayment, flagPendingPayments, settlePayment } from './ledger/onlinePayments';
export {
  recordOpeningBalances,
  recordPayments,
  transferGuardianPayments,
  type PaymentDraft,
} from './ledger/recordPayments';
export { voidPayments } from './ledger/voidPayments';
export { getGuardianBalance, selectArrearsTotal, selectGuardianBalance, selectRevenue } from './totals';

export const billingFeature: Feature = { routes: [] };
