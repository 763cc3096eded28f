import { addDays, countDaysBetween, type BookedTransfer, type RecordedPayment } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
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

/** Pairs each payer with themselves and with their co-guardians. */
function selectRelatives(payerIds: string[]): RawBuilder<{ payerId: string; guardianId: string }> {
  return sql`(
    select id as payer_id, id as guardian_id from unnest(${payerIds}::uuid[]) as id
    union
    select own.guardian_id, other.guardian_id
    from child_guardians own join child_guardians other using (child_id)
    where own.guardian_id = any(${payerIds}::uuid[]))`;
}

/** Loads the manual payments of `payerIds` and their co-guardians that no transfer accounts for. */
async function loadEntries(
  { db, school }: SchoolScope,
  payerIds: string[],
  firstDate: string,
): Promise<EntryRow[]> {
  const { rows } = await sql<EntryRow>`
    with entries as (
      select r.payer_id, p.guardian_id, p.method, p.date, sum(p.amount) as amount, array_agg(p.id) as payment_ids
      from ${selectRelatives(payerIds)} r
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

/** Lists each transfer with each manual entry of the same family and amount, nearest dates first. */
async function listCandidatePairs<Transfer extends AttributedTransfer>(
  scope: SchoolScope,
  transfers: readonly Transfer[],
): Promise<{ transfer: Transfer; entry: RecordedEntry }[]> {
  const payerIds = [...new Set(transfers.flatMap(({ match }) => match?.guardianId ?? []))];
  const [firstDate] = transfers.map(({ date }) => date).sort();
  if (!firstDate || payerIds.length === 0) {
    return [];
  }

  const entriesByKey = new MultiMap<RecordedEntry>();
  for (const entry of await loadEntries(scope, payerIds, addDays(firstDate, -MAX_DAYS_BEFORE_TRANSFER))) {
    entriesByKey.add(`${entry.payerId} ${entry.amount}`, entry);
  }
  return transfers
    .flatMap((transfer) =>
      entriesByKey
        .get(`${transfer.match?.guardianId} ${transfer.amount}`)
        .map((entry) => ({ transfer, entry, dayCount: countDaysBetween(transfer.date, entry.date) })),
    )
    .filter(({ dayCount }) => dayCount >= -MAX_DAYS_BEFORE_TRANSFER && dayCount <= MAX_DAYS_AFTER_TRANSFER)
    .sort((first, second) => Math.abs(first.dayCount) - Math.abs(second.dayCount));
}

/** Pairs transfers one-to-one with the manual entries that may be the same money. */
export async function findRecordedEntries<Transfer extends AttributedTransfer>(
  scope: SchoolScope,
  transfers: readonly Transfer[],
): Promise<Map<Transfer, RecordedEntry>> {
  const entriesByTransfer = new Map<Transfer, RecordedEntry>();
  const pairedPaymentIds = new Set<string>();
  for (const { transfer, entry } of await listCandidatePairs(scope, transfers)) {
    if (!entriesByTransfer.has(transfer) && !entry.paymentIds.some((id) => pairedPaymentIds.has(id))) {
      entriesByTransfer.set(transfer, entry);
      entry.paymentIds.forEach((id) => pairedPaymentIds.add(id));
    }
  }
  return entriesByTransfer;
}

/** Finds a transfer that is already in the ledger and may be the same money as the manual payment. */
export async function findBookedTransfer(
  scope: SchoolScope,
  paymentId: string,
): Promise<BookedTransfer | undefined> {
  const { db } = scope;
  const { guardianId } = await db
    .selectFrom('payments')
    .select('guardianId')
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();
  const { rows } = await sql<BookedTransfer & { payerId: string }>`
    select t.date, t.amount, t.sender_name, t.title, guardian_id as payer_id
    from ${selectRelatives([guardianId])} r
    join payments using (guardian_id)
    join transfer_payments on payment_id = payments.id
    join bank_transfers t on t.id = transfer_id`.execute(db);
  const transfers = rows.map(({ payerId, ...details }) => ({
    ...details,
    details,
    match: { guardianId: payerId },
  }));
  const pairs = await listCandidatePairs(scope, transfers);
  return pairs.find(({ entry }) => entry.paymentIds.includes(paymentId))?.transfer.details;
}
