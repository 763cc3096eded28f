import CircleUser from 'lucide-react-native/icons/circle-user';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import School from 'lucide-react-native/icons/school';
import type { ReactElement } from 'react';
import { useSectionLabel } from '../../navigation/sectionLabels';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useAccount } from '../../session/useSession';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { useAccountMessages } from '../account/messages';
import { useSignOut } from '../auth/useSignOut';
import { JoinForm } from '../joinCodes/JoinForm';
import { useJoinSchool } from '../joinCodes/useJoinSchool';
import { MembershipList } from './MembershipList';
import { useSchoolsMessages } from './messages';

export function SchoolPickerScreen(): ReactElement {
  const t = useSchoolsMessages();
  const accountText = useAccountMessages();
  const getSectionLabel = useSectionLabel();
  const joinSchool = useJoinSchool();
  const signOut = useSignOut();
  const { email, memberships } = useAccount();
  const { openScreen } = useScreenNavigation();
  const hasMemberships = memberships.length > 0;
  return (
    <Screen title={t(hasMemberships ? 'pickerTitle' : 'firstSchoolTitle')} subtitle={email}>
      {hasMemberships ? (
        <MembershipList />
      ) : (
        <>
          <JoinForm onSubmit={joinSchool} />
          <Notice tone="neutral" icon={Mail} title={t('invitationTitle')} message={t('invitationMessage')} />
        </>
      )}
      <List>
        {!hasMemberships && (
          <ListRow icon={School} title={t('createSchool')} onPress={() => openScreen('CreateSchool')} />
        )}
        <ListRow icon={CircleUser} title={getSectionLabel('Profile')} onPress={() => openScreen('Profile')} />
        <ListRow icon={LogOut} title={accountText('signOut')} onPress={signOut} />
      </List>
    </Screen>
  );
}
