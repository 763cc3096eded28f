import type { ChildSearchResult } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery } from '../../api/useApiQuery';
import { joinDetails } from '../../i18n/useFormatters';
import { PersonPickerDialog, type PickerDialogProps } from './PersonPickerDialog';

export function ChildPickerDialog(props: PickerDialogProps<ChildSearchResult>): ReactElement {
  const [search, setSearch] = useState('');
  const query = useApiPagedQuery('searchChildren', { search });
  return (
    <PersonPickerDialog
      {...props}
      query={query}
      onSearch={setSearch}
      getDescription={(child) => joinDetails(child.guardianName, ...child.groupNames)}
    />
  );
}
