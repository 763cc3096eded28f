import Eye from 'lucide-react-native/icons/eye';
import FileUp from 'lucide-react-native/icons/file-up';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import type { ReactElement } from 'react';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { ActionMenu } from '../../../ui/overlay/ActionMenu';
import { requestConfirmation } from '../../../ui/overlay/overlayStore';
import { useGuardiansMessages } from './messages';
import { useInviteGuardians } from './useInviteGuardians';

export function FamiliesMenu(): ReactElement {
  const t = useGuardiansMessages();
  const { openScreen } = useScreenNavigation();
  const inviteGuardians = useInviteGuardians();

  async function confirmInvitations(): Promise<void> {
    const confirmation = { title: t('inviteAll'), message: t('inviteAllMessage') };
    if (await requestConfirmation({ ...confirmation, confirmLabel: t('sendInvitations') })) {
      await inviteGuardians();
    }
  }

  return (
    <ActionMenu
      title={t('title')}
      actions={[
        { label: t('importFamilies'), icon: FileUp, onPress: () => openScreen('FamilyImport') },
        { label: t('inviteAll'), icon: MailPlus, onPress: confirmInvitations },
        { label: t('preview'), icon: Eye, onPress: () => openScreen('GuardianPreview') },
      ]}
    />
  );
}
