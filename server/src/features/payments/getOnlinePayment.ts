import type { OnlinePayment, PaymentProvider } from '@attendance/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { requireGuardianId, type MemberScope } from '../../core/access/memberScope';
import { canAccessChild } from '../../core/access/objectRules';
import { requireFound } from '../../core/errors';
import { toLocalInstant } from '../../core/timeZone';
import { selectCharges } from '../billing';

export async function loadOwnOnlinePayment(scope: MemberScope, paymentId: string): Promise<OnlinePayment> {
  const charges = selectCharges(scope)
    .where(sql<boolean>`charges.id = any(payments.charge_ids)`)
    .where(canAccessChild(scope))
    .orderBy('charges.dueDate')
    .orderBy('children.name');
  const row = await scope.db
    .selectFrom('payments')
    .leftJoin('paymentOrders', 'paymentOrders.paymentId', 'payments.id')
    .select([
      'payments.id',
      'provider as operator',
      'status',
      'amount',
      'isSandbox',
      'flag',
      'hasReturnError',
      'providerReference as reference',
      'createdAt',
      jsonArrayFrom(charges).as('charges'),
    ])
    .where('payments.id', '=', paymentId)
    .where('guardianId', '=', requireGuardianId(scope))
    .where('provider', 'is not', null)
    .$narrowType<{ operator: PaymentProvider }>()
    .executeTakeFirst();
  const { flag, hasReturnError, createdAt, ...payment } = requireFound(row, 'Payment');
  return {
    ...payment,
    isDuplicate: flag === 'duplicate',
    hasReturnError: hasReturnError ?? false,
    createdAt: toLocalInstant(createdAt, scope.school.timeZone),
  };
}
