import type { Page, Role, SchoolMember } from '@attendance/contract';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { SchoolScope } from '../../core/access/schoolScope';
import { fetchPageByIds, matchesSearch } from '../../core/db/queryHelpers';

interface MemberFilter {
  search: string | null;
  role: Role | null;
  offset: number;
}

/** Lists admins first, then teachers, then guardians, each by name. */
export function listMembers(
  { db }: SchoolScope,
  { search, role, offset }: MemberFilter,
): Promise<Page<SchoolMember>> {
  const memberQuery = db
    .selectFrom('memberships')
    .select((eb) => ['userId', eb.fn.max('role').as('highestRole')])
    .where('endedAt', 'is', null)
    .$if(role !== null, (query) => query.where('role', '=', role))
    .groupBy('userId')
    // Looking the users up in index order is faster.
    .orderBy('userId');
  const query = db
    .selectFrom(memberQuery.as('members'))
    .innerJoin('users', 'users.id', 'members.userId')
    .select((eb) => [
      'members.userId',
      'displayName as name',
      'email',
      'phone',
      eb
        .selectFrom('guardians')
        .select('guardians.id')
        .whereRef('guardians.userId', '=', 'users.id')
        .as('guardianId'),
      jsonArrayFrom(
        eb
          .selectFrom('memberships')
          .select(['memberships.id', 'role'])
          .whereRef('memberships.userId', '=', 'users.id')
          .where('endedAt', 'is', null)
          .orderBy('role', 'desc'),
      ).as('memberships'),
    ])
    .orderBy('highestRole', 'desc')
    .orderBy('displayName')
    .orderBy('users.id');
  return fetchPageByIds(
    search ? query.where(matchesSearch('users.searchText', search)) : query,
    'users.id',
    offset,
  );
}

export function listTeachers({ db }: SchoolScope): Promise<{ id: string; name: string }[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['memberships.id', 'displayName as name'])
    .where('role', '=', 'teacher')
    .where('endedAt', 'is', null)
    .orderBy('displayName')
    .execute();
}
