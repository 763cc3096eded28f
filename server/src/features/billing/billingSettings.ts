import type { BillingSettings } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { publishChange } from '../notifications';

export function getBillingSettings({ db }: SchoolScope): Promise<BillingSettings> {
  return db
    .selectFrom('schools')
    .select(['accountNumber', 'transferRecipient', 'taxId', 'dueDay'])
    .executeTakeFirstOrThrow();
}

export async function updateBillingSettings(scope: SchoolScope, settings: BillingSettings): Promise<void> {
  await scope.db.updateTable('schools').set(settings).where('id', '=', scope.school.id).execute();
  await recordAuditEvent(scope, { action: 'payment_settings_changed' });
  publishChange(scope, 'billing');
}
