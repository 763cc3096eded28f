import { Fragment, useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { useSpreadsheetsMessages } from './messages';
import { RowListDialog, type RowListProps } from './RowListDialog';

const INLINE_ROW_COUNT = 5;

interface RowListSectionProps<Item> extends RowListProps<Item> {
  description?: string;
  /** Set when the server sent only the first `items`. */
  totalCount?: number;
}

/** Shows the first rows of a preview's list, and the rest in a dialog. It is hidden when empty. */
export function RowListSection<Item>({
  description,
  totalCount,
  ...listProps
}: RowListSectionProps<Item>): ReactElement | null {
  const t = useSpreadsheetsMessages();
  const [isOpen, setIsOpen] = useState(false);
  const { title, items, renderRow } = listProps;
  const counts = { shownCount: items.length, totalCount: totalCount ?? items.length };
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={title} description={description}>
      <List>
        {items.slice(0, INLINE_ROW_COUNT).map((item, index) => (
          <Fragment key={index}>{renderRow(item)}</Fragment>
        ))}
        {items.length > INLINE_ROW_COUNT && (
          <Button
            variant="plain"
            label={t(counts.totalCount > counts.shownCount ? 'showFirst' : 'showAll', counts)}
            onPress={() => setIsOpen(true)}
          />
        )}
      </List>
      {isOpen && <RowListDialog {...listProps} onClose={() => setIsOpen(false)} />}
    </Section>
  );
}
