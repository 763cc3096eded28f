import type { FamilyFilter, GuardianSummary, Page } from '@attendance/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { fetchPageByIds, matchesSearch } from '../../core/db/queryHelpers';
import type { DB } from '../../core/db/schema.generated';
import { matchesGuardianSearch, type PersonSearch } from './searchText';
import { selectGuardians } from './selectGuardians';

/** A guardian who only shares the children of other guardians is listed within their families. */
const isFamilyRepresentative = sql<boolean>`(
  exists (select from children where primary_guardian_id = guardians.id)
  or not exists (select from child_guardians where guardian_id = guardians.id)
)`;

const FILTER_CONDITIONS: Record<FamilyFilter, RawBuilder<boolean>> = {
  current: sql`guardians.archived_at is null and ${isFamilyRepresentative}`,
  withoutLogin: sql`guardians.archived_at is null and guardians.user_id is null and ${isFamilyRepresentative}`,
  archived: sql`guardians.archived_at is not null`,
};

function selectGuardianSummaries(scope: SchoolScope): SelectQueryBuilder<DB, 'guardians', GuardianSummary> {
  const childNames = sql<string[]>`array(
    select children.name from child_guardians join children on children.id = child_guardians.child_id
    where child_guardians.guardian_id = guardians.id
      and (children.archived_at is null or guardians.archived_at is not null)
    order by children.name
  )`;
  return selectGuardians(scope)
    .select(childNames.as('childNames'))
    .orderBy('guardians.name')
    .orderBy('guardians.id');
}

function matchesGuardianOrChild(search: string): RawBuilder<boolean> {
  return sql`(${matchesGuardianSearch(search)} or guardians.id in (
    select child_guardians.guardian_id from children join child_guardians on child_guardians.child_id = children.id
    where ${matchesSearch('children.searchText', search)}
  ))`;
}

function matchesFamilyMember(search: string): RawBuilder<boolean> {
  return sql`(${matchesGuardianOrChild(search)} or guardians.id in (
    select (select primary_guardian_id from children where id = child_guardians.child_id) from child_guardians
    where guardian_id = any(array(select id from guardians where ${matchesGuardianSearch(search)}))
  ))`;
}

export function searchGuardians(
  scope: SchoolScope,
  { search, offset }: PersonSearch,
): Promise<Page<GuardianSummary>> {
  const query = selectGuardianSummaries(scope).where('guardians.archivedAt', 'is', null);
  return fetchPageByIds(search ? query.where(matchesGuardianOrChild(search)) : query, 'guardians.id', offset);
}

export function listFamilies(
  scope: SchoolScope,
  { search, offset }: PersonSearch,
  filter: FamilyFilter,
): Promise<Page<GuardianSummary>> {
  const query = selectGuardianSummaries(scope).where(FILTER_CONDITIONS[filter]);
  return fetchPageByIds(search ? query.where(matchesFamilyMember(search)) : query, 'guardians.id', offset);
}
