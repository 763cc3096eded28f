import type { Infer, ChargeTotals, singleChargeInput } from '@attendance/contract';
import type { Selectable } from 'kysely';
import type { MemberScope } from '../../core/access/memberScope';
import { loadChild, loadGroup } from '../../core/access/objectRules';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { lockSchool } from '../../core/db/lockSchool';
import { selectActiveEnrolments } from '../../core/db/queryHelpers';
import type { Charges } from '../../core/db/schema.generated';
import { ApiError, requireFound } from '../../core/errors';
import { cancelCharges } from './ledger/cancelCharges';
import { issueCharges } from './ledger/issueCharges';

type SingleChargeInput = Infer<typeof singleChargeInput>;
type ChargeTarget = { childId: string; groupId: null } | { childId: null; groupId: string };

export async function loadChargeTarget(scope: MemberScope, input: SingleChargeInput): Promise<ChargeTarget> {
  if (input.target === 'child') {
    const child = await loadChild(scope, requireFound(input.childId, 'Child'));
    return { childId: child.id, groupId: null };
  }
  const group = await loadGroup(scope, requireFound(input.groupId, 'Group'));
  return { childId: null, groupId: group.id };
}

async function listTargetChildren(
  { db, today }: SchoolScope,
  target: ChargeTarget,
): Promise<{ childId: string }[]> {
  if (target.childId !== null) {
    return [target];
  }
  const children = await db
    .selectFrom(selectActiveEnrolments(today).as('enrolments'))
    .select('childId')
    .distinct()
    .where('groupId', '=', target.groupId)
    .execute();
  if (children.length === 0) {
    throw new ApiError('no_children_to_charge', `Group ${target.groupId} has no active enrolments`);
  }
  return children;
}

export async function createSingleCharges(
  scope: SchoolScope,
  target: ChargeTarget,
  { description, amount, dueDate }: SingleChargeInput,
): Promise<ChargeTotals> {
  await lockSchool(scope);
  const children = await listTargetChildren(scope, target);
  const issued = await issueCharges(
    scope,
    children.map(({ childId }) => ({
      kind: 'single',
      childId,
      groupId: target.groupId,
      description,
      amount,
      dueDate,
    })),
  );
  await recordAuditEvent(scope, {
    action: 'charge_created',
    ...target,
    amount: issued.totalAmount,
    itemCount: issued.chargeCount,
  });
  return issued;
}

/** Returns the group's charges of the same month or, for a single charge, those issued with it. */
async function listGroupChargeIds({ db }: SchoolScope, charge: Selectable<Charges>): Promise<string[]> {
  let query = db
    .selectFrom('charges')
    .select('id')
    .where('listedMonth', '=', charge.listedMonth)
    .where('groupId', '=', charge.groupId)
    .where('kind', '=', charge.kind);
  if (charge.kind === 'single') {
    query = query.where('createdAt', '=', charge.createdAt).where('description', '=', charge.description);
  }
  return (await query.execute()).map(({ id }) => id);
}

export async function cancelCharge(
  scope: SchoolScope,
  charge: Selectable<Charges>,
  { appliesToGroup }: { appliesToGroup: boolean },
): Promise<void> {
  await lockSchool(scope);
  const isGroupCancellation = appliesToGroup && charge.groupId !== null;
  const chargeIds = isGroupCancellation ? await listGroupChargeIds(scope, charge) : [charge.id];
  const { chargeCount, totalAmount } = await cancelCharges(scope, chargeIds);
  if (chargeCount > 0) {
    await recordAuditEvent(scope, {
      action: 'charge_cancelled',
      childId: isGroupCancellation ? null : charge.childId,
      groupId: charge.groupId,
      amount: totalAmount,
      itemCount: chargeCount,
    });
  }
}
