import type { ApiResult, ImportedTransfer, Page, TransferFilter, TransferView } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { SchoolScope } from '../../core/access/schoolScope';
import { fetchPage, matchesSearch } from '../../core/db/queryHelpers';
import { selectPayments } from '../billing';
import { findRecordedEntries } from './matching/recordedPayments';

// Statuses are literals, so that prepared statements can use the partial index.
const VIEW_CONDITIONS: Record<TransferView, RawBuilder<boolean>> = {
  unassigned: sql`status = 'unassigned'`,
  assigned: sql`status in ('booked', 'linked')`,
  ignored: sql`status = 'ignored'`,
};

const SUGGESTION = sql<ImportedTransfer['match']>`(
  select json_build_object('guardianId', id, 'guardianName', name, 'kind', match_kind, 'childNames', array(
    select (select name from children where id = child_id) from child_guardians
    where guardian_id = guardians.id order by 1))
  from guardians
  where bank_transfers.status = 'unassigned' and id = (
    select coalesce(resolve_guardian_id(merged_into_id), id) from guardians where id = suggested_guardian_id))`;

const IS_TRANSFER_PAYMENT = sql<boolean>`payments.id = any(array(
  select payment_id from transfer_payments where transfer_id = bank_transfers.id))`;

export async function listTransfers(
  scope: SchoolScope,
  { view, search, offset }: TransferFilter,
): Promise<Page<ImportedTransfer>> {
  const query = scope.db
    .selectFrom('bankTransfers')
    .select(['id', 'date', 'amount', 'senderName', 'senderAccount', 'title', 'status', 'warning'])
    .select([
      SUGGESTION.as('match'),
      jsonArrayFrom(selectPayments(scope).where(IS_TRANSFER_PAYMENT)).as('payments'),
    ])
    .where(VIEW_CONDITIONS[view])
    .orderBy('date', 'desc')
    .orderBy('sequenceNumber');
  const page = await fetchPage(search ? query.where(matchesSearch('searchText', search)) : query, offset);
  const recordedEntries = await findRecordedEntries(scope, page.items);
  return {
    ...page,
    items: page.items.map((transfer) => ({
      ...transfer,
      recordedPayment: recordedEntries.get(transfer) ?? null,
    })),
  };
}

export function getTransferSummary({ db }: SchoolScope): Promise<ApiResult<'getTransferSummary'>> {
  return db
    .selectFrom('bankTransfers')
    .select([
      sql<number>`count(*)`.as('unassignedCount'),
      sql<number>`coalesce(sum(amount), 0)`.as('unassignedAmount'),
      sql<string | null>`(select max(date) from bank_transfers)`.as('lastDate'),
    ])
    .where(VIEW_CONDITIONS.unassigned)
    .executeTakeFirstOrThrow();
}
