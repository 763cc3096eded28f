import type { EnrolmentTerms, GroupSummary } from '@attendance/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useApiWrite } from '../../../api/useApiWrite';
import { Button } from '../../../ui/Button';
import { OptionPicker } from '../../../ui/controls/OptionPicker';
import { ListRow } from '../../../ui/list/ListRow';
import { Dialog } from '../../../ui/overlay/Dialog';
import { showToast } from '../../../ui/overlay/overlayStore';
import { Text } from '../../../ui/Text';
import { useGroupOptions } from '../../groups/useGroupOptions';
import { useEnrolmentMessages } from '../messages';
import { useOpenGroupsMessages } from '../openGroups/messages';
import { EnrolmentTermsDialog } from '../terms/EnrolmentTermsDialog';
import { useRequestEnrolment } from '../useRequestEnrolment';

interface PlacementDialogProps {
  childId: string;
  group: GroupSummary;
  onClose: () => void;
}

function PlacementDialog({ childId, group, onClose }: PlacementDialogProps): ReactElement {
  const t = useEnrolmentMessages();
  const groupsText = useOpenGroupsMessages();
  const write = useApiWrite();
  const requestEnrolment = useRequestEnrolment();
  const { id: groupId, name: groupName } = group;

  async function placeChild(terms: EnrolmentTerms): Promise<void> {
    await write('placeChild', { childId, groupId, ...terms });
    showToast(t('enrolled', { groupName }));
  }

  async function joinWaitingList(): Promise<void> {
    await requestEnrolment(childId, groupId);
    onClose();
  }

  if (group.enrolledCount >= group.capacity) {
    return (
      <Dialog
        title={t('groupFullTitle', { groupName })}
        onClose={onClose}
        footer={<Button variant="filled" label={groupsText('joinWaitingList')} onPress={joinWaitingList} />}
      >
        <Text>{t('groupFullMessage')}</Text>
      </Dialog>
    );
  }
  return (
    <EnrolmentTermsDialog
      title={groupName}
      submitLabel={t('enrol')}
      applicant={{ childId, groupId, discountPercent: null, discountAmount: null }}
      aheadCount={group.waitingCount}
      freeCount={group.capacity - group.enrolledCount}
      onSubmit={placeChild}
      onClose={onClose}
    />
  );
}

interface PlaceChildRowProps {
  childId: string;
  excludedGroupIds: string[];
}

/** Lets the admin enrol a child without a request, or put the child on the waiting list of a full group. */
export function PlaceChildRow({ childId, excludedGroupIds }: PlaceChildRowProps): ReactElement {
  const t = useEnrolmentMessages();
  const { data: groups = [] } = useApiQuery('listGroups', {});
  const options = useGroupOptions().filter(({ value }) => !excludedGroupIds.includes(value));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [group, setGroup] = useState<GroupSummary>();
  return (
    <>
      <ListRow icon={Plus} title={t('enrolInGroup')} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <OptionPicker
          title={t('chooseGroup')}
          options={options}
          selectedValues={[]}
          onSelect={(groupId) => setGroup(groups.find(({ id }) => id === groupId))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {group && <PlacementDialog childId={childId} group={group} onClose={() => setGroup(undefined)} />}
    </>
  );
}
