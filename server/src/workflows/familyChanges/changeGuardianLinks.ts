import type { GuardianLinkInput } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { applyCredit, lockLedger } from '../../features/billing';
import { addGuardianLink, removeGuardianLink, resolveGuardianChoice } from '../../features/families';
import { inviteGuardians } from '../../features/invitations';
import { publishChange } from '../../features/notifications';

// A link decides whose credit covers a charge, so it changes only under the ledger lock.

export async function linkGuardian(
  scope: SchoolScope,
  childId: string,
  { guardian, sendsInvitation }: GuardianLinkInput,
): Promise<void> {
  await lockLedger(scope);
  const guardianId = await resolveGuardianChoice(scope, guardian);
  await addGuardianLink(scope, childId, guardianId);
  await applyCredit(scope);
  if (sendsInvitation && guardian.id === null) {
    await inviteGuardians(scope, [guardianId]);
  }
  await publishChange(scope, 'enrolment', { guardianIds: [guardianId] });
}

export async function unlinkGuardian(scope: SchoolScope, childId: string, guardianId: string): Promise<void> {
  await lockLedger(scope);
  await removeGuardianLink(scope, childId, guardianId);
  await publishChange(scope, 'enrolment', { guardianIds: [guardianId] });
}
