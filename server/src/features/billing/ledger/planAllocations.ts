/** A payment with money left over, and the open charges of its payer's children, oldest due first. */
export interface CreditSource {
  paymentId: string;
  creditAmount: number;
  namedChargeIds: string[];
  openCharges: { id: string; unpaidAmount: number }[];
}

export interface Allocation {
  paymentId: string;
  chargeId: string;
  amount: number;
}

/** Covers the charges that the payments in `newPaymentIds` name, then spends `sources` in order. */
export function planAllocations(sources: CreditSource[], newPaymentIds: ReadonlySet<string>): Allocation[] {
  const pairs = sources.flatMap((source) => source.openCharges.map((charge) => ({ source, charge })));
  const namedPairs = pairs.filter(
    ({ source, charge }) => newPaymentIds.has(source.paymentId) && source.namedChargeIds.includes(charge.id),
  );

  const creditByPaymentId = new Map<string, number>();
  const unpaidByChargeId = new Map<string, number>();
  const allocations: Allocation[] = [];
  for (const { source, charge } of [...namedPairs, ...pairs]) {
    const creditAmount = creditByPaymentId.get(source.paymentId) ?? source.creditAmount;
    const unpaidAmount = unpaidByChargeId.get(charge.id) ?? charge.unpaidAmount;
    const amount = Math.min(creditAmount, unpaidAmount);
    if (amount > 0) {
      allocations.push({ paymentId: source.paymentId, chargeId: charge.id, amount });
      creditByPaymentId.set(source.paymentId, creditAmount - amount);
      unpaidByChargeId.set(charge.id, unpaidAmount - amount);
    }
  }
  return allocations;
}
