import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { formatPhone } from '../../i18n/useFormatters';
import { useSectionLabel } from '../../navigation/sectionLabels';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useAccount, useCaller } from '../../session/useSession';
import { Avatar } from '../../ui/Avatar';
import { Button, IconButton } from '../../ui/Button';
import { HeroCard } from '../../ui/layout/Card';
import { Row, Stack } from '../../ui/layout/Stack';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/state/EmptyState';
import { Text } from '../../ui/Text';
import { useSignOut } from '../auth/useSignOut';
import { ChangePasswordDialog } from './ChangePasswordDialog';
import { useAccountMessages } from './messages';
import { PreferenceSections } from './PreferenceSections';
import { ProfileDialog } from './ProfileDialog';

function ProfileCard(): ReactElement {
  const t = useAccountMessages();
  const { displayName, email, phone } = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <HeroCard>
      <Row justify="space-between">
        <Avatar name={displayName} size={48} />
        <IconButton
          variant="highlight"
          icon={Pencil}
          label={t('editProfile')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      <Stack gap="xs">
        <Text variant="heading" color="onHero">
          {displayName}
        </Text>
        <Text variant="secondary" color="onHeroMuted">
          {phone ? `${email}\n${formatPhone(phone)}` : email}
        </Text>
      </Stack>
      {isEditing && <ProfileDialog onClose={() => setIsEditing(false)} />}
    </HeroCard>
  );
}

export function ProfileScreen(): ReactElement {
  const t = useAccountMessages();
  const getSectionLabel = useSectionLabel();
  const signOut = useSignOut();
  const { previewGuardianId } = useCaller();
  const { openScreen } = useScreenNavigation();
  const [isChangingPassword, setIsChangingPassword] = useState(false);

  if (previewGuardianId) {
    return (
      <Screen title={getSectionLabel('Profile')}>
        <EmptyState icon={EyeOff} title={t('previewTitle')} message={t('previewMessage')} />
      </Screen>
    );
  }
  return (
    <Screen title={getSectionLabel('Profile')}>
      <ProfileCard />
      <PreferenceSections />
      <List>
        <ListRow icon={LockKeyhole} title={t('changePassword')} onPress={() => setIsChangingPassword(true)} />
        <ListRow icon={MonitorSmartphone} title={t('devices')} onPress={() => openScreen('Devices')} />
        <ListRow icon={ShieldCheck} title={t('privacy')} onPress={() => openScreen('Privacy')} />
      </List>
      <Button icon={LogOut} label={t('signOut')} onPress={signOut} />
      {isChangingPassword && <ChangePasswordDialog onClose={() => setIsChangingPassword(false)} />}
    </Screen>
  );
}
