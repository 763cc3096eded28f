import type { Page, Role, SchoolMember } from '@attendance/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { SchoolScope } from '../../core/access/schoolScope';
import { FETCHED_ROW_COUNT, matchesSearch, toPage } from '../../core/db/queryHelpers';

interface MemberFilter {
  search: string | null;
  role: Role | null;
  offset: number;
}

// The condition on the lowest role keeps the hashed rows to the staff.
const IS_HIGHEST_ROLE = sql<boolean>`not exists (
  select from memberships other
  where other.user_id = memberships.user_id and other.role > memberships.role
    and other.role > 'guardian' and other.ended_at is null)`;

/** Lists admins first, then teachers, then guardians, each by name. */
export async function listMembers(
  { db }: SchoolScope,
  { search, role, offset }: MemberFilter,
): Promise<Page<SchoolMember>> {
  const pageQuery = db
    .selectFrom('memberships')
    .select(['userId', 'userName', 'role'])
    .where('endedAt', 'is', null)
    .where((eb) => (role ? eb('role', '=', role) : IS_HIGHEST_ROLE))
    .where((eb) => (search ? matchesSearch('userSearchText', search) : eb.lit(true)))
    .orderBy('role', 'desc')
    .orderBy('userName')
    .orderBy('userId')
    .limit(FETCHED_ROW_COUNT)
    .offset(offset);
  const members = await db
    .selectFrom(pageQuery.as('members'))
    .innerJoin('users', 'users.id', 'members.userId')
    .select((eb) => [
      'members.userId',
      'members.userName as name',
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
    .orderBy('members.role', 'desc')
    .orderBy('members.userName')
    .orderBy('members.userId')
    .execute();
  return toPage(members, offset);
}

export function listTeachers({ db }: SchoolScope): Promise<{ id: string; name: string }[]> {
  return db
    .selectFrom('memberships')
    .select(['id', 'userName as name'])
    .where('role', '=', 'teacher')
    .where('endedAt', 'is', null)
    .orderBy('userName')
    .execute();
}
