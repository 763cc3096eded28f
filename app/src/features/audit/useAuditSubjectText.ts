import type { AuditAction, AuditLogEntry } from '@attendance/contract';
import { useFormatters } from '../../i18n/useFormatters';
import { useAuditMessages } from './messages';

/** What `itemCount` counts. It counts children for an action that is not listed. */
const COUNTED_ITEMS: Partial<Record<AuditAction, 'charges' | 'payments' | 'groups' | 'rows'>> = {
  charge_created: 'charges',
  charge_cancelled: 'charges',
  monthly_billing_run: 'charges',
  payment_recorded: 'payments',
  payment_voided: 'payments',
  statement_imported: 'payments',
  season_copied: 'groups',
  data_exported: 'rows',
};

export function useAuditSubjectText(event: AuditLogEntry): string {
  const t = useAuditMessages();
  const { formatAmount } = useFormatters();
  const { action, itemCount, amount, childName } = event;
  const isBulkAction = itemCount !== null && childName === null;
  return [
    event.memberName,
    event.guardianName,
    childName,
    event.groupName,
    isBulkAction && t(COUNTED_ITEMS[action] ?? 'children', { count: itemCount }),
    amount !== null && formatAmount(amount),
  ]
    .filter(Boolean)
    .join(', ');
}
