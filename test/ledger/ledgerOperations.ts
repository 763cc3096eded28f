import { expect } from 'vitest';
import type { BillingScenario } from '../support/billingScenario';
import type { LedgerModel, ModelPayment } from './LedgerModel';

export interface LedgerContext {
  scenario: BillingScenario;
  model: LedgerModel;
  guardianIds: string[];
  children: { id: string; guardianIds: string[] }[];
}

/** Random values. Each operation uses those it needs; an index wraps around the list it selects from. */
interface OperationValues {
  index: number;
  chargeIndex: number | null;
  amount: number;
  dueDate: string;
  statuses: ('pending' | 'succeeded' | 'failed')[];
}

type Operation = (context: LedgerContext, values: OperationValues) => Promise<void>;

function selectItem<Item>(items: Item[], index: number | null) {
  return index === null ? undefined : items[index % items.length];
}

/** Each operation acts on both the server and the model. */
export const ledgerOperations = {
  async issueCharge({ scenario, model, children }, { index, amount, dueDate }) {
    const child = selectItem(children, index)!;
    const id = await scenario.issueCharge(amount, dueDate, child.id);
    model.addCharge({ id, guardianIds: child.guardianIds, amount, dueDate });
  },

  async cancelCharge({ scenario, model }, { index }) {
    const charge = selectItem(model.charges, index);
    if (charge) {
      await scenario.cancelCharge(charge.id);
      model.cancelCharge(charge);
    }
  },

  async recordPayment({ scenario, model, guardianIds }, { index, chargeIndex, amount }) {
    const guardianId = selectItem(guardianIds, index)!;
    const charge = selectItem(model.listOpenCharges(guardianId), chargeIndex);
    const chargeIds = charge ? [charge.id] : [];
    const id = await scenario.recordPayment(amount, { guardianId, chargeIds });
    const payment: ModelPayment = { id, guardianId, amount, chargeIds, status: 'pending' };
    model.payments.push(payment);
    model.settlePayment(payment, 'succeeded');
  },

  async startOnlinePayment({ scenario, model, guardianIds }, { index, chargeIndex }) {
    const guardianId = selectItem(guardianIds, index)!;
    const openCharges = model.listOpenCharges(guardianId);
    const chosenCharge = selectItem(openCharges, chargeIndex);
    const request = scenario.startOnlinePayment(chosenCharge ? [chosenCharge.id] : null, guardianId);
    if (openCharges.length === 0) {
      return expect(request).rejects.toMatchObject({ code: 'nothing_to_pay' });
    }
    const charges = chosenCharge ? [chosenCharge] : openCharges;
    const chargeIds = charges.map(({ id }) => id);
    model.payments.push({
      id: await request,
      guardianId,
      amount: model.sumUnpaidAmounts(charges),
      chargeIds,
      status: 'pending',
      isOnline: true,
    });
  },

  async deliverNotifications({ scenario, model }, { index, statuses }) {
    const payment = selectItem(
      model.payments.filter(({ isOnline }) => isOnline),
      index,
    );
    if (payment) {
      await Promise.all(statuses.map((status) => scenario.settlePayment(payment.id, status)));
      statuses.forEach((status) => model.settlePayment(payment, status));
    }
  },

  async recordRefund({ scenario, model, guardianIds }, { index, amount }) {
    const creditHolderIds = guardianIds.filter((id) => model.getCredit(id) > 0);
    const guardianId = selectItem(creditHolderIds, index) ?? guardianIds[0]!;
    const request = scenario.recordRefund(amount, guardianId);
    if (amount > model.getCredit(guardianId)) {
      return expect(request).rejects.toMatchObject({ code: 'refund_exceeds_credit' });
    }
    model.addRefund(await request, guardianId, amount);
  },

  async voidPayment({ scenario, model }, { index }) {
    const payment = selectItem(
      model.payments.filter(({ isOnline }) => !isOnline),
      index,
    );
    if (payment && model.isRefunded(payment)) {
      await expect(scenario.voidPayment(payment.id)).rejects.toMatchObject({
        code: 'payment_already_refunded',
      });
    } else if (payment) {
      await scenario.voidPayment(payment.id);
      model.voidPayment(payment);
    }
  },
} satisfies Record<string, Operation>;
