import { getEndpointDefinition } from './endpointDefinitions';
import { api } from './generatedApi';

export interface Page {
  items: { id: string }[];
  nextCursor: string | null;
}

/** A generated list endpoint and its arguments, without the cursor. */
export interface ListRequest {
  endpointName: string;
  args: object;
}

/**
 * The generator writes no infinite queries. This one pages any generated list endpoint,
 * with that endpoint's own request and tags.
 */
export const pagedApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPages: build.infiniteQuery<Page, ListRequest, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      query: ({ queryArg: { endpointName, args }, pageParam }) =>
        getEndpointDefinition(endpointName).query({
          ...args,
          cursor: pageParam ?? undefined,
        }),
      providesTags: (_result, _error, { endpointName }) =>
        getEndpointDefinition(endpointName).providesTags,
    }),
  }),
});
