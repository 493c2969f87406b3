import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Page, PagedQuery } from '../../hooks/usePagedQuery';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/metrics';
import { FailureNotice } from '../feedback/Notice';
import { QueryView } from '../feedback/QueryView';
import { Spinner } from '../feedback/Spinner';

interface PagedListProps<Data extends Page> {
  query: PagedQuery<Data>;
  renderItem: (item: Data['items'][number]) => ReactElement;
  /** The height of one item, for the skeleton. */
  itemHeight: number;
  empty: ReactNode;
  header?: ReactNode;
}

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A list with its loading, failed and empty states, paging and pull to refresh. */
export function PagedList<Data extends Page>({
  query,
  renderItem,
  itemHeight,
  empty,
  header,
}: PagedListProps<Data>): ReactNode {
  const refreshControl = useRefreshControl(query.refetch);
  const { nextPageFailure, hasMore, loadNextPage } = query;

  return (
    <FlashList
      data={query.data?.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <View style={styles.gutter}>{renderItem(item)}</View>
      )}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        header ? (
          <View style={[styles.gutter, styles.header]}>{header}</View>
        ) : null
      }
      ListEmptyComponent={
        <View style={styles.placeholder}>
          <QueryView
            query={query}
            skeletonHeights={[itemHeight, itemHeight, itemHeight]}
          >
            {() => empty}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        <View style={[styles.gutter, styles.footer]}>
          <FailureNotice failure={nextPageFailure} onRetry={loadNextPage} />
          {hasMore && !nextPageFailure && <Spinner label="Loading more" />}
        </View>
      }
      onEndReached={nextPageFailure ? undefined : loadNextPage}
      // Otherwise a new first item arrives above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 16, paddingBottom: 24 },
  gutter: { paddingHorizontal: spacing.screen },
  header: { gap: 16, paddingBottom: 12 },
  // Cancels the skeleton's own top padding.
  placeholder: { marginTop: -16 },
  separator: { height: 12 },
  footer: { paddingTop: 16 },
});
