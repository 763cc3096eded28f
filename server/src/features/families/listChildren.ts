import type { ChildSearchResult, ChildSummary, Page } from '@attendance/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { fetchPageByIds, matchesSearch } from '../../core/db/queryHelpers';
import type { DB } from '../../core/db/schema.generated';
import { matchesGuardianSearch, type PersonSearch } from './searchText';

type ChildSummaryQuery = SelectQueryBuilder<DB, 'children', ChildSummary>;

function selectChildSummaries({ db, today }: SchoolScope): ChildSummaryQuery {
  return db
    .selectFrom('children')
    .select([
      'children.id',
      'children.name',
      'children.birthDate',
      sql<boolean>`children.archived_at is not null`.as('isArchived'),
      sql<string[]>`array(
        select distinct groups.name from active_enrolments(${today}) enrolments
        join groups on groups.id = enrolments.group_id
        where enrolments.child_id = children.id order by groups.name
      )`.as('groupNames'),
    ])
    .orderBy('children.name')
    .orderBy('children.id');
}

/** Selects every child linked to the guardian, archived ones included. */
export function selectLinkedChildren(scope: SchoolScope, guardianId: string): ChildSummaryQuery {
  const childIds = scope.db
    .selectFrom('childGuardians')
    .select('childId')
    .where('guardianId', '=', guardianId);
  return selectChildSummaries(scope).where('children.id', 'in', childIds);
}

export function selectCurrentChildren(scope: SchoolScope, guardianId: string): ChildSummaryQuery {
  return selectLinkedChildren(scope, guardianId).where('children.archivedAt', 'is', null);
}

export function searchChildren(
  scope: SchoolScope,
  { search, offset }: PersonSearch,
): Promise<Page<ChildSearchResult>> {
  let query = selectChildSummaries(scope)
    .innerJoin('guardians', 'guardians.id', 'children.primaryGuardianId')
    .select(['children.primaryGuardianId', 'guardians.name as guardianName'])
    .where('children.archivedAt', 'is', null);
  if (search) {
    query = query.where((eb) =>
      eb.or([matchesSearch('children.searchText', search), matchesGuardianSearch(search)]),
    );
  }
  return fetchPageByIds(query, 'children.id', offset);
}
