import type { ChildRequest } from '@attendance/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { MemberScope } from '../../../core/access/memberScope';
import { canAccessChild } from '../../../core/access/objectRules';
import type { DB } from '../../../core/db/schema.generated';
import { canCancelRequest } from '../access';
import { isOffered, isOpenRequest, waitingListPosition } from './expressions';

/** Selects the open requests of the children that the member can access, oldest first. */
export function selectChildRequests(
  scope: MemberScope,
): SelectQueryBuilder<DB, 'enrolmentRequests' | 'children' | 'groups', ChildRequest> {
  return scope.db
    .selectFrom('enrolmentRequests')
    .innerJoin('children', 'children.id', 'enrolmentRequests.childId')
    .innerJoin('groups', 'groups.id', 'enrolmentRequests.groupId')
    .select([
      'enrolmentRequests.id',
      'children.id as childId',
      'children.name as childName',
      'groups.id as groupId',
      'groups.name as groupName',
      sql<ChildRequest['status']>`enrolment_requests.status`.as('status'),
      waitingListPosition.as('position'),
      isOffered.as('isOffered'),
      canCancelRequest(scope).as('canCancel'),
    ])
    .where(isOpenRequest)
    .where(canAccessChild(scope))
    .orderBy('enrolmentRequests.sequenceNumber');
}
