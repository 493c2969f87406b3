import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Page, PagedQuery } from '../../hooks/queries/usePagedQuery';
import { useRefreshControl } from '../../hooks/queries/useRefreshControl';
import { t } from '../../i18n/i18n';
import { spacing } from '../../theme/metrics';
import { FailureNotice } from '../feedback/Notice';
import { QueryView } from '../feedback/QueryView';
import { Spinner } from '../feedback/Spinner';

const MOUNTED_WINDOW_COUNT = 5;

interface PagedListProps<Data extends Page> {
  query: PagedQuery<Data>;
  renderItem: (item: Data['items'][number]) => ReactElement;
  /** The height of one item, for the skeleton and the first render. */
  itemHeight: number;
  empty: ReactNode;
  header?: ReactNode;
}

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

/**
 * A list with its loading, failed and empty states, paging and pull to refresh. It is
 * not a FlashList, which up to 2.3 can throw "index out of bounds" when `data` shrinks.
 */
export function PagedList<Data extends Page>({
  query,
  renderItem,
  itemHeight,
  empty,
  header,
}: PagedListProps<Data>): ReactNode {
  const refreshControl = useRefreshControl(query.refetch);
  const { height: windowHeight } = useWindowDimensions();
  const { nextPageFailure, hasMore, loadNextPage } = query;

  return (
    <FlatList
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
          {hasMore && !nextPageFailure && (
            <Spinner label={t('common.loadingMore')} />
          )}
        </View>
      }
      onEndReached={nextPageFailure ? undefined : loadNextPage}
      onEndReachedThreshold={0.5}
      // A mounted row downloads its image, so few are mounted beyond the window.
      initialNumToRender={Math.ceil(windowHeight / itemHeight)}
      windowSize={MOUNTED_WINDOW_COUNT}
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
