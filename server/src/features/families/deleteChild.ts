import { sql, type Selectable } from 'kysely';
import type { MemberScope } from '../../core/access/memberScope';
import type { SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import type { Children } from '../../core/db/schema.generated';
import { ApiError } from '../../core/errors';
import { reloadChild } from './currentRecords';

function isAdminOrPrimaryGuardian({ member }: MemberScope, child: Selectable<Children>): boolean {
  return member.role === 'admin' || member.guardianId === child.primaryGuardianId;
}

/** Attendance and make-ups exist only for a child who has had an enrolment. */
async function hasHistory({ db }: SchoolScope, childId: string): Promise<boolean> {
  const { rows } = await sql`
    select id from enrolments where child_id = ${childId}
    union all select id from enrolment_requests where child_id = ${childId}
    union all select id from charges where child_id = ${childId}
    limit 1`.execute(db);
  return rows.length > 0;
}

export async function canDeleteChild(scope: MemberScope, child: Selectable<Children>): Promise<boolean> {
  return isAdminOrPrimaryGuardian(scope, child) && !(await hasHistory(scope, child.id));
}

export async function deleteChild(scope: MemberScope, childId: string): Promise<void> {
  await lockSchool(scope);
  const child = await reloadChild(scope, childId);
  if (!isAdminOrPrimaryGuardian(scope, child)) {
    throw new ApiError('forbidden', 'Only the primary guardian or an admin can delete a child');
  }
  if (await hasHistory(scope, childId)) {
    throw new ApiError('child_has_history', `Child ${childId} has enrolments, requests or charges`);
  }
  await scope.db.deleteFrom('children').where('id', '=', childId).execute();
}
