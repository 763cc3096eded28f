import type { PaymentStatus } from '@attendance/contract';

export interface ModelCharge {
  id: string;
  /** The guardians of the charge's child. */
  guardianIds: string[];
  amount: number;
  dueDate: string;
  isCancelled?: boolean;
}

export interface ModelPayment {
  id: string;
  guardianId: string;
  /** Negative for a refund. */
  amount: number;
  status: PaymentStatus;
  chargeIds: string[];
  isOnline?: boolean;
}

/** Money moved from a payment to a charge or to a refund. */
interface ModelAllocation {
  paymentId: string;
  targetId: string;
  amount: number;
}

export function sumBy<Item>(items: Item[], getAmount: (item: Item) => number) {
  return items.reduce((total, item) => total + getAmount(item), 0);
}

/** The ledger's rules in memory, with no stored totals: every figure is derived from the allocations. */
export class LedgerModel {
  readonly charges: ModelCharge[] = [];
  readonly payments: ModelPayment[] = [];
  private allocations: ModelAllocation[] = [];

  getUnpaidAmount(charge: ModelCharge) {
    return charge.isCancelled
      ? 0
      : charge.amount - this.sumAllocations(({ targetId }) => targetId === charge.id);
  }

  listOpenCharges(guardianId: string) {
    return this.charges
      .filter((charge) => charge.guardianIds.includes(guardianId) && this.getUnpaidAmount(charge) > 0)
      .toSorted((first, second) => first.dueDate.localeCompare(second.dueDate));
  }

  sumUnpaidAmounts(charges: ModelCharge[]) {
    return sumBy(charges, (charge) => this.getUnpaidAmount(charge));
  }

  getCredit(guardianId: string) {
    return sumBy(this.listPayments(guardianId), (payment) => this.getUnspentAmount(payment));
  }

  isRefunded(payment: ModelPayment) {
    return this.allocations.some(
      ({ paymentId, targetId }) =>
        paymentId === payment.id && this.payments.some(({ id }) => id === targetId),
    );
  }

  addCharge(charge: ModelCharge) {
    this.charges.push(charge);
    this.applyCredit();
  }

  cancelCharge(charge: ModelCharge) {
    charge.isCancelled = true;
    this.removeAllocations(charge.id);
  }

  settlePayment(payment: ModelPayment, status: PaymentStatus) {
    if (status === 'pending' || payment.status === 'succeeded') {
      return;
    }
    payment.status = status;
    this.coverCharges(
      payment,
      this.listOpenCharges(payment.guardianId).filter(({ id }) => payment.chargeIds.includes(id)),
    );
    this.applyCredit();
  }

  addRefund(id: string, guardianId: string, amount: number) {
    let remainingAmount = amount;
    for (const payment of this.listPayments(guardianId).toReversed()) {
      remainingAmount -= this.allocateAmount(payment, id, remainingAmount);
    }
    this.payments.push({ id, guardianId, amount: -amount, status: 'succeeded', chargeIds: [] });
  }

  voidPayment(payment: ModelPayment) {
    payment.status = 'voided';
    this.removeAllocations(payment.id);
  }

  private listPayments(guardianId: string) {
    return this.payments.filter((payment) => payment.guardianId === guardianId);
  }

  private sumAllocations(isIncluded: (allocation: ModelAllocation) => boolean) {
    return sumBy(this.allocations.filter(isIncluded), ({ amount }) => amount);
  }

  private getUnspentAmount({ id, amount, status }: ModelPayment) {
    return status === 'succeeded' && amount > 0
      ? amount - this.sumAllocations(({ paymentId }) => paymentId === id)
      : 0;
  }

  private allocateAmount(payment: ModelPayment, targetId: string, maxAmount: number) {
    const amount = Math.min(maxAmount, this.getUnspentAmount(payment));
    if (amount > 0) {
      this.allocations.push({ paymentId: payment.id, targetId, amount });
    }
    return amount;
  }

  private coverCharges(payment: ModelPayment, charges: ModelCharge[]) {
    for (const charge of charges) {
      this.allocateAmount(payment, charge.id, this.getUnpaidAmount(charge));
    }
  }

  private applyCredit() {
    for (const payment of this.payments) {
      this.coverCharges(payment, this.listOpenCharges(payment.guardianId));
    }
  }

  private removeAllocations(id: string) {
    this.allocations = this.allocations.filter(
      ({ paymentId, targetId }) => paymentId !== id && targetId !== id,
    );
    this.applyCredit();
  }
}
