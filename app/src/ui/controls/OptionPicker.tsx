import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useCommonMessages } from '../../i18n/commonMessages';
import { Button } from '../Button';
import { List } from '../list/List';
import { VirtualList } from '../list/VirtualList';
import { Dialog } from '../overlay/Dialog';
import { EmptyState } from '../state/EmptyState';
import { CheckRow } from './CheckRow';
import { matchesSearch } from './matchesSearch';
import type { Option } from './option';
import { SearchInput } from './SearchInput';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

interface OptionPickerProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  isMultiple?: boolean;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionPicker<Value>({
  title,
  options,
  selectedValues,
  isMultiple,
  onSelect,
  onClose,
}: OptionPickerProps<Value>): ReactElement {
  const common = useCommonMessages();
  const [search, setSearch] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const emptyContent = <EmptyState icon={SearchX} title={common('noResults')} />;

  function selectValue(value: Value): void {
    onSelect(value);
    if (!isMultiple) {
      onClose();
    }
  }

  function renderOption({ value, label, description }: Option<Value>): ReactElement {
    return (
      <CheckRow
        key={String(value)}
        role={isMultiple ? 'checkbox' : 'radio'}
        label={label}
        description={description}
        isChecked={selectedValues.includes(value)}
        onChange={() => selectValue(value)}
      />
    );
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      scrolls={!isSearchable}
      footer={isMultiple && <Button variant="filled" label={common('done')} onPress={onClose} />}
    >
      {options.length === 0 && emptyContent}
      {isSearchable ? (
        <VirtualList
          header={<SearchInput label={common('search')} onSearch={setSearch} />}
          items={options.filter((option) => matchesSearch(search, option.label))}
          getKey={(option) => String(option.value)}
          renderRow={renderOption}
          emptyContent={emptyContent}
        />
      ) : (
        <List>{options.map(renderOption)}</List>
      )}
    </Dialog>
  );
}
