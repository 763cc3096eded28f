import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import type { TransferRecord } from './access';
import { hashPersonalFields } from './matching/fingerprints';

type GuardianTransfer = Pick<TransferRecord, 'date' | 'amount' | 'senderName' | 'senderAccount' | 'title'>;
type ErasableTransfer = Pick<TransferRecord, 'id' | 'senderName' | 'senderAccount' | 'title'>;

function isAssignedTo(guardianIds: readonly string[]): RawBuilder<boolean> {
  return sql`id in (
    select transfer_id from transfer_payments join payments on payments.id = payment_id
    where guardian_id = any(${guardianIds}::uuid[]))`;
}

/** An unassigned transfer without the guardian's reference may be someone else's. */
function isAttributedTo(guardianIds: readonly string[]): RawBuilder<boolean> {
  return sql`(${isAssignedTo(guardianIds)} or (${isAnyId('suggestedGuardianId', guardianIds)}
    and (status = 'ignored' or (status = 'unassigned' and match_kind = 'reference'))))`;
}

export function listGuardianTransfers({ db }: SchoolScope, guardianId: string): Promise<GuardianTransfer[]> {
  return db
    .selectFrom('bankTransfers')
    .select(['date', 'amount', 'senderName', 'senderAccount', 'title'])
    .where(isAssignedTo([guardianId]))
    .orderBy('date')
    .execute();
}

function listErasableTransfers(
  { db }: SchoolScope,
  condition: RawBuilder<boolean>,
): Promise<ErasableTransfer[]> {
  return db
    .selectFrom('bankTransfers')
    .select(['id', 'senderName', 'senderAccount', 'title'])
    .where(sql<boolean>`erased_text_hash is null and (${condition})`)
    .execute();
}

export async function eraseTransfers(
  scope: SchoolScope,
  transfers: readonly ErasableTransfer[],
): Promise<void> {
  const rows = transfers.map((transfer) => ({ id: transfer.id, ...hashPersonalFields(scope, transfer) }));
  await sql`
    update bank_transfers set sender_name = '', sender_account = null, title = '',
      erased_text_hash = "erasedTextHash", erased_account_hash = "erasedAccountHash"
    from json_to_recordset(${JSON.stringify(rows)}) as erased (id uuid, "erasedTextHash" text, "erasedAccountHash" text)
    where bank_transfers.id = erased.id`.execute(scope.db);
}

/** Erases the sender and title of the guardians' transfers and of those behind `paymentIds`. */
export async function anonymiseTransfers(
  scope: SchoolScope,
  guardianIds: readonly string[],
  paymentIds: readonly string[],
): Promise<void> {
  const condition = sql<boolean>`${isAttributedTo(guardianIds)}
    or id in (select transfer_id from transfer_payments where ${isAnyId('paymentId', paymentIds)})`;
  await eraseTransfers(scope, await listErasableTransfers(scope, condition));
  await scope.db
    .updateTable('bankTransfers')
    .set({ suggestedGuardianId: null, matchKind: null })
    .where(isAnyId('suggestedGuardianId', guardianIds))
    .execute();
}

/** Erases the sender and title of the guardians' transfers in which `isMatch` accepts either text. */
export async function anonymiseMatchingTransfers(
  scope: SchoolScope,
  guardianIds: readonly string[],
  isMatch: (text: string) => boolean,
): Promise<void> {
  const transfers = await listErasableTransfers(scope, isAttributedTo(guardianIds));
  const matchingTransfers = transfers.filter(
    ({ senderName, title }) => isMatch(senderName) || isMatch(title),
  );
  await eraseTransfers(scope, matchingTransfers);
}
