import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { TransferRecord } from './access';

type GuardianTransfer = Pick<TransferRecord, 'date' | 'amount' | 'senderName' | 'senderAccount' | 'title'>;

function isAssignedTo(guardianIds: readonly string[]): RawBuilder<boolean> {
  return sql`id in (
    select transfer_id from transfer_payments join payments on payments.id = payment_id
    where guardian_id = any(${guardianIds}::uuid[]))`;
}

export function listGuardianTransfers({ db }: SchoolScope, guardianId: string): Promise<GuardianTransfer[]> {
  return db
    .selectFrom('bankTransfers')
    .select(['date', 'amount', 'senderName', 'senderAccount', 'title'])
    .where(isAssignedTo([guardianId]))
    .orderBy('date')
    .execute();
}

/**
 * Erases the sender and title of the guardians' transfers and of those behind `paymentIds`. An
 * unassigned transfer without their reference may be someone else's, so it keeps its text.
 */
export async function anonymiseTransfers(
  { db }: SchoolScope,
  guardianIds: readonly string[],
  paymentIds: readonly string[],
): Promise<void> {
  const isSuggested = sql<boolean>`suggested_guardian_id = any(${guardianIds}::uuid[])`;
  const isErased = sql<boolean>`${isAssignedTo(guardianIds)}
    or id in (select transfer_id from transfer_payments where payment_id = any(${paymentIds}::uuid[]))
    or (${isSuggested} and (status = 'ignored' or (status = 'unassigned' and match_kind = 'reference')))`;
  await db
    .updateTable('bankTransfers')
    .set({ senderName: '', senderAccount: null, title: '' })
    .where(isErased)
    .execute();
  await db
    .updateTable('bankTransfers')
    .set({ suggestedGuardianId: null, matchKind: null })
    .where(isSuggested)
    .execute();
}
