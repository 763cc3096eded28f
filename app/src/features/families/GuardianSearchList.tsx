import type { GuardianSummary } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery } from '../../api/useApiQuery';
import { joinDetails } from '../../i18n/useFormatters';
import { useFamiliesMessages } from './messages';
import { PersonSearchList, type SearchListProps } from './PersonSearchList';

export function GuardianSearchList({ onSelect }: SearchListProps<GuardianSummary>): ReactElement {
  const t = useFamiliesMessages();
  const [search, setSearch] = useState('');
  const query = useApiPagedQuery('searchGuardians', { search });
  return (
    <PersonSearchList
      query={query}
      search={search}
      onSearch={setSearch}
      onSelect={onSelect}
      getDescription={({ childNames, email }) => childNames.join(', ') || joinDetails(t('noChildren'), email)}
    />
  );
}
