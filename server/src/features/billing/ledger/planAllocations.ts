/** A payment with money left over, paired with an open charge of one of its payer's children. */
export interface AllocationCandidate {
  paymentId: string;
  creditAmount: number;
  chargeId: string;
  unpaidAmount: number;
  /** True when the payer selected the charge. */
  isNamed: boolean;
}

export interface Allocation {
  paymentId: string;
  chargeId: string;
  amount: number;
}

/** Covers the charges that the payments in `newPaymentIds` name, then follows the order of `candidates`. */
export function planAllocations(
  candidates: AllocationCandidate[],
  newPaymentIds: ReadonlySet<string>,
): Allocation[] {
  const namedCandidates = candidates.filter(
    ({ isNamed, paymentId }) => isNamed && newPaymentIds.has(paymentId),
  );
  const creditByPaymentId = new Map<string, number>();
  const unpaidByChargeId = new Map<string, number>();
  const allocations: Allocation[] = [];
  for (const candidate of [...namedCandidates, ...candidates]) {
    const { paymentId, chargeId } = candidate;
    const creditAmount = creditByPaymentId.get(paymentId) ?? candidate.creditAmount;
    const unpaidAmount = unpaidByChargeId.get(chargeId) ?? candidate.unpaidAmount;
    const amount = Math.min(creditAmount, unpaidAmount);
    if (amount > 0) {
      allocations.push({ paymentId, chargeId, amount });
      creditByPaymentId.set(paymentId, creditAmount - amount);
      unpaidByChargeId.set(chargeId, unpaidAmount - amount);
    }
  }
  return allocations;
}
