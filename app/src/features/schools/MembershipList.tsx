import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useServices } from '../../services';
import { useAccount, useCaller } from '../../session/useSession';
import { Avatar } from '../../ui/Avatar';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { useSchoolsMessages } from './messages';

export function MembershipList({ onSelect }: { onSelect?: () => void }): ReactElement {
  const t = useSchoolsMessages();
  const common = useCommonMessages();
  const { session } = useServices();
  const { memberships } = useAccount();
  const { membershipId } = useCaller();
  const { openScreen } = useScreenNavigation();

  function selectRow(action: () => void): void {
    onSelect?.();
    action();
  }

  return (
    <>
      <List>
        {memberships.map(({ id, schoolName, role }) => (
          <ListRow
            key={id}
            leading={<Avatar name={schoolName} />}
            title={schoolName}
            subtitle={common(role)}
            isSelected={id === membershipId}
            onPress={() => selectRow(() => session.selectMembership(id))}
          />
        ))}
      </List>
      <List>
        <ListRow
          icon={KeyRound}
          title={common('joinWithCode')}
          onPress={() => selectRow(() => openScreen('Join'))}
        />
        <ListRow
          icon={Plus}
          title={t('createSchool')}
          onPress={() => selectRow(() => openScreen('CreateSchool'))}
        />
      </List>
    </>
  );
}
