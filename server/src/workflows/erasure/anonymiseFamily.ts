import type { AnonymisationPreview } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { lockSchool } from '../../core/db/lockSchool';
import { getIds, isAnyId } from '../../core/db/queryHelpers';
import { ApiError } from '../../core/errors';
import { enqueueJobs } from '../../core/jobs/job';
import { getGuardianBalance } from '../../features/billing';
import { publishChange } from '../../features/notifications';
import { revokeGuardianLogins } from '../membershipChanges';
import { eraseFamilyData } from './eraseFamilyData';
import { findFamilyMembers, isFamilyRequest, type FamilyMembers } from './findFamilyMembers';
import { unlinkAccountJob } from './unlinkAccount';

async function listEnrolledChildNames({ db, today }: SchoolScope, family: FamilyMembers): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from children
    where ${isAnyId('id', getIds(family.children))} and id in (select child_id from active_enrolments(${today}))
    union
    select coalesce((select name from children where id = child_id), child_name) from enrolment_requests
    where status in ('pending', 'waitlist') and ${isFamilyRequest(family)}
    order by name`.execute(db);
  return rows.map(({ name }) => name);
}

async function listUnsettledBalances(
  scope: SchoolScope,
  { guardians }: FamilyMembers,
): Promise<AnonymisationPreview['unsettledBalances']> {
  const balances = [];
  for (const { id, name } of guardians) {
    const { balance, pendingAmount } = await getGuardianBalance(scope, id);
    balances.push({ guardianName: name, balance, pendingAmount });
  }
  return balances.filter(({ balance, pendingAmount }) => balance !== 0 || pendingAmount !== 0);
}

export async function previewAnonymisation(
  scope: SchoolScope,
  guardianId: string,
): Promise<AnonymisationPreview> {
  const family = await findFamilyMembers(scope, guardianId);
  return {
    guardianNames: [...new Set(family.guardians.map(({ name }) => name))],
    childNames: family.children.map(({ name }) => name),
    enrolledChildNames: await listEnrolledChildNames(scope, family),
    unsettledBalances: await listUnsettledBalances(scope, family),
  };
}

async function endFamilyAccess(scope: SchoolScope, { guardians }: FamilyMembers): Promise<void> {
  const { db, school } = scope;
  await revokeGuardianLogins(scope, getIds(guardians));
  const userIds = guardians.flatMap(({ userId, formerUserId }) => userId ?? formerUserId ?? []);
  await enqueueJobs(
    db,
    unlinkAccountJob,
    userIds.map((userId) => ({ schoolId: school.id, userId })),
  );
}

export async function anonymiseFamily(scope: SchoolScope, guardianId: string): Promise<void> {
  await lockSchool(scope);
  const family = await findFamilyMembers(scope, guardianId);
  // Withdrawing cancels charges, so it stays a separate decision and anonymising changes no total.
  const [name] = await listEnrolledChildNames(scope, family);
  if (name !== undefined) {
    const message = `A child of guardian ${guardianId} has an active enrolment or an open request`;
    throw new ApiError('child_is_enrolled', message, { details: { name } });
  }
  await endFamilyAccess(scope, family);
  await eraseFamilyData(scope, family);
  await recordAuditEvent(scope, { action: 'family_anonymised', guardianId });
  publishChange(scope, 'enrolment', { childIds: getIds(family.children) });
}
