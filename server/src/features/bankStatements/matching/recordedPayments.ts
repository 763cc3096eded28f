import { addDays, countDaysBetween, type RecordedPayment } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { toInstant } from '../../../core/timeZone';
import { MultiMap } from './MultiMap';

export interface RecordedEntry extends RecordedPayment {
  /** One payment, or all that a guardian made on one day. */
  paymentIds: string[];
}

interface AttributedTransfer {
  date: string;
  amount: number;
  match: { guardianId: string } | null;
}

type EntryRow = RecordedEntry & { payerId: string; amount: number };

// The office records a transfer when a parent shows its confirmation, or weeks later under that day's date.
const MAX_DAYS_BEFORE_TRANSFER = 7;
const MAX_DAYS_AFTER_TRANSFER = 45;

/** Loads the manual payments of `payerIds` and their co-guardians that no transfer accounts for. */
async function loadEntries(
  { db, school }: SchoolScope,
  payerIds: string[],
  firstDate: string,
): Promise<EntryRow[]> {
  const { rows } = await sql<EntryRow>`
    with relatives as (
      select id as payer_id, id as guardian_id from unnest(${payerIds}::uuid[]) as id
      union
      select own.guardian_id, other.guardian_id
      from child_guardians own join child_guardians other using (child_id)
      where own.guardian_id = any(${payerIds}::uuid[])
    ), entries as (
      select r.payer_id, p.guardian_id, p.method, p.date, sum(p.amount) as amount, array_agg(p.id) as payment_ids
      from relatives r
      join (select *, (listed_at at time zone ${school.timeZone})::date as date from payments) p using (guardian_id)
      where p.status = 'succeeded' and p.method in ('cash', 'transfer') and p.amount > 0
        and p.listed_at >= ${toInstant(firstDate, '00:00', school.timeZone)}
        and not exists (select from transfer_payments where payment_id = p.id)
      group by r.payer_id, p.guardian_id, p.method, p.date, rollup (p.id)
      having p.id is not null or count(*) > 1
    )
    select *, (select name from guardians where id = entries.guardian_id) as guardian_name
    from entries
    order by method = 'cash', cardinality(payment_ids), payment_ids`.execute(db);
  return rows;
}

/** Pairs transfers one-to-one with manual payments of the same family and amount, nearest dates first. */
export async function findRecordedEntries<Transfer extends AttributedTransfer>(
  scope: SchoolScope,
  transfers: readonly Transfer[],
): Promise<Map<Transfer, RecordedEntry>> {
  const entriesByTransfer = new Map<Transfer, RecordedEntry>();
  const payerIds = [...new Set(transfers.flatMap(({ match }) => match?.guardianId ?? []))];
  const [firstDate] = transfers.map(({ date }) => date).sort();
  if (!firstDate || payerIds.length === 0) {
    return entriesByTransfer;
  }

  const entriesByKey = new MultiMap<RecordedEntry>();
  for (const entry of await loadEntries(scope, payerIds, addDays(firstDate, -MAX_DAYS_BEFORE_TRANSFER))) {
    entriesByKey.add(`${entry.payerId} ${entry.amount}`, entry);
  }
  const pairs = transfers
    .flatMap((transfer) =>
      entriesByKey
        .get(`${transfer.match?.guardianId} ${transfer.amount}`)
        .map((entry) => ({ transfer, entry, dayCount: countDaysBetween(transfer.date, entry.date) })),
    )
    .filter(({ dayCount }) => dayCount >= -MAX_DAYS_BEFORE_TRANSFER && dayCount <= MAX_DAYS_AFTER_TRANSFER)
    .sort((first, second) => Math.abs(first.dayCount) - Math.abs(second.dayCount));

  const pairedPaymentIds = new Set<string>();
  for (const { transfer, entry } of pairs) {
    if (!entriesByTransfer.has(transfer) && !entry.paymentIds.some((id) => pairedPaymentIds.has(id))) {
      entriesByTransfer.set(transfer, entry);
      entry.paymentIds.forEach((id) => pairedPaymentIds.add(id));
    }
  }
  return entriesByTransfer;
}
