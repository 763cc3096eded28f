import type { ApiResult, StatementImportInput } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { lockSchool } from '../../core/db/lockSchool';
import { ApiError } from '../../core/errors';
import { bookTransfers, linkTransfers } from './bookTransfers';
import { eraseTransfers } from './personalData';
import { planImport, sumAmounts, type PlannedTransfer } from './planImport';
import { readStatement } from './reading/readStatement';

async function insertTransfers(
  { db }: SchoolScope,
  transfers: PlannedTransfer[],
  layout: string,
): Promise<void> {
  await sql`
    insert into bank_transfers (id, date, amount, sender_name, sender_account, title, transaction_id, balance,
      layout, suggested_guardian_id, match_kind, warning)
    select id, date, amount, "senderName", "senderAccount", title, "transactionId", balance,
      ${layout}, (match->>'guardianId')::uuid, (match->>'kind')::transfer_match_kind, warning
    from json_to_recordset(${JSON.stringify(transfers)}) as transfer (
      id uuid, date date, amount integer, "senderName" text, "senderAccount" text, title text,
      "transactionId" text, balance bigint, match json, warning transfer_warning)`.execute(db);
}

function deferTransfers(plan: PlannedTransfer[], deferredRows: string | null): PlannedTransfer[] {
  const rowNumbers = new Set(deferredRows?.split(',').map(Number));
  return plan.map((transfer) =>
    rowNumbers.has(transfer.rowNumber)
      ? { ...transfer, status: 'unassigned', warning: transfer.warning ?? 'deferred' }
      : transfer,
  );
}

export async function importStatement(
  scope: SchoolScope,
  bytes: Buffer,
  { deferredRows, ...options }: StatementImportInput,
): Promise<ApiResult<'importStatement'>> {
  const statement = await readStatement(scope, bytes, options);
  if (statement.missingFields.length > 0) {
    throw new ApiError(
      'statement_columns_missing',
      `No column is assigned to: ${statement.missingFields.join(', ')}`,
    );
  }
  if (options.columns) {
    await scope.db.updateTable('schools').set({ statementColumns: statement.columns }).execute();
  }

  // The plan is made under the lock, so it sees the transfers of a concurrent import.
  await lockSchool(scope);
  const plan = deferTransfers(await planImport(scope, statement), deferredRows);
  const bookings = plan.flatMap(({ status, match, ...transfer }) =>
    status === 'booked' && match ? [{ ...transfer, match }] : [],
  );
  const links = plan.flatMap(({ id, status, recordedPayment }) =>
    status === 'linked' && recordedPayment
      ? [{ transferId: id, paymentIds: recordedPayment.paymentIds }]
      : [],
  );
  const bookedAmount = sumAmounts(bookings);

  if (plan.length > 0) {
    await insertTransfers(scope, plan, statement.columns);
    await eraseTransfers(
      scope,
      plan.filter(({ hasErasedSender }) => hasErasedSender),
    );
    await linkTransfers(scope, links);
    await bookTransfers(scope, bookings);
    await recordAuditEvent(scope, {
      action: 'statement_imported',
      amount: bookedAmount,
      itemCount: bookings.length,
    });
  }
  return {
    bookedCount: bookings.length,
    bookedAmount,
    linkedCount: links.length,
    unassignedCount: plan.length - bookings.length - links.length,
    problemCount: statement.problems.length,
  };
}
