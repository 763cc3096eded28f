import type { GroupDetail } from '@attendance/contract';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useSchoolTime } from '../../session/useSchoolTime';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { useGroupsMessages } from './messages';
import { ParticipantRow } from './ParticipantRow';

export function GroupChildrenSection({ group }: { group: GroupDetail }): ReactElement {
  const t = useGroupsMessages();
  const { openScreen } = useScreenNavigation();
  const today = useSchoolTime().date;
  const isOpen = group.isActive && (group.lastDate === null || group.lastDate >= today);
  const canEnrol = isOpen && group.enrolledCount < group.capacity;
  return (
    <Section
      title={t('children')}
      description={group.participants.length === 0 ? t('noParticipants') : undefined}
    >
      <List>
        {group.participants.map((participant) => (
          <ParticipantRow
            key={participant.childId}
            participant={participant}
            today={today}
            onPress={() => openScreen('ChildProfile', { childId: participant.childId })}
          />
        ))}
        {canEnrol && (
          <ListRow
            icon={Plus}
            title={t('addNewChild')}
            onPress={() => openScreen('AddChild', { groupId: group.id })}
          />
        )}
      </List>
    </Section>
  );
}
