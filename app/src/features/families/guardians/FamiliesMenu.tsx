import Eye from 'lucide-react-native/icons/eye';
import FileUp from 'lucide-react-native/icons/file-up';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import type { ReactElement } from 'react';
import { useSectionLabel } from '../../../navigation/sectionLabels';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { ActionMenu } from '../../../ui/overlay/ActionMenu';
import { useGuardiansMessages } from './messages';
import { useInviteAllGuardians } from './useInviteGuardians';

export function FamiliesMenu(): ReactElement {
  const t = useGuardiansMessages();
  const getSectionLabel = useSectionLabel();
  const { openScreen } = useScreenNavigation();
  const inviteAllGuardians = useInviteAllGuardians();
  return (
    <ActionMenu
      title={getSectionLabel('Families')}
      actions={[
        { label: t('importFamilies'), icon: FileUp, onPress: () => openScreen('FamilyImport') },
        { label: t('inviteAll'), icon: MailPlus, onPress: inviteAllGuardians },
        { label: t('preview'), icon: Eye, onPress: () => openScreen('GuardianPreview') },
      ]}
    />
  );
}
