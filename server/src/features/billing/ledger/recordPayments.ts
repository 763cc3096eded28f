import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { lockSchool } from '../../../core/db/lockSchool';
import { requireFound } from '../../../core/errors';
import { publishChange } from '../../notifications';
import { applyCredit } from './allocations';
import { issueCharges } from './issueCharges';

export interface PaymentDraft {
  guardianId: string;
  amount: number;
  method: 'cash' | 'transfer' | 'opening_balance';
  paidAt: Date;
  /** The charges to cover first. */
  chargeIds?: readonly string[];
  note?: string | null;
  isSandbox?: boolean;
}

interface OpeningBalance {
  guardianId: string;
  childId: string;
  /** Negative: a charge of the child. Positive: credit of the guardian. */
  balance: number;
  /** The due date of the charge. Defaults to today. */
  dueDate?: string;
}

/**
 * Records money that has been received, and returns the payments' ids in the order of `drafts`.
 * A payment of a merged guardian goes to the record that replaced them.
 */
export async function recordPayments(scope: SchoolScope, drafts: readonly PaymentDraft[]): Promise<string[]> {
  const payments = drafts.map((draft) => ({ ...draft, id: randomUUID() }));
  const paymentIds = payments.map(({ id }) => id);
  await lockSchool(scope);
  await sql`
    insert into payments (id, guardian_id, amount, method, status, charge_ids, note, is_sandbox, created_at, paid_at)
    select id, (select coalesce(merged_into_id, id) from guardians where id = "guardianId"),
      amount, method, 'succeeded', coalesce("chargeIds", '{}'), note, coalesce("isSandbox", false),
      ${scope.now}, "paidAt"
    from json_to_recordset(${JSON.stringify(payments)}) as draft (
      id uuid, "guardianId" uuid, amount integer, method payment_method,
      "chargeIds" uuid[], note text, "isSandbox" boolean, "paidAt" timestamptz)`.execute(scope.db);
  await applyCredit(scope, paymentIds);
  publishChange(scope, 'billing', { guardianIds: drafts.map(({ guardianId }) => guardianId) });
  return paymentIds;
}

export async function recordPayment(scope: SchoolScope, draft: PaymentDraft): Promise<string> {
  const [paymentId] = await recordPayments(scope, [draft]);
  return requireFound(paymentId, 'Payment');
}

/** Records balances carried over from earlier books. They are not revenue. */
export async function recordOpeningBalances(
  scope: SchoolScope,
  balances: readonly OpeningBalance[],
): Promise<void> {
  const debts = balances.filter(({ balance }) => balance < 0);
  const credits = balances.filter(({ balance }) => balance > 0);
  await issueCharges(
    scope,
    debts.map(({ childId, balance, dueDate = scope.today }) => {
      return { kind: 'opening_balance', childId, amount: -balance, dueDate };
    }),
  );
  await recordPayments(
    scope,
    credits.map(({ guardianId, balance }) => {
      return { method: 'opening_balance', guardianId, amount: balance, paidAt: scope.now };
    }),
  );
}

/** For merging guardian records. Call it after the children are linked to `targetGuardianId`. */
export async function transferGuardianPayments(
  scope: SchoolScope,
  sourceGuardianId: string,
  targetGuardianId: string,
): Promise<void> {
  await lockSchool(scope);
  await scope.db
    .updateTable('payments')
    .set({ guardianId: targetGuardianId })
    .where('guardianId', '=', sourceGuardianId)
    .execute();
  await applyCredit(scope);
}
