import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { FilterBar } from '../../../ui/controls/FilterBar';
import { FilterSelect } from '../../../ui/controls/FilterSelect';
import { useGroupOptions } from '../../groups/useGroupOptions';
import { listRoomOptions } from '../roomOptions';

export type TimetableFilter = Partial<Record<'locationId' | 'roomId' | 'teacherId' | 'groupId', string>>;

interface TimetableFiltersProps {
  filter: TimetableFilter;
  /** Receives the changed keys only. */
  onChange: (change: TimetableFilter) => void;
}

export function TimetableFilters({ filter, onChange }: TimetableFiltersProps): ReactElement {
  const common = useCommonMessages();
  const { data: locations = [] } = useApiQuery('listLocations', {});
  const { data: teachers = [] } = useApiQuery('listTeachers', {});
  const groupOptions = useGroupOptions();
  const { locationId = null, roomId = null, teacherId = null, groupId = null } = filter;
  return (
    <FilterBar>
      <FilterSelect
        label={common('group')}
        options={groupOptions}
        value={groupId}
        onChange={(id) => onChange({ groupId: id ?? undefined })}
      />
      <FilterSelect
        label={common('teacher')}
        options={teachers.map(({ id, name }) => ({ value: id, label: name }))}
        value={teacherId}
        onChange={(id) => onChange({ teacherId: id ?? undefined })}
      />
      <FilterSelect
        label={common('location')}
        options={locations.map(({ id, name }) => ({ value: id, label: name }))}
        value={locationId}
        onChange={(id) => onChange({ locationId: id ?? undefined, roomId: undefined })}
      />
      <FilterSelect
        label={common('room')}
        options={listRoomOptions(locations.filter(({ id }) => !locationId || id === locationId))}
        value={roomId}
        onChange={(id) => onChange({ roomId: id ?? undefined })}
      />
    </FilterBar>
  );
}
