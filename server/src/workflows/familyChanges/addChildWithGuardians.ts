import type { ChildWithGuardiansInput } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { requireFound } from '../../core/errors';
import { enrolChildren } from '../../features/enrolment';
import { addChild, resolveGuardianChoice } from '../../features/families';
import { inviteGuardians } from '../../features/invitations';

/** Only new guardians are invited, because inviting an existing one again would void their link. */
export async function addChildWithGuardians(
  scope: SchoolScope,
  input: ChildWithGuardiansInput,
): Promise<string> {
  const { guardians, sendsInvitations, groupId, issuesFirstCharge, ...child } = input;

  const guardianIds: string[] = [];
  for (const choice of guardians) {
    guardianIds.push(await resolveGuardianChoice(scope, choice));
  }
  const childId = await addChild(scope, {
    ...child,
    primaryGuardianId: requireFound(guardianIds[0], 'Guardian'),
    otherGuardianIds: guardianIds.slice(1),
  });

  if (groupId) {
    await enrolChildren(scope, [{ childId, groupId, firstCharge: issuesFirstCharge ? {} : null }]);
    await recordAuditEvent(scope, { action: 'enrolment_created', childId, groupId });
  }
  if (sendsInvitations) {
    const newGuardianIds = guardianIds.filter((id) => !guardians.some((choice) => choice.id === id));
    await inviteGuardians(scope, newGuardianIds);
  }
  return childId;
}
