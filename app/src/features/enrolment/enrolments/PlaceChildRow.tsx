import type { GroupSummary } from '@attendance/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { OptionPicker } from '../../../ui/controls/OptionPicker';
import { ListRow } from '../../../ui/list/ListRow';
import { useGroupOptions } from '../../groups/useGroupOptions';
import { useEnrolmentMessages } from '../messages';
import { PlacementDialog } from './PlacementDialog';

interface PlaceChildRowProps {
  childId: string;
  excludedGroupIds: string[];
}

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
