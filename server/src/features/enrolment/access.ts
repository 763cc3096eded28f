import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { MemberScope } from '../../core/access/memberScope';
import { canAccessChild } from '../../core/access/objectRules';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import type { Enrolments } from '../../core/db/schema.generated';
import { ApiError, requireFound } from '../../core/errors';

/** The columns that never change. Anything else must be read again under the school lock. */
export type EnrolmentKey = Pick<Selectable<Enrolments>, 'id' | 'childId' | 'groupId' | 'previousEnrolmentId'>;

export interface RequestKey {
  id: string;
  groupId: string;
}

export function canWithdrawChild({ member }: MemberScope): RawBuilder<boolean> {
  return member.role === 'admin' ? sql`true` : sql`children.primary_guardian_id = ${member.guardianId}`;
}

/** A guardian who is not the primary one can cancel only a request that they sent. */
export function canCancelRequest(scope: MemberScope): RawBuilder<boolean> {
  return sql`(${canWithdrawChild(scope)} or requested_by_user_id is not distinct from ${scope.member.userId})`;
}

function assertPrimaryGuardian(isAllowed: boolean): void {
  if (!isAllowed) {
    throw new ApiError('primary_guardian_required', "The caller is not the child's primary guardian");
  }
}

/** Loads an enrolment for the admin or the child's primary guardian. */
export async function authorizeEnrolment(
  context: MemberScope & { params: { enrolmentId: string } },
): Promise<EnrolmentKey> {
  const row = await context.db
    .selectFrom('enrolments')
    .innerJoin('children', 'children.id', 'childId')
    .select(['enrolments.id', 'childId', 'groupId', 'previousEnrolmentId'])
    .select(canWithdrawChild(context).as('isAllowed'))
    .where('enrolments.id', '=', context.params.enrolmentId)
    .where(canAccessChild(context))
    .executeTakeFirst();
  const { isAllowed, ...enrolment } = requireFound(row, 'Enrolment');
  assertPrimaryGuardian(isAllowed);
  return enrolment;
}

/** Loads a request for a member who is allowed to close it. */
export async function authorizeRequest(
  context: MemberScope & { params: { requestId: string } },
): Promise<RequestKey> {
  const row = await context.db
    .selectFrom('enrolmentRequests')
    .leftJoin('children', 'children.id', 'childId')
    .select(['enrolmentRequests.id', 'groupId', canCancelRequest(context).as('isAllowed')])
    .where('enrolmentRequests.id', '=', context.params.requestId)
    .where(canAccessChild(context))
    .executeTakeFirst();
  const { isAllowed, ...request } = requireFound(row, 'Request');
  assertPrimaryGuardian(isAllowed);
  return request;
}

/** For admin routes. Every id must belong to the school. */
export async function authorizeRequestList({
  db,
  input,
}: SchoolScope & { input: { requestIds: string[] } }): Promise<RequestKey[]> {
  const requests = await db
    .selectFrom('enrolmentRequests')
    .select(['id', 'groupId'])
    .where(isAnyId('id', input.requestIds))
    .execute();
  return requireFound(requests.length === new Set(input.requestIds).size ? requests : null, 'Request');
}
