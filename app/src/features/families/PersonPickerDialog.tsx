import type { Page } from '@attendance/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useCommonMessages } from '../../i18n/commonMessages';
import { Avatar } from '../../ui/Avatar';
import { SearchInput } from '../../ui/controls/SearchInput';
import { ListRow } from '../../ui/list/ListRow';
import { PagedList } from '../../ui/list/VirtualList';
import { Dialog } from '../../ui/overlay/Dialog';
import { useFamiliesMessages } from './messages';

export interface Person {
  id: string;
  name: string;
}

export interface PickerDialogProps<Item> {
  title: string;
  /** Called after `onClose`. If it returns a promise, a rejection appears as a toast. */
  onSelect: (item: Item) => unknown;
  onClose: () => void;
}

interface PersonPickerDialogProps<Item> extends PickerDialogProps<Item> {
  query: UseInfiniteQueryResult<Page<Item>>;
  onSearch: (search: string) => void;
  getDescription: (item: Item) => string;
}

export function PersonPickerDialog<Item extends Person>({
  title,
  query,
  onSearch,
  getDescription,
  onSelect,
  onClose,
}: PersonPickerDialogProps<Item>): ReactElement {
  const t = useFamiliesMessages();
  const common = useCommonMessages();

  function selectPerson(person: Item): unknown {
    onClose();
    return onSelect(person);
  }

  return (
    <Dialog title={title} scrolls={false} onClose={onClose}>
      <PagedList
        query={query}
        header={<SearchInput label={t('searchPeople')} onSearch={onSearch} />}
        getKey={(person) => person.id}
        renderRow={(person) => (
          <ListRow
            leading={<Avatar name={person.name} />}
            title={person.name}
            subtitle={getDescription(person)}
            onPress={() => selectPerson(person)}
          />
        )}
        empty={{ icon: SearchX, title: common('noResults') }}
      />
    </Dialog>
  );
}
