import type { ApiRequest } from './baseApi';
import { api, type ResourceTag } from './generatedApi';

interface EndpointDefinition {
  query: (args: unknown) => ApiRequest;
  providesTags: ResourceTag[];
}

/** `enhanceEndpoints` is RTK Query's public access to an endpoint's definition. */
export function getEndpointDefinition(
  endpointName: string,
): EndpointDefinition {
  let endpointDefinition: EndpointDefinition | undefined;
  api.enhanceEndpoints({
    endpoints: {
      [endpointName]: (definition?: EndpointDefinition) => {
        endpointDefinition = definition;
      },
    },
  });
  if (endpointDefinition) return endpointDefinition;
  throw new Error(
    `getEndpointDefinition: unknown endpointName ${endpointName}`,
  );
}
