export interface CreditHolder {
  /** Less than the sum of the payments' unallocated amounts when the guardian has had a refund. */
  creditAmount: number;
  /** Oldest first. */
  payments: { id: string; unallocatedAmount: number; chargeIds: string[] }[];
  /** The open charges of the guardian's children, oldest due first. Guardians can share a charge. */
  charges: { id: string; unpaidAmount: number }[];
}

export interface Allocation {
  paymentId: string;
  chargeId: string;
  amount: number;
}

/** Covers the charges that the payments in `newPaymentIds` name, then each holder's oldest charges. */
export function planAllocations(holders: CreditHolder[], newPaymentIds: ReadonlySet<string>): Allocation[] {
  const candidates = holders.flatMap((holder) =>
    holder.payments.flatMap((payment) =>
      holder.charges.map((charge) => {
        const isNamed = newPaymentIds.has(payment.id) && payment.chargeIds.includes(charge.id);
        return { holder, payment, charge, isNamed };
      }),
    ),
  );
  const orderedCandidates = [
    ...candidates.filter(({ isNamed }) => isNamed),
    ...candidates.filter(({ isNamed }) => !isNamed),
  ];

  const creditAmounts = new Map<CreditHolder, number>();
  const unallocatedAmounts = new Map<string, number>();
  const unpaidAmounts = new Map<string, number>();
  const allocations: Allocation[] = [];
  for (const { holder, payment, charge } of orderedCandidates) {
    const creditAmount = creditAmounts.get(holder) ?? holder.creditAmount;
    const unallocatedAmount = unallocatedAmounts.get(payment.id) ?? payment.unallocatedAmount;
    const unpaidAmount = unpaidAmounts.get(charge.id) ?? charge.unpaidAmount;
    const amount = Math.min(creditAmount, unallocatedAmount, unpaidAmount);
    if (amount > 0) {
      allocations.push({ paymentId: payment.id, chargeId: charge.id, amount });
      creditAmounts.set(holder, creditAmount - amount);
      unallocatedAmounts.set(payment.id, unallocatedAmount - amount);
      unpaidAmounts.set(charge.id, unpaidAmount - amount);
    }
  }
  return allocations;
}
