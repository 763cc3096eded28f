import type { Page } from '@attendance/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useCommonMessages } from '../../i18n/commonMessages';
import { Button } from '../Button';
import { Stack } from '../layout/Stack';
import { useScrollProps } from '../screen/useScrollProps';
import type { EmptyStateProps } from '../state/EmptyState';
import { getVisibleData, QueryEmptyState } from '../state/QueryView';
import { spacing } from '../theme/tokens';
import { ListCell } from './List';

interface RowProps<Item> {
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Scrolls with the rows. */
  header?: ReactNode;
}

interface VirtualListProps<Item> extends RowProps<Item> {
  items: readonly Item[];
  emptyContent?: ReactElement;
  footer?: ReactElement | null;
  onEndReached?: () => void;
  /** How many screens of rows stay mounted, the visible one included. */
  windowSize?: number;
}

/** A virtualized list. It is its own scroll view, so its Screen or Dialog sets `scrolls={false}`. */
export function VirtualList<Item>({
  items,
  getKey,
  renderRow,
  header,
  emptyContent,
  footer,
  onEndReached,
  windowSize = 7,
}: VirtualListProps<Item>): ReactElement {
  const scrollProps = useScrollProps();
  return (
    <FlatList
      {...scrollProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListCell>
      )}
      ListHeaderComponent={header ? <Stack style={{ marginBottom: spacing.md }}>{header}</Stack> : null}
      ListEmptyComponent={emptyContent}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      initialNumToRender={14}
      windowSize={windowSize}
    />
  );
}

interface PagedListProps<Item> extends RowProps<Item> {
  query: UseInfiniteQueryResult<Page<Item>>;
  empty: EmptyStateProps;
}

/** A VirtualList over `useApiPagedQuery`, which loads the next page near the end. */
export function PagedList<Item>({ query, empty, ...rowProps }: PagedListProps<Item>): ReactElement {
  const common = useCommonMessages();

  async function loadNextPage(): Promise<void> {
    if (query.hasNextPage) {
      await query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <VirtualList
      {...rowProps}
      items={getVisibleData(query)?.items ?? []}
      emptyContent={<QueryEmptyState query={query} {...empty} />}
      footer={
        query.hasNextPage ? (
          <Button variant="plain" label={common('showMore')} onPress={loadNextPage} />
        ) : null
      }
      onEndReached={() => void loadNextPage()}
    />
  );
}
