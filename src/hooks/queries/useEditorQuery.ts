import { useState } from 'react';
import {
  useQuery,
  type Query,
  type QueryEndpoint,
  type skipToken,
} from './useQuery';

/**
 * A `useQuery` for the record that fills a form once. It withholds the phone's offline
 * copy, and a cached response whose refetch is running, as it is just after a save.
 */
export function useEditorQuery<Args, Data>(
  endpoint: QueryEndpoint<Args, Data>,
  args: NoInfer<Args> | typeof skipToken,
): Query<Data> {
  const query = useQuery(endpoint, args);
  const [hasSettled, setHasSettled] = useState(false);
  if (!hasSettled && query.fetchedAt !== undefined && !query.isFetching)
    setHasSettled(true);
  return hasSettled ? query : { ...query, data: undefined };
}
