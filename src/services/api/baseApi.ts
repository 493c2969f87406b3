import { createAction } from '@reduxjs/toolkit';
import {
  createApi,
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
} from '@reduxjs/toolkit/query/react';
import { fetchBufferedResponse } from './fetchBufferedResponse';
import { toRequestFailure, type RequestFailure } from './requestFailure';
import { i18n, t } from '../../i18n/i18n';

const REQUEST_TIMEOUT_MS = 20_000;
const FRESHNESS_SECONDS = 30;

export const sessionRejected = createAction<{ isErased: boolean }>(
  'server/sessionRejected',
);
export const permissionRejected = createAction('server/permissionRejected');
export const serverUnreachable = createAction('server/unreachable');
export const serverResponded = createAction<{ clockOffsetMs?: number }>(
  'server/responded',
);

export interface ApiSettings {
  apiBaseUrl: string;
}

export type BaseQuery = BaseQueryFn<FetchArgs, unknown, RequestFailure>;

export function buildAuthHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** The server reads a list of objects, such as a quote's `children`, as JSON. */
function serializeParameters(parameters: Record<string, unknown>): string {
  const entries = Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]);
  return new URLSearchParams(entries).toString();
}

const baseQuery: BaseQuery = async (request, queryApi) => {
  const { dispatch, getState, extra } = queryApi;
  const getToken = (): string | null =>
    (getState() as { session: { token: string | null } }).session.token;

  const token = getToken();
  const sendRequest = fetchBaseQuery({
    baseUrl: (extra as ApiSettings).apiBaseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    fetchFn: fetchBufferedResponse,
    paramsSerializer: serializeParameters,
  });
  const { data, error, meta } = await sendRequest(
    {
      ...request,
      headers: {
        ...request.headers,
        'Accept-Language': i18n.language,
        ...buildAuthHeaders(token),
      },
    },
    queryApi,
    {},
  );

  const failure = error && toRequestFailure(error);
  const serverTime = meta?.response?.headers.get('Server-Time');
  if (failure?.code !== 'unreachable') {
    dispatch(
      serverResponded({
        clockOffsetMs: serverTime
          ? Date.parse(serverTime) - Date.now()
          : undefined,
      }),
    );
  } else if (!queryApi.signal.aborted) {
    dispatch(serverUnreachable());
  }
  // A late response to an ended session must not reach, or end, the next one.
  if (token && token !== getToken())
    return {
      error: { code: 'unauthorized', message: t('failures.sessionEnded') },
    };
  if (token && error?.status === 401)
    dispatch(sessionRejected({ isErased: failure?.code === 'account_erased' }));
  // Without the socket, a rejected request is the first sign of a demotion.
  if (failure?.code === 'manager_required') dispatch(permissionRejected());

  return failure ? { error: failure } : { data };
};

/** generatedApi.ts adds the endpoints. */
export const baseApi = createApi({
  baseQuery,
  refetchOnMountOrArgChange: FRESHNESS_SECONDS,
  // By default, one slow request would delay every live update.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
