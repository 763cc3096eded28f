import type { Charge, chargeFilterInput, Infer, Page } from '@attendance/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { fetchPage, fetchPageByIds, matchesSearch } from '../../../core/db/queryHelpers';
import type { DB } from '../../../core/db/schema.generated';
import { isGuardianCharge, isOverdueCharge } from '../ledger/expressions';

export function selectCharges({
  db,
  today,
}: SchoolScope): SelectQueryBuilder<DB, 'charges' | 'children', Charge> {
  return db
    .selectFrom('charges')
    .innerJoin('children', 'children.id', 'charges.childId')
    .select([
      'charges.id',
      'children.name as childName',
      'charges.kind',
      'charges.description',
      sql<string | null>`(select name from groups where groups.id = charges.group_id)`.as('groupName'),
      sql<string>`to_char(charges.listed_month, 'YYYY-MM')`.as('month'),
      'charges.amount',
      'charges.paidAmount',
      'charges.dueDate',
      'charges.status',
      isOverdueCharge(today).as('isOverdue'),
    ]);
}

export function listGuardianCharges(
  scope: SchoolScope,
  guardianId: string,
  offset: number,
): Promise<Page<Charge>> {
  const query = selectCharges(scope).where(isGuardianCharge(guardianId));
  return fetchPage(
    query.orderBy('listedMonth', 'desc').orderBy('children.name').orderBy('entryNumber', 'desc'),
    offset,
  );
}

export function listCharges(
  scope: SchoolScope,
  { month, status, groupId, search, offset }: Infer<typeof chargeFilterInput>,
): Promise<Page<Charge>> {
  let query = selectCharges(scope).where('listedMonth', '=', `${month}-01`);
  if (status) {
    query = query.where('status', '=', status);
  }
  if (groupId) {
    query = query.where('groupId', '=', groupId);
  }
  if (search) {
    query = query.where(matchesSearch('children.searchText', search));
  }
  return fetchPageByIds(query.orderBy('children.name').orderBy('entryNumber'), 'charges.id', offset);
}
