import { addDays, type ChargeTotals } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { lockSchool } from '../../../core/db/lockSchool';
import type { ChargeKind } from '../../../core/db/schema.generated';
import { publishChange } from '../../notifications';
import { applyCredit } from './allocations';

const MIN_DAYS_UNTIL_DUE = 7;

interface ChargeDraft {
  childId: string;
  kind: ChargeKind;
  amount: number;
  dueDate: string;
  groupId?: string | null;
  /** YYYY-MM. */
  month?: string;
  /** Defaults to the name of the group. */
  description?: string;
}

export interface MonthlyChargeDraft {
  childId: string;
  groupId: string;
  /** YYYY-MM. */
  month: string;
  /** After the discount. 0 waives the month in a paid group, and issues nothing in a free group. */
  amount: number;
}

export function sumCharges(charges: readonly { amount: number }[]): ChargeTotals {
  return {
    chargeCount: charges.length,
    totalAmount: charges.reduce((total, { amount }) => total + amount, 0),
  };
}

export async function issueCharges(
  scope: SchoolScope,
  drafts: readonly ChargeDraft[],
): Promise<ChargeTotals> {
  await lockSchool(scope);
  const { rows } = await sql<{ childId: string; amount: number }>`
    insert into charges (child_id, group_id, kind, month, description, amount, due_date, created_at)
    select d."childId", d."groupId", d.kind, to_date(d.month, 'YYYY-MM'),
      coalesce(d.description, groups.name, ''), d.amount, d."dueDate", ${scope.now}
    from json_to_recordset(${JSON.stringify(drafts)}) as d (
      "childId" uuid, "groupId" uuid, kind charge_kind, month text, description text, amount integer, "dueDate" date)
    left join groups on groups.id = d."groupId"
    where d.amount > 0 or groups.monthly_price > 0
    on conflict (school_id, month, child_id, group_id)
      where kind = 'monthly' and not is_cancelled_by_withdrawal do nothing
    returning child_id, amount`.execute(scope.db);
  await applyCredit(scope);
  publishChange(scope, 'billing', { childIds: rows.map(({ childId }) => childId) });
  return sumCharges(rows);
}

export function calculateDueDate(month: string, dueDay: number, today: string): string {
  const regularDate = addDays(`${month}-01`, dueDay - 1);
  const earliestDate = addDays(today, MIN_DAYS_UNTIL_DUE);
  return regularDate > earliestDate ? regularDate : earliestDate;
}

/** Skips a draft whose child, group and month have a charge, unless a withdrawal cancelled it. */
export async function issueMonthlyCharges(
  scope: SchoolScope,
  drafts: readonly MonthlyChargeDraft[],
): Promise<ChargeTotals> {
  const { dueDay } = await scope.db.selectFrom('schools').select('dueDay').executeTakeFirstOrThrow();
  return issueCharges(
    scope,
    drafts.map(({ childId, groupId, month, amount }) => {
      return {
        kind: 'monthly',
        childId,
        groupId,
        month,
        amount,
        dueDate: calculateDueDate(month, dueDay, scope.today),
      };
    }),
  );
}
