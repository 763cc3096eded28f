import type { Role } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/db/database';

interface UsableJoinCode {
  schoolId: string;
  schoolName: string;
  role: Role;
  groupId: string | null;
}

export function isUsableAt(now: Date): RawBuilder<boolean> {
  return sql`(join_codes.expires_at > ${now} and coalesce(join_codes.use_count < join_codes.max_uses, true))`;
}

/** Returns undefined for an unknown, expired, revoked or used-up code. */
export function findJoinCode(
  unscopedDb: Database,
  code: string,
  now: Date,
): Promise<UsableJoinCode | undefined> {
  return unscopedDb
    .selectFrom('joinCodes')
    .innerJoin('schools', 'schools.id', 'joinCodes.schoolId')
    .select(['schoolId', 'schools.name as schoolName', 'role', 'groupId'])
    .where('code', '=', code)
    .where(isUsableAt(now))
    .executeTakeFirst();
}
