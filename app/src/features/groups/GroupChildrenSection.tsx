import type { GroupDetail } from '@attendance/contract';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useSchoolTime } from '../../session/useSchoolTime';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { PlacementDialog } from '../enrolment/enrolments/PlacementDialog';
import { ChildPickerDialog } from '../families/ChildPickerDialog';
import { useGroupsMessages } from './messages';
import { ParticipantRow } from './ParticipantRow';

export function GroupChildrenSection({ group }: { group: GroupDetail }): ReactElement {
  const t = useGroupsMessages();
  const { openScreen } = useScreenNavigation();
  const today = useSchoolTime().date;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedChildId, setSelectedChildId] = useState<string | null>(null);
  const isOpen = group.isActive && (group.lastDate === null || group.lastDate >= today);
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
            details={participant.guardians[0]?.name}
            onPress={() => openScreen('ChildProfile', { childId: participant.childId })}
          />
        ))}
        {isOpen && <ListRow icon={Search} title={t('enrolChild')} onPress={() => setIsPickerOpen(true)} />}
        {isOpen && group.enrolledCount < group.capacity && (
          <ListRow
            icon={Plus}
            title={t('addNewChild')}
            onPress={() => openScreen('AddChild', { groupId: group.id })}
          />
        )}
      </List>
      {isPickerOpen && (
        <ChildPickerDialog
          title={t('enrolChild')}
          onSelect={(child) => setSelectedChildId(child.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {selectedChildId !== null && (
        <PlacementDialog childId={selectedChildId} group={group} onClose={() => setSelectedChildId(null)} />
      )}
    </Section>
  );
}
