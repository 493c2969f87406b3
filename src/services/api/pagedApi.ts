import type { FetchArgs } from '@reduxjs/toolkit/query';
import { api, type ResourceTag } from './generatedApi';

export interface Page {
  items: { id: string }[];
  nextCursor: string | null;
}

/** A generated list endpoint and its arguments, without the cursor. */
export interface ListRequest {
  endpointName: string;
  args: object;
}

interface ListDefinition {
  query: (args: object) => FetchArgs;
  providesTags: ResourceTag[];
}

/** `enhanceEndpoints` is RTK Query's public access to an endpoint's definition. */
function getListDefinition(endpointName: string): ListDefinition {
  let listDefinition: ListDefinition | undefined;
  api.enhanceEndpoints({
    endpoints: {
      [endpointName]: (definition?: ListDefinition) => {
        listDefinition = definition;
      },
    },
  });
  if (listDefinition) return listDefinition;
  throw new Error(`getListDefinition: unknown endpointName ${endpointName}`);
}

export function buildPageArgs(args: object, cursor: string | null): object {
  return { ...args, cursor: cursor ?? undefined };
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
        getListDefinition(endpointName).query(buildPageArgs(args, pageParam)),
      providesTags: (_result, _error, { endpointName }) =>
        getListDefinition(endpointName).providesTags,
    }),
  }),
});
