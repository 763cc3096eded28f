import { useApiWrite } from '../../../api/useApiWrite';
import { requestConfirmation, showToast } from '../../../ui/overlay/overlayStore';
import { useGuardiansMessages } from './messages';

/** Returns a function that invites `guardianIds` or, without them, everyone not yet invited. */
export function useInviteGuardians(): (guardianIds?: string[]) => Promise<void> {
  const t = useGuardiansMessages();
  const write = useApiWrite();
  return async (guardianIds) => {
    const { invitedCount, overLimitCount } = await write('inviteGuardians', { guardianIds });
    if (overLimitCount > 0) {
      showToast(t('invitationLimitReached', { invitedCount, overLimitCount }));
    } else {
      showToast(invitedCount > 0 ? t('invitationsSent', { count: invitedCount }) : t('nobodyToInvite'));
    }
  };
}

/** Returns a function that asks for confirmation and then invites everyone not yet invited. */
export function useInviteAllGuardians(): () => Promise<void> {
  const t = useGuardiansMessages();
  const inviteGuardians = useInviteGuardians();
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('inviteAll'),
      message: t('inviteAllMessage'),
      confirmLabel: t('sendInvitations'),
    });
    if (isConfirmed) {
      await inviteGuardians();
    }
  };
}
