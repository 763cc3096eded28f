import type { ReactElement } from 'react';
import { QueryStatus, type QueryState } from '../state/QueryView';
import { Screen } from './Screen';

interface QueryStatusScreenProps {
  title: string;
  query: QueryState<unknown>;
}

/** Replaces a screen whose header, footer or form needs the data of `query`, until that data arrives. */
export function QueryStatusScreen({ title, query }: QueryStatusScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <QueryStatus query={query} />
    </Screen>
  );
}
