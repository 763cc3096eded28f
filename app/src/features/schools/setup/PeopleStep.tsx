import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useApiWrite } from '../../../api/useApiWrite';
import { useAccount, useMembership } from '../../../session/useSession';
import { Avatar } from '../../../ui/Avatar';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/layout/Section';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { InviteStaffDialog } from '../../invitations/InviteStaffDialog';
import { StaffInvitationRow } from '../../invitations/StaffInvitationRow';
import { JoinCodeRow } from '../../joinCodes/JoinCodeRow';
import { useSetupMessages } from './messages';
import { OwnGroupsDialog } from './OwnGroupsDialog';
import { StepScreen, type StepProps } from './StepScreen';

const CODE_ROLES = ['guardian', 'teacher'] as const;

/** When exactly one group lacks a teacher, it is the default for an invitation or a teacher's code. */
function useOnlyUnassignedGroupId(): string | undefined {
  const { data: groups = [] } = useApiQuery('listGroups', {});
  const unassignedGroups = groups.filter(({ teacherId }) => teacherId === null);
  return unassignedGroups.length === 1 ? unassignedGroups[0]?.id : undefined;
}

function TeachersSection(): ReactElement {
  const t = useSetupMessages();
  const groupId = useOnlyUnassignedGroupId();
  const { memberships } = useAccount();
  const { schoolId } = useMembership();
  const { data: teachers = [] } = useApiQuery('listTeachers', {});
  const { data: invitations = [] } = useApiQuery('listStaffInvitations', {});
  const [dialog, setDialog] = useState<'invite' | 'ownGroups' | null>(null);
  const isTeacher = memberships.some(
    (membership) => membership.schoolId === schoolId && membership.role === 'teacher',
  );
  return (
    <Section title={t('teachers')}>
      <List>
        {teachers.map(({ id, name }) => (
          <ListRow key={id} leading={<Avatar name={name} size={32} />} title={name} />
        ))}
        {invitations.map((invitation) => (
          <StaffInvitationRow key={invitation.id} invitation={invitation} />
        ))}
        <ListRow icon={MailPlus} title={t('inviteTeacher')} onPress={() => setDialog('invite')} />
        {!isTeacher && (
          <ListRow icon={GraduationCap} title={t('teachToo')} onPress={() => setDialog('ownGroups')} />
        )}
      </List>
      {dialog === 'invite' && <InviteStaffDialog defaultGroupId={groupId} onClose={() => setDialog(null)} />}
      {dialog === 'ownGroups' && <OwnGroupsDialog onClose={() => setDialog(null)} />}
    </Section>
  );
}

function JoinCodesSection(): ReactElement {
  const t = useSetupMessages();
  const write = useApiWrite();
  const groupId = useOnlyUnassignedGroupId();
  const joinCodes = useApiQuery('listJoinCodes', {}).data?.items ?? [];
  const rolesWithoutCode = CODE_ROLES.filter((role) => !joinCodes.some((joinCode) => joinCode.role === role));
  return (
    <Section title={t('joinCodes')}>
      <List>
        {joinCodes.map((joinCode) => (
          <JoinCodeRow key={joinCode.id} joinCode={joinCode} />
        ))}
        {rolesWithoutCode.map((role) => (
          <ListRow
            key={role}
            icon={Plus}
            title={t(`${role}CodeAction`)}
            onPress={() => write('createJoinCode', { role, groupId: role === 'teacher' ? groupId : null })}
          />
        ))}
      </List>
    </Section>
  );
}

export function PeopleStep({ onNext, onPrevious }: StepProps): ReactElement {
  const t = useSetupMessages();
  return (
    <StepScreen
      step="people"
      onPrevious={onPrevious}
      nextButton={<Button variant="filled" label={t('finish')} onPress={onNext} />}
    >
      <TeachersSection />
      <JoinCodesSection />
    </StepScreen>
  );
}
