import { ROLES, type Role, type SchoolMember } from '@attendance/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery, useApiQuery } from '../../api/useApiQuery';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useSectionLabel } from '../../navigation/sectionLabels';
import { useCaller } from '../../session/useSession';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { FilterSelect } from '../../ui/controls/FilterSelect';
import { matchesSearch } from '../../ui/controls/matchesSearch';
import { SearchInput } from '../../ui/controls/SearchInput';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { PagedList } from '../../ui/list/VirtualList';
import { Screen } from '../../ui/screen/Screen';
import type { Tone } from '../../ui/theme/colors';
import { InviteStaffDialog } from '../invitations/InviteStaffDialog';
import { useInvitationsMessages } from '../invitations/messages';
import { StaffInvitationRow } from '../invitations/StaffInvitationRow';
import { MemberDialog } from './MemberDialog';
import { useMembersMessages } from './messages';

const ROLE_TONES: Record<Role, Tone> = { admin: 'accent', teacher: 'positive', guardian: 'neutral' };

function MemberRow({ member, onPress }: { member: SchoolMember; onPress: () => void }): ReactElement {
  const t = useMembersMessages();
  const common = useCommonMessages();
  const { userId } = useCaller();
  const { name, email, memberships } = member;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={member.userId === userId ? t('ownName', { name }) : name}
      subtitle={email}
      onPress={onPress}
    >
      {memberships.map(({ role }) => (
        <Badge key={role} tone={ROLE_TONES[role]} label={common(role)} />
      ))}
    </ListRow>
  );
}

function InvitationsSection({ search }: { search: string }): ReactElement | null {
  const t = useMembersMessages();
  const { data = [] } = useApiQuery('listStaffInvitations', {});
  const invitations = data.filter(({ email }) => matchesSearch(search, email));
  if (invitations.length === 0) {
    return null;
  }
  return (
    <Section title={t('invitations')}>
      <List>
        {invitations.map((invitation) => (
          <StaffInvitationRow key={invitation.id} invitation={invitation} />
        ))}
      </List>
    </Section>
  );
}

export function MembersScreen(): ReactElement {
  const t = useMembersMessages();
  const getSectionLabel = useSectionLabel();
  const invitationText = useInvitationsMessages();
  const common = useCommonMessages();
  const [search, setSearch] = useState('');
  const [role, setRole] = useState<Role | null>(null);
  const [selectedMember, setSelectedMember] = useState<SchoolMember | null>(null);
  const [isInviting, setIsInviting] = useState(false);
  const query = useApiPagedQuery('listMembers', { search, role });
  const roleOptions = ROLES.map((value) => ({ value, label: common(value) }));
  return (
    <Screen
      title={getSectionLabel('Members')}
      scrolls={false}
      primaryAction={{
        label: invitationText('inviteStaff'),
        icon: UserPlus,
        onPress: () => setIsInviting(true),
      }}
      toolbar={<SearchInput label={t('search')} onSearch={setSearch} />}
    >
      <PagedList
        query={query}
        header={
          <>
            <InvitationsSection search={search} />
            <Section
              title={t('withAccess')}
              action={
                <FilterSelect label={common('role')} options={roleOptions} value={role} onChange={setRole} />
              }
            />
          </>
        }
        getKey={(member) => member.userId}
        renderRow={(member) => <MemberRow member={member} onPress={() => setSelectedMember(member)} />}
        empty={{ icon: SearchX, title: common('noResults'), message: t('emptyMessage') }}
      />
      {selectedMember && <MemberDialog member={selectedMember} onClose={() => setSelectedMember(null)} />}
      {isInviting && <InviteStaffDialog onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
