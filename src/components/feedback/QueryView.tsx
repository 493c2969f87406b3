import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Query } from '../../hooks/queries/useQuery';
import { spacing } from '../../theme/metrics';
import { LoadFailure } from './LoadFailure';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: Query<Data>;
  /** The heights of the content's main blocks. */
  skeletonHeights: number[];
  /** For a part of a screen or a sheet, which has its own padding. */
  inline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data when there is any, and otherwise its failure or a skeleton. */
export function QueryView<Data>({
  query,
  skeletonHeights,
  inline,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { data, failure, isFetching } = query;
  if (data !== undefined) return children(data);

  if (!failure || isFetching) {
    return (
      <View style={!inline && styles.skeleton}>
        <Skeleton heights={skeletonHeights} />
      </View>
    );
  }

  return (
    <LoadFailure
      failure={failure}
      inline={inline}
      onRetry={() => void query.refetch()}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: {
    paddingHorizontal: spacing.screen,
    paddingTop: 16,
    overflow: 'hidden',
    flexShrink: 1,
  },
});
