import type { GuardianLinkInput } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { applyCredit } from '../../features/billing';
import { addGuardianLink, removeGuardianLink, resolveGuardianChoice } from '../../features/families';
import { inviteGuardians } from '../../features/invitations';
import { publishChange } from '../../features/notifications';

export async function linkGuardian(
  scope: SchoolScope,
  childId: string,
  { guardian, sendsInvitation }: GuardianLinkInput,
): Promise<void> {
  const guardianId = await resolveGuardianChoice(scope, guardian);
  await addGuardianLink(scope, childId, guardianId);
  await applyCredit(scope);
  if (sendsInvitation && guardian.id === null) {
    await inviteGuardians(scope, [guardianId]);
  }
  publishChange(scope, 'enrolment', { guardianIds: [guardianId] });
}

export async function unlinkGuardian(scope: SchoolScope, childId: string, guardianId: string): Promise<void> {
  await removeGuardianLink(scope, childId, guardianId);
  publishChange(scope, 'enrolment', { guardianIds: [guardianId] });
}
