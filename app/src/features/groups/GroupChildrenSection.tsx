import type { GroupDetail } from '@attendance/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useSchoolTime } from '../../session/useSchoolTime';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { PlacementDialog } from '../enrolment/enrolments/PlacementDialog';
import { ChildPickerDialog } from '../families/ChildPickerDialog';
import { useGroupsMessages } from './messages';
import { ParticipantRow } from './ParticipantRow';

const ROW_COUNT_STEP = 30;

export function GroupChildrenSection({ group }: { group: GroupDetail }): ReactElement {
  const t = useGroupsMessages();
  const common = useCommonMessages();
  const { openScreen } = useScreenNavigation();
  const today = useSchoolTime().date;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedChildId, setSelectedChildId] = useState<string | null>(null);
  const [rowCount, setRowCount] = useState(ROW_COUNT_STEP);
  const isOpen = group.isActive && (group.lastDate === null || group.lastDate >= today);
  return (
    <Section
      title={t('children')}
      description={group.participants.length === 0 ? t('noParticipants') : undefined}
    >
      <List>
        {group.participants.slice(0, rowCount).map((participant) => (
          <ParticipantRow
            key={participant.childId}
            participant={participant}
            today={today}
            details={participant.guardians[0]?.name}
            onPress={() => openScreen('ChildProfile', { childId: participant.childId })}
          />
        ))}
        {group.participants.length > rowCount && (
          <ListRow
            icon={ChevronDown}
            title={common('showMore')}
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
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
