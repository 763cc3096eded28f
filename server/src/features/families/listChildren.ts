import type { ChildSearchResult, ChildSummary, Page } from '@attendance/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { MemberScope } from '../../core/access/memberScope';
import { canAccessChild } from '../../core/access/objectRules';
import { fetchPage, matchesSearch } from '../../core/db/queryHelpers';
import type { DB } from '../../core/db/schema.generated';
import { matchesGuardianSearch } from './searchText';

/** Selects the unarchived children that the member can access, by name. */
export function selectChildSummaries(scope: MemberScope): SelectQueryBuilder<DB, 'children', ChildSummary> {
  return scope.db
    .selectFrom('children')
    .select([
      'children.id',
      'children.name',
      'children.birthDate',
      sql<string[]>`array(
        select groups.name from active_enrolments(${scope.today}) enrolments
        join groups on groups.id = enrolments.group_id
        where enrolments.child_id = children.id order by groups.name
      )`.as('groupNames'),
    ])
    .where(canAccessChild(scope))
    .where('children.archivedAt', 'is', null)
    .orderBy('children.name')
    .orderBy('children.id');
}

export function searchChildren(
  scope: MemberScope,
  search: string | null,
  offset: number,
): Promise<Page<ChildSearchResult>> {
  let query = selectChildSummaries(scope)
    .innerJoin('guardians', 'guardians.id', 'children.primaryGuardianId')
    .select(['children.primaryGuardianId', 'guardians.name as guardianName']);
  if (search) {
    query = query.where((eb) =>
      eb.or([matchesSearch('children.searchText', search), matchesGuardianSearch(search)]),
    );
  }
  return fetchPage(query, offset);
}
