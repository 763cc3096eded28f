import { addDays, addMonths, countDaysBetween, getMonth } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../server/src/core/access/schoolScope';
import { toInstant } from '../../server/src/core/timeZone';
import { recordPayments, type PaymentDraft } from '../../server/src/features/billing';
import { runMonthlyBilling } from '../../server/src/features/tuition';
import type { DemoSchool } from './demoSchool';

const MONTH_OFFSETS = [-2, -1, 0];

/** By family index: the share of each month's charges that the family has paid. Others pay in full. */
const PAID_SHARES: Record<number, number[]> = {
  3: [0, 0, 0],
  8: [1, 0, 0],
  14: [0.5, 0, 0],
  19: [1, 1, 0],
  22: [1, 0.5, 0],
  27: [1, 1, 1.5],
  31: [1, 0, 0],
  35: [1, 1, 0],
  41: [1, 1, 0],
  48: [1, 1, 0],
  52: [1, 1, 0],
};

/** Returns the scope at 09:00 on `date`, or unchanged when that is still to come. */
function backdateScope(scope: SchoolScope, date: string): SchoolScope {
  const now = toInstant(date, '09:00', scope.school.timeZone);
  return now < scope.now ? { ...scope, now, today: date } : scope;
}

async function seedMonth(scope: SchoolScope, demo: DemoSchool, monthOffset: number): Promise<void> {
  const month = addMonths(getMonth(scope.today), monthOffset);
  const monthStart = `${month}-01`;
  await runMonthlyBilling(backdateScope(scope, monthStart), { month, groupId: null });

  const families = await scope.db
    .selectFrom('charges')
    .innerJoin('groups', 'groups.id', 'charges.groupId')
    .innerJoin('children', 'children.id', 'charges.childId')
    .innerJoin('guardians', 'guardians.id', 'children.primaryGuardianId')
    .select([
      'guardians.id as guardianId',
      'guardians.userId',
      sql<number>`sum(amount)`.as('amount'),
      sql<string[]>`array_agg(charges.id)`.as('chargeIds'),
    ])
    .where('month', '=', monthStart)
    // Zosia's current month is the demo guardian's only open charge.
    .$if(monthOffset === 0, (query) => query.where('childId', '!=', demo.childIds.zosia))
    .groupBy('guardians.id')
    // Families of the new group come last, so that an index means the same family in every month.
    .orderBy(sql`min(groups.first_date)`)
    .orderBy('guardians.name')
    .execute();
  const paymentDayCount = Math.min(10, countDaysBetween(monthStart, scope.today) + 1);
  const payments = families.map(({ guardianId, userId, amount, chargeIds }, index): PaymentDraft => {
    const shares = userId === null ? PAID_SHARES[index] : undefined;
    return {
      guardianId,
      chargeIds,
      amount: amount * (shares?.[MONTH_OFFSETS.indexOf(monthOffset)] ?? 1),
      method: index % 4 === 1 ? 'cash' : 'transfer',
      paidAt: backdateScope(scope, addDays(monthStart, index % paymentDayCount)).now,
    };
  });
  await recordPayments(
    scope,
    payments.filter(({ amount }) => amount > 0),
  );
}

export function seedBilling(demo: DemoSchool): Promise<void> {
  return demo.school.runInScope(async (scope) => {
    // Both numbers have valid checksums. The account's bank code is not assigned to any bank.
    await scope.db
      .updateTable('schools')
      .set({ accountNumber: '94000000001234567890123456', taxId: '1234563218' })
      .execute();
    await scope.db
      .updateTable('enrolments')
      .set({ discountPercent: 10 })
      .where('childId', '=', demo.childIds.jan)
      .execute();
    for (const monthOffset of MONTH_OFFSETS) {
      await seedMonth(scope, demo, monthOffset);
    }
  });
}
