import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { hasErrorCode } from '../../api/apiError';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useErrorText } from '../../i18n/useErrorText';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { EmptyState, type EmptyStateProps } from './EmptyState';

export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & {
  refetch: () => unknown;
};

export function LoadingState(): ReactElement {
  const common = useCommonMessages();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={common('loading')}
      size="large"
      color={colors.accent}
      style={{ padding: spacing.xxxl }}
    />
  );
}

/** Cached data stays visible after a failed refetch, unless the server says that it is gone. */
export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return hasErrorCode(error, 'not_found', 'forbidden') ? undefined : data;
}

/** The loading, offline or error state of a query that has no visible data. */
export function QueryStatus({ query }: { query: QueryState<unknown> }): ReactElement {
  const common = useCommonMessages();
  const getErrorText = useErrorText();
  if (query.isPaused || hasErrorCode(query.error, 'offline')) {
    return <EmptyState icon={WifiOff} title={common('offline')} message={common('offlineHint')} />;
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CircleAlert}
        title={getErrorText(query.error)}
        action={{ label: common('retry'), onPress: () => query.refetch() }}
      />
    );
  }
  return <LoadingState />;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its status. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const data = getVisibleData(query);
  return data === undefined ? <QueryStatus query={query} /> : children(data);
}

/** The content of a list without rows: the status of `query` or, once it has data, an EmptyState. */
export function QueryEmptyState({
  query,
  ...props
}: EmptyStateProps & { query: QueryState<unknown> }): ReactElement {
  return <QueryView query={query}>{() => <EmptyState {...props} />}</QueryView>;
}
