import { MARK_STATUSES, type PaymentProvider } from '@attendance/contract';
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { OperatorStandIn, StandInOrder } from '../../dev/stand-ins/OperatorStandIn';
import type { StandIns } from '../../dev/stand-ins/startStandIns';
import { CONTESTED_GROUP_CAPACITY, type SoakSchool } from './seedSoakSchool';
import { allowRefusal, type SoakClient } from './SoakClient';

export const ENROLMENT_INTERVAL_MS = 500;
const WRITE_INTERVAL_MS = 100;
const APPLICANTS_PER_GROUP = 2 * CONTESTED_GROUP_CAPACITY;
const CHARGE_AMOUNT = 20_000;
const FAILED_PAYMENT_PROBABILITY = 0.2;

type Payer = SoakSchool['payers'][number];

/** Keys of the writes that the server acknowledged. `invariants.ts` reads the same keys from the database. */
export type AcknowledgedWrites = Record<
  | 'batches'
  | 'marks'
  | 'children'
  | 'requests'
  | 'enrolments'
  | 'charges'
  | 'cashPayments'
  | 'onlinePayments',
  string[]
>;

function getCyclicItem<Item>(items: readonly Item[], index: number) {
  return items[index % items.length]!;
}

async function repeatUntil(
  deadline: number,
  intervalMs: number,
  action: (index: number) => Promise<unknown>,
) {
  for (let index = 0; Date.now() < deadline; index++) {
    await action(index);
    await sleep(intervalMs);
  }
}

export class Workload {
  readonly writes: AcknowledgedWrites = {
    batches: [],
    marks: [],
    children: [],
    requests: [],
    enrolments: [],
    charges: [],
    cashPayments: [],
    onlinePayments: [],
  };
  readonly expectedMail: { email: string; childName: string }[] = [];

  constructor(
    private readonly client: SoakClient,
    private readonly school: SoakSchool,
    private readonly standIns: StandIns,
  ) {}

  async runUntil(deadline: number) {
    const { classes, payers } = this.school;
    // The operators get disjoint payers, because a new attempt cancels the payer's pending one.
    const actions = [
      ...classes.map((soakClass) => () => this.markAttendance(soakClass)),
      (index: number) => this.payInCash(getCyclicItem(payers, index)),
      (index: number) => this.payOnline(getCyclicItem(payers, 2 * index), 'payu'),
      (index: number) => this.payOnline(getCyclicItem(payers, 2 * index + 1), 'autopay'),
    ];
    await Promise.all([
      ...actions.map((action) => repeatUntil(deadline, WRITE_INTERVAL_MS, action)),
      repeatUntil(deadline, ENROLMENT_INTERVAL_MS, (index) => this.oversubscribeGroup(index)),
    ]);
  }

  private async markAttendance({ classId, teacher, childIds }: SoakSchool['classes'][number]) {
    const batchId = randomUUID();
    const marks = childIds.map((childId) => ({
      classId,
      childId,
      status: MARK_STATUSES[randomInt(MARK_STATUSES.length)]!,
      markedAt: new Date().toISOString(),
      isAllPresent: false,
    }));
    await this.client.call(teacher, 'markAttendanceBulk', { batchId, marks });
    this.writes.batches.push(batchId);
    this.writes.marks = [
      ...this.writes.marks.filter((key) => !key.startsWith(classId)),
      ...marks.map(({ childId, status }) => `${classId} ${childId} ${status}`),
    ];
  }

  private async requestEnrolment(applicantIndex: number, groupId: string) {
    const guardian = getCyclicItem(this.school.applicants, applicantIndex);
    const childName = `Dziecko ${randomUUID()}`;
    const child = await this.client.call(guardian, 'addOwnChild', {
      name: childName,
      birthDate: '2018-05-11',
    });
    this.writes.children.push(child.id);
    await this.client.call(guardian, 'requestEnrolment', { childId: child.id, groupId });
    this.writes.requests.push(child.id);
    return { childId: child.id, childName, email: guardian.email };
  }

  /** Approves more requests at once than the group has places. */
  private async oversubscribeGroup(groupIndex: number) {
    const { admin, contestedGroups } = this.school;
    const groupId = contestedGroups[groupIndex]!.id;
    const applications = await Promise.all(
      Array.from({ length: APPLICANTS_PER_GROUP }, (_item, offset) =>
        this.requestEnrolment(groupIndex * APPLICANTS_PER_GROUP + offset, groupId),
      ),
    );
    const { items } = await this.client.call(admin, 'listEnrolmentRequests', { filter: 'open', groupId });
    await Promise.all(
      applications.map(async (application) => {
        const requestId = items.find(({ childId }) => childId === application.childId)!.id;
        const approval = this.client.call(admin, 'approveRequest', { requestId });
        if ((await allowRefusal('group_full', approval)) !== null) {
          this.writes.enrolments.push(application.childId);
          this.expectedMail.push(application);
        }
      }),
    );
  }

  private async createCharge({ childId }: Payer) {
    const { admin, today } = this.school;
    const description = randomUUID();
    const charge = { childId, description, amount: CHARGE_AMOUNT, dueDate: today };
    await this.client.call(admin, 'createCharges', { target: 'child', ...charge });
    this.writes.charges.push(description);
  }

  private async payInCash(payer: Payer) {
    const { admin, today } = this.school;
    await this.createCharge(payer);
    const payment = {
      note: randomUUID(),
      amount: randomInt(1, 1.5 * CHARGE_AMOUNT),
      date: today,
      chargeIds: [],
    };
    await this.client.call(admin, 'recordPayment', {
      guardianId: payer.guardianId,
      method: 'cash',
      ...payment,
    });
    this.writes.cashPayments.push(`${payment.note} ${payment.amount}`);
  }

  private async payOnline(payer: Payer, operator: PaymentProvider) {
    await this.createCharge(payer);
    const request = this.client.call(payer, 'startPayment', { operator, returnTarget: 'web' });
    const payment = await allowRefusal('nothing_to_pay', allowRefusal('operator_unavailable', request));
    if (!payment?.redirectUrl) {
      return;
    }
    const standIn: OperatorStandIn<StandInOrder> = this.standIns[operator];
    const order = standIn.getOrder(payment.redirectUrl);
    const isPaid = Math.random() >= FAILED_PAYMENT_PROBABILITY;
    await standIn.submitOutcome(order, isPaid ? 'succeed' : 'fail');
    this.writes.onlinePayments.push(
      `${payment.paymentId} ${order.amount} ${isPaid ? 'succeeded' : 'failed'}`,
    );
  }
}
