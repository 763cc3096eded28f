import { sql } from 'kysely';

// Statuses are literals, not parameters, so that prepared statements can use the partial indexes.
export const isOpenCharge = sql<boolean>`charges.status = 'open'`;
export const isSucceededPayment = sql<boolean>`payments.status = 'succeeded'`;

export const unpaidAmount = sql<number>`(charges.amount - charges.paid_amount)`;
