import type { ComponentType, ReactElement } from 'react';
import { Dialog } from '../../ui/overlay/Dialog';
import type { SearchListProps } from './PersonSearchList';

export interface PickerDialogProps<Item> extends SearchListProps<Item> {
  title: string;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

interface PersonPickerDialogProps<Item> extends PickerDialogProps<Item> {
  SearchList: ComponentType<SearchListProps<Item>>;
}

export function PersonPickerDialog<Item>({
  title,
  SearchList,
  onSelect,
  onClose,
}: PersonPickerDialogProps<Item>): ReactElement {
  function selectPerson(person: Item): unknown {
    onClose();
    return onSelect(person);
  }

  return (
    <Dialog title={title} scrolls={false} onClose={onClose}>
      <SearchList onSelect={selectPerson} />
    </Dialog>
  );
}
