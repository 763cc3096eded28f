import type { ChildSearchResult } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery } from '../../api/useApiQuery';
import { joinDetails } from '../../i18n/useFormatters';
import { PersonPickerDialog, type PickerDialogProps } from './PersonPickerDialog';
import { PersonSearchList, type SearchListProps } from './PersonSearchList';

function ChildSearchList({ onSelect }: SearchListProps<ChildSearchResult>): ReactElement {
  const [search, setSearch] = useState('');
  const query = useApiPagedQuery('searchChildren', { search });
  return (
    <PersonSearchList
      query={query}
      search={search}
      onSearch={setSearch}
      onSelect={onSelect}
      getDescription={(child) => joinDetails(child.guardianName, ...child.groupNames)}
    />
  );
}

export function ChildPickerDialog(props: PickerDialogProps<ChildSearchResult>): ReactElement {
  return <PersonPickerDialog {...props} SearchList={ChildSearchList} />;
}
