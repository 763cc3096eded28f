import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import { isAnyId } from '../../core/db/queryHelpers';
import { publishChange } from '../notifications';
import { buildExpiryColumns, getMinLastDate, NOTICE_DEADLINE } from './expressions';

interface IssueOptions {
  classIds: readonly string[];
  /** A condition on the roster row `r` and on `classes`. */
  isEntitled: RawBuilder<boolean>;
  lastDate: RawBuilder<string>;
  isGranted: boolean;
}

const WINDOW_END = sql<string>`(classes.date + groups.makeup_window_days)`;

/** A child has one make-up per missed class; a cancelled or expired one is renewed. Returns the count. */
async function issueMakeups(scope: SchoolScope, options: IssueOptions): Promise<number> {
  const { classIds, isEntitled, isGranted } = options;
  const { lastDate, expiresAt } = buildExpiryColumns(scope, options.lastDate);
  const { numAffectedRows } = await sql`
    insert into makeups (child_id, missed_class_id, last_date, expires_at, is_granted, created_at)
    select r.child_id, classes.id, ${lastDate}, ${expiresAt}, ${isGranted}, ${scope.now}
    from class_rosters r
    join classes on classes.id = r.class_id
    join groups on groups.id = classes.group_id
    where ${isAnyId('r.classId', classIds)} and not r.is_guest
      and ${isEntitled}
    order by classes.id, r.child_id
    on conflict (missed_class_id, child_id) do update
      set status = 'available', last_date = excluded.last_date, expires_at = excluded.expires_at,
        is_granted = excluded.is_granted, is_cancelled_by_presence = false, created_at = excluded.created_at
      where makeups.status in ('cancelled', 'expired')
        or (makeups.status = 'available' and makeups.expires_at <= excluded.created_at)
  `.execute(scope.db);
  return Number(numAffectedRows);
}

/** Issues the make-ups that timely reports of `classIds` earn. */
export function issueEarnedMakeups(
  scope: SchoolScope,
  childId: string,
  classIds: readonly string[],
): Promise<number> {
  const isEntitled = sql<boolean>`r.child_id = ${childId}`;
  return issueMakeups(scope, { classIds, isEntitled, lastDate: WINDOW_END, isGranted: false });
}

/** Issues the make-ups of reports that were late before `classIds` were postponed. */
export function issueMakeupsOfPostponedClasses(
  scope: SchoolScope,
  classIds: readonly string[],
): Promise<number> {
  const isEntitled = sql<boolean>`
    exists (
      select from attendance a
      where a.class_id = r.class_id and a.child_id = r.child_id
        and a.status in ('excused', 'absent') and a.reported_at <= ${NOTICE_DEADLINE})
    and not exists (select from makeups m where m.missed_class_id = r.class_id and m.child_id = r.child_id)`;
  return issueMakeups(scope, { classIds, isEntitled, lastDate: WINDOW_END, isGranted: false });
}

/** A null `childId` grants a make-up to every enrolled child. */
export async function grantMakeups(
  scope: SchoolScope,
  classId: string,
  childId: string | null,
): Promise<number> {
  await lockSchool(scope);
  const lastDate = sql<string>`greatest(${WINDOW_END}, ${getMinLastDate(scope)}::date)`;
  const isEntitled = childId === null ? sql<boolean>`true` : sql<boolean>`r.child_id = ${childId}`;
  const grantedCount = await issueMakeups(scope, {
    classIds: [classId],
    isEntitled,
    lastDate,
    isGranted: true,
  });
  publishChange(scope, 'attendance', { classIds: [classId] });
  return grantedCount;
}
