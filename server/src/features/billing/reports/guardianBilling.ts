import { BILLING_LIMITS, buildTransferTitle, LIMITS, type GuardianBilling } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { isGuardianCharge, isOpenCharge } from '../ledger/expressions';
import { selectCharges } from './chargeLists';
import { selectPayments } from './paymentLists';
import { selectGuardianBalance } from './totals';

function isUnsettledPayment(guardianId: string): RawBuilder<boolean> {
  return sql`payments.guardian_id = ${guardianId} and (payments.status = 'pending' or (
    payments.status = 'failed'
    and payments.entry_number = (select max(entry_number) from payments where guardian_id = ${guardianId})
    and exists (select from charges where charges.id = any(payments.charge_ids) and ${isOpenCharge})))`;
}

export async function getGuardianBilling(scope: SchoolScope, guardianId: string): Promise<GuardianBilling> {
  const openCharges = selectCharges(scope)
    .where(isGuardianCharge(guardianId))
    .where(isOpenCharge)
    .orderBy('dueDate')
    .orderBy('entryNumber')
    .limit(BILLING_LIMITS.chargeCount);
  const unsettledPayments = selectPayments(scope)
    .where(isUnsettledPayment(guardianId))
    .limit(LIMITS.pageSize);
  const { accountNumber, transferRecipient, taxId, ...billing } = await scope.db
    .selectFrom('guardians')
    .innerJoin('schools', 'schools.id', 'guardians.schoolId')
    .select([
      'guardians.name as guardianName',
      'guardians.transferReference',
      'schools.accountNumber',
      'schools.transferRecipient',
      'schools.taxId',
      jsonObjectFrom(selectGuardianBalance(scope, guardianId)).$notNull().as('balance'),
      jsonArrayFrom(openCharges).as('openCharges'),
      jsonArrayFrom(unsettledPayments).as('unsettledPayments'),
    ])
    .where('guardians.id', '=', guardianId)
    .executeTakeFirstOrThrow();
  const recipient = transferRecipient ?? scope.school.name;
  const title = buildTransferTitle(billing.transferReference, billing.guardianName);
  return { ...billing, transfer: accountNumber ? { accountNumber, recipient, taxId, title } : null };
}
