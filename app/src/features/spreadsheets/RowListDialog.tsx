import type { ReactElement } from 'react';
import { VirtualList } from '../../ui/list/VirtualList';
import { Dialog } from '../../ui/overlay/Dialog';

export interface RowListProps<Item> {
  title: string;
  items: Item[];
  renderRow: (item: Item) => ReactElement;
}

export function RowListDialog<Item>({
  title,
  items,
  renderRow,
  onClose,
}: RowListProps<Item> & { onClose: () => void }): ReactElement {
  return (
    <Dialog title={title} scrolls={false} onClose={onClose}>
      <VirtualList
        items={items.map((item, index) => ({ item, key: String(index) }))}
        getKey={({ key }) => key}
        renderRow={({ item }) => renderRow(item)}
      />
    </Dialog>
  );
}
