import { STATEMENT_LIMITS, type StatementOptions, type StatementPreview } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { planImport, sumAmounts, type PlannedTransfer } from './planImport';
import { readStatement } from './reading/readStatement';

function summarizeTransfers(
  plan: PlannedTransfer[],
  status: PlannedTransfer['status'],
): StatementPreview['booked'] {
  const transfers = plan.filter((transfer) => transfer.status === status);
  return {
    count: transfers.length,
    amount: sumAmounts(transfers),
    transfers: transfers.slice(0, STATEMENT_LIMITS.previewRowCount),
  };
}

export async function previewImport(
  scope: SchoolScope,
  bytes: Buffer,
  options: StatementOptions,
): Promise<StatementPreview> {
  const statement = await readStatement(scope, bytes, options);
  const plan = await planImport(scope, statement);
  return {
    layout: statement.layout,
    missingFields: statement.missingFields,
    booked: summarizeTransfers(plan, 'booked'),
    linked: summarizeTransfers(plan, 'linked'),
    unassigned: summarizeTransfers(plan, 'unassigned'),
    duplicateCount: statement.transfers.length - plan.length,
    outgoingCount: statement.outgoingCount,
    problemCount: statement.problems.length,
    problems: statement.problems.slice(0, STATEMENT_LIMITS.previewRowCount),
  };
}
