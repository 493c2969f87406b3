import type { PagedQuery } from './usePagedQuery';
import type { Query } from './useQuery';

/** Adapts a response that arrives whole to `PagedList`. */
export function toSinglePageQuery<Data, Item extends { id: string }>(
  query: Query<Data>,
  listItems: (data: Data) => Item[],
): PagedQuery<{ items: Item[]; nextCursor: null }> {
  return {
    ...query,
    data:
      query.data === undefined
        ? undefined
        : { items: listItems(query.data), nextCursor: null },
    hasMore: false,
    nextPageFailure: undefined,
    loadNextPage: () => undefined,
  };
}
