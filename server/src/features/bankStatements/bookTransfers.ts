import { BILLING_LIMITS } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import { toInstant } from '../../core/timeZone';
import { recordPayments, type PaymentDraft } from '../billing';

export interface Booking {
  id: string;
  date: string;
  amount: number;
  title: string;
  match: { guardianId: string };
}

interface Link {
  transferId: string;
  paymentIds: string[];
}

async function attachPayments(
  { db }: SchoolScope,
  links: Link[],
  status: 'booked' | 'linked',
): Promise<void> {
  const transferIds = links.flatMap(({ transferId, paymentIds }) => paymentIds.map(() => transferId));
  const paymentIds = links.flatMap((link) => link.paymentIds);
  await sql`
    insert into transfer_payments (transfer_id, payment_id)
    select * from unnest(${transferIds}::uuid[], ${paymentIds}::uuid[])`.execute(db);
  await db
    .updateTable('bankTransfers')
    .set({ status, warning: null })
    .where(isAnyId('id', transferIds))
    .execute();
}

/** Records a payment for each transfer. The caller holds the school lock. */
export async function bookTransfers(scope: SchoolScope, bookings: Booking[]): Promise<void> {
  const pastDates = new Set(bookings.map(({ date }) => date).filter((date) => date < scope.today));
  const noonByDate = new Map(
    [...pastDates].map((date) => [date, toInstant(date, '12:00', scope.school.timeZone)]),
  );
  const drafts = bookings.map(({ date, amount, title, match }): PaymentDraft => ({
    guardianId: match.guardianId,
    amount,
    method: 'transfer',
    paidAt: noonByDate.get(date) ?? scope.now,
    note: title.slice(0, BILLING_LIMITS.noteLength).toWellFormed() || null,
  }));
  const paymentIds = await recordPayments(scope, drafts);
  const links = bookings.map(({ id }, index) => ({
    transferId: id,
    paymentIds: paymentIds.slice(index, index + 1),
  }));
  await attachPayments(scope, links, 'booked');
}

/** Marks transfers as the money behind existing payments. The caller holds the school lock. */
export function linkTransfers(scope: SchoolScope, links: Link[]): Promise<void> {
  return attachPayments(scope, links, 'linked');
}
