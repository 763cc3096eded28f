import type { GuardianSummary, Page } from '@attendance/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { fetchPage, matchesSearch } from '../../core/db/queryHelpers';
import type { DB } from '../../core/db/schema.generated';
import { matchesGuardianSearch } from './searchText';

function selectGuardianSummaries({ db }: SchoolScope): SelectQueryBuilder<DB, 'guardians', GuardianSummary> {
  return db
    .selectFrom('guardians')
    .select([
      'guardians.id',
      'guardians.name',
      'guardians.email',
      'guardians.phone',
      sql<boolean>`guardians.user_id is not null`.as('hasLogin'),
      sql<string[]>`array(
        select children.name from child_guardians join children on children.id = child_guardians.child_id
        where child_guardians.guardian_id = guardians.id
          and (children.archived_at is null or guardians.archived_at is not null)
        order by children.name
      )`.as('childNames'),
    ])
    .where('guardians.mergedIntoId', 'is', null)
    .orderBy('guardians.name')
    .orderBy('guardians.id');
}

function matchesGuardianOrChild(search: string): RawBuilder<boolean> {
  return sql`(${matchesGuardianSearch(search)} or guardians.id in (
    select child_guardians.guardian_id from children join child_guardians on child_guardians.child_id = children.id
    where ${matchesSearch('children.searchText', search)}
  ))`;
}

export function searchGuardians(
  scope: SchoolScope,
  search: string | null,
  offset: number,
): Promise<Page<GuardianSummary>> {
  const query = selectGuardianSummaries(scope).where('guardians.archivedAt', 'is', null);
  return fetchPage(search ? query.where(matchesGuardianOrChild(search)) : query, offset);
}
