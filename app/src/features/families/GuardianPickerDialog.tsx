import type { GuardianSummary } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery } from '../../api/useApiQuery';
import { useFamiliesMessages } from './messages';
import { PersonPickerDialog, type PickerDialogProps } from './PersonPickerDialog';

export function GuardianPickerDialog(props: PickerDialogProps<GuardianSummary>): ReactElement {
  const t = useFamiliesMessages();
  const [search, setSearch] = useState('');
  const query = useApiPagedQuery('searchGuardians', { search });
  return (
    <PersonPickerDialog
      {...props}
      query={query}
      onSearch={setSearch}
      getDescription={(guardian) => guardian.childNames.join(', ') || t('noChildren')}
    />
  );
}
