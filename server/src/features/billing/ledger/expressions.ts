import { sql, type RawBuilder } from 'kysely';

// Statuses are literals, not parameters, so that prepared statements can use the partial indexes.
export const isOpenCharge = sql<boolean>`charges.status = 'open'`;
export const isSucceededPayment = sql<boolean>`payments.status = 'succeeded'`;

export const unpaidAmount = sql<number>`(charges.amount - charges.paid_amount)`;

export function isOverdueCharge(today: string): RawBuilder<boolean> {
  return sql`(${isOpenCharge} and charges.due_date < ${today})`;
}

/** Matches the charges of all children linked to the guardian. */
export function isGuardianCharge(guardianId: string): RawBuilder<boolean> {
  return sql`(charges.child_id = any(array(select child_id from child_guardians where guardian_id = ${guardianId})))`;
}

/** Sums `amount` over the rows that match `condition`. The sum of no rows is 0. */
export function sumAmounts(
  amount: RawBuilder<number>,
  condition: RawBuilder<boolean> = sql`true`,
): RawBuilder<number> {
  return sql`coalesce(sum(${amount}) filter (where ${condition}), 0)`;
}
