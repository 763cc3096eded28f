import { ROLES, type Role, type SchoolMember } from '@attendance/contract';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { formatPhone } from '../../i18n/useFormatters';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { Button } from '../../ui/Button';
import { ContactButtons } from '../../ui/ContactButtons';
import { SwitchRow } from '../../ui/controls/SwitchRow';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { Dialog } from '../../ui/overlay/Dialog';
import { requestConfirmation } from '../../ui/overlay/overlayStore';
import { useMembersMessages, useRoleDescription } from './messages';

interface MemberDialogProps {
  member: SchoolMember;
  onClose: () => void;
}

export function MemberDialog({ member, onClose }: MemberDialogProps): ReactElement {
  const t = useMembersMessages();
  const common = useCommonMessages();
  const getRoleDescription = useRoleDescription();
  const write = useApiWrite();
  const { openScreen } = useScreenNavigation();
  const { userId, name, email, phone, guardianId } = member;
  // Local state, because a changed role can move the member out of the filtered list behind the dialog.
  const [memberships, setMemberships] = useState(member.memberships);

  async function grantRole(role: Role): Promise<void> {
    const isConfirmed =
      role !== 'admin' ||
      (await requestConfirmation({
        title: t('grantAdminTitle', { name }),
        message: getRoleDescription(role),
        confirmLabel: t('grant'),
      }));
    if (isConfirmed) {
      const { membershipId } = await write('grantRole', { userId, role });
      setMemberships((current) => [...current, { id: membershipId, role }]);
    }
  }

  async function revokeRole(membershipId: string, role: Role): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('revokeTitle', { role: common(role) }),
      message: t(`${role}Revocation`),
      confirmLabel: t('revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write('revokeRole', { membershipId });
      setMemberships((current) => current.filter(({ id }) => id !== membershipId));
    }
  }

  async function removeMember(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('removeTitle', { name }),
      message: memberships.map(({ role }) => t(`${role}Revocation`)).join('\n\n'),
      confirmLabel: t('remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write('removeMember', { userId });
      onClose();
    }
  }

  function toggleRole(role: Role): Promise<void> {
    const membership = memberships.find((candidate) => candidate.role === role);
    if (!membership) {
      return grantRole(role);
    }
    return memberships.length === 1 ? removeMember() : revokeRole(membership.id, role);
  }

  return (
    <Dialog
      title={name}
      onClose={onClose}
      footer={<Button variant="destructive" icon={UserMinus} label={t('remove')} onPress={removeMember} />}
    >
      <List>
        <ListRow
          title={email}
          subtitle={phone && formatPhone(phone)}
          actions={<ContactButtons name={name} phone={phone} email={email} />}
        />
        {guardianId !== null && (
          <ListRow
            icon={Users}
            title={t('openFamily')}
            onPress={() => {
              onClose();
              openScreen('FamilyDetail', { guardianId });
            }}
          />
        )}
      </List>
      <Section title={t('roles')}>
        <List>
          {ROLES.map((role) => (
            <SwitchRow
              key={role}
              label={common(role)}
              description={getRoleDescription(role)}
              isOn={memberships.some((membership) => membership.role === role)}
              onChange={() => toggleRole(role)}
            />
          ))}
        </List>
      </Section>
    </Dialog>
  );
}
