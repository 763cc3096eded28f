import type { Page } from '@attendance/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useCommonMessages } from '../../i18n/commonMessages';
import { Avatar } from '../../ui/Avatar';
import { SearchInput } from '../../ui/controls/SearchInput';
import { ListRow } from '../../ui/list/ListRow';
import { PagedList } from '../../ui/list/VirtualList';
import { useFamiliesMessages } from './messages';

interface Person {
  id: string;
  name: string;
}

export interface SearchListProps<Item> {
  /** If this returns a promise, a rejection appears as a toast. */
  onSelect: (item: Item) => unknown;
}

interface PersonSearchListProps<Item> extends SearchListProps<Item> {
  query: UseInfiniteQueryResult<Page<Item>>;
  search: string;
  onSearch: (search: string) => void;
  getDescription: (item: Item) => string;
}

export function PersonSearchList<Item extends Person>({
  query,
  search,
  onSearch,
  getDescription,
  onSelect,
}: PersonSearchListProps<Item>): ReactElement {
  const t = useFamiliesMessages();
  const common = useCommonMessages();
  return (
    <PagedList
      query={query}
      header={<SearchInput label={t('searchPeople')} onSearch={onSearch} />}
      getKey={(person) => person.id}
      renderRow={(person) => (
        <ListRow
          leading={<Avatar name={person.name} />}
          title={person.name}
          subtitle={getDescription(person)}
          onPress={() => onSelect(person)}
        />
      )}
      empty={search ? { icon: SearchX, title: common('noResults') } : { icon: Users, title: t('noPeople') }}
    />
  );
}
