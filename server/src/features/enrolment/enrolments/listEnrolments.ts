import type { ChildEnrolment, EnrolmentOptions } from '@attendance/contract';
import { sql } from 'kysely';
import type { MemberScope } from '../../../core/access/memberScope';
import { canAccessChild } from '../../../core/access/objectRules';
import { isAnyId, selectActiveEnrolments } from '../../../core/db/queryHelpers';
import { selectGroupSummaries } from '../../groups';
import { canWithdrawChild } from '../access';
import { listOpenGroups } from '../requests/listOpenGroups';
import { selectChildRequests } from '../requests/selectChildRequests';

function listActiveEnrolments(scope: MemberScope, childIds: string[]): Promise<ChildEnrolment[]> {
  return scope.db
    .selectFrom(selectActiveEnrolments(scope.today).as('e'))
    .innerJoin('children', 'children.id', 'e.childId')
    .innerJoin(selectGroupSummaries(scope).as('summary'), 'summary.id', 'e.groupId')
    .select([
      'e.id',
      'e.childId',
      'e.groupId',
      'e.firstDate',
      'e.lastDate',
      'e.discountPercent',
      'e.discountAmount',
    ])
    .select([
      'summary.name as groupName',
      'summary.teacherName',
      'summary.weeklyTimes',
      'summary.monthlyPrice',
    ])
    .select([
      'children.name as childName',
      canWithdrawChild(scope).as('canWithdraw'),
      sql<boolean>`exists (
        select from enrolments where id = e.previous_enrolment_id and is_release_pending and last_date >= ${scope.today}
      )`.as('isScheduledMove'),
    ])
    .where(isAnyId('e.childId', childIds))
    .orderBy('children.name')
    .orderBy('e.firstDate')
    .orderBy('summary.name')
    .execute();
}

export async function listEnrolmentsAndRequests(
  scope: MemberScope,
  childIds: string[],
): Promise<Pick<EnrolmentOptions, 'enrolments' | 'requests'>> {
  return {
    enrolments: await listActiveEnrolments(scope, childIds),
    requests: await selectChildRequests(scope).where(isAnyId('children.id', childIds)).execute(),
  };
}

export async function getEnrolmentOptions(scope: MemberScope): Promise<EnrolmentOptions> {
  const children = await scope.db
    .selectFrom('children')
    .select(['id', 'name'])
    .where(canAccessChild(scope))
    .where('archivedAt', 'is', null)
    .orderBy('name')
    .execute();
  const childIds = children.map(({ id }) => id);
  return {
    children,
    groups: await listOpenGroups(scope),
    ...(await listEnrolmentsAndRequests(scope, childIds)),
  };
}
