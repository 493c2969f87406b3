import type { ReactNode } from 'react';
import type { Query } from '../../hooks/queries/useQuery';
import { QueryView } from '../feedback/QueryView';
import { Header } from './Header';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  query: Query<Data>;
  title: string;
  onBack: () => void;
  skeletonHeights: number[];
  /** Renders the whole screen, once there is data. */
  children: (data: Data) => ReactNode;
}

/**
 * Renders the loading and failure states of a screen whose header, footer or form needs
 * `query.data`.
 */
export function QueryScreen<Data>({
  query,
  title,
  onBack,
  skeletonHeights,
  children,
}: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<Header title={title} onBack={onBack} />}>
      <QueryView query={query} skeletonHeights={skeletonHeights}>
        {children}
      </QueryView>
    </Screen>
  );
}
