import type { ApiResult, Infer, Page, Payment, paymentFilterInput } from '@attendance/contract';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { fetchPage, matchesSearch } from '../../../core/db/queryHelpers';
import type { DB } from '../../../core/db/schema.generated';
import { isPaymentInMonth } from './totals';

/** Selects payments, newest first. */
export function selectPayments({
  db,
  school,
}: SchoolScope): SelectQueryBuilder<DB, 'payments' | 'guardians', Payment> {
  return db
    .selectFrom('payments')
    .innerJoin('guardians', 'guardians.id', 'payments.guardianId')
    .select([
      'payments.id',
      'payments.guardianId',
      'guardians.name as guardianName',
      'payments.amount',
      'payments.method',
      'payments.status',
      'payments.provider',
      'payments.isSandbox',
      sql<string>`(payments.listed_at at time zone ${school.timeZone})::date`.as('date'),
    ])
    .orderBy('payments.listedAt', 'desc')
    .orderBy('payments.entryNumber', 'desc');
}

export function listGuardianPayments(
  scope: SchoolScope,
  guardianId: string,
  offset: number,
): Promise<Page<Payment>> {
  return fetchPage(selectPayments(scope).where('guardianId', '=', guardianId), offset);
}

export function listPayments(
  scope: SchoolScope,
  { month, search, offset }: Infer<typeof paymentFilterInput>,
): Promise<Page<Payment>> {
  const query = selectPayments(scope).where(isPaymentInMonth(scope, month));
  return fetchPage(search ? query.where(matchesSearch('guardians.searchText', search)) : query, offset);
}

export async function listFlaggedPayments(
  scope: SchoolScope,
  offset: number,
): Promise<ApiResult<'listFlaggedPayments'>> {
  const query = selectPayments(scope)
    .select('flag')
    .where('flag', 'is not', null)
    .$narrowType<{ flag: NotNull }>();
  const page = await fetchPage(query, offset);
  return { ...page, items: page.items.map(({ flag, ...payment }) => ({ flag, payment })) };
}
