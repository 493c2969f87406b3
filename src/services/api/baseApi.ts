import { createAction } from '@reduxjs/toolkit';
import {
  createApi,
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
} from '@reduxjs/toolkit/query/react';
import { t } from '../../i18n/i18n';
import type { ReadLoader } from './readLoader';
import type { RequestFailure } from './requestFailure';
import {
  NOT_MODIFIED_STATUS,
  sendRequest,
  type ApiSettings,
} from './sendRequest';

const FRESHNESS_SECONDS = 30;

export const sessionRejected = createAction<{ isErased: boolean }>(
  'server/sessionRejected',
);
export const permissionRejected = createAction('server/permissionRejected');
export const serverUnreachable = createAction('server/unreachable');
export const serverResponded = createAction<{ clockOffsetMs?: number }>(
  'server/responded',
);

/** Where the store keeps a response of the offline set. */
export interface CachedLocation {
  scope: string;
  key: string;
}

interface CacheableResponse {
  data: unknown;
  etag?: string;
}

export const responseReceived = createAction<
  CacheableResponse & { location: CachedLocation; savedAt: number }
>('server/responseReceived');
export const recordNotFound = createAction<{ location: CachedLocation }>(
  'server/recordNotFound',
);

export interface ApiRequest extends FetchArgs {
  location?: CachedLocation;
  /** No screen waits for the response. */
  isBackground?: boolean;
}

export interface ApiDependencies extends ApiSettings {
  readLoader: ReadLoader;
}

export type BaseQuery = BaseQueryFn<ApiRequest, unknown, RequestFailure>;

function getToken({ getState }: BaseQueryApi): string | null {
  return (getState() as { session: { token: string | null } }).session.token;
}

function getCachedResponse(
  { getState }: BaseQueryApi,
  { scope, key }: CachedLocation,
): CacheableResponse | undefined {
  const state = getState() as Record<string, Record<string, CacheableResponse>>;
  return state[scope]?.[key];
}

const baseQuery: BaseQuery = async (request, queryApi) => {
  const { location, isBackground } = request;
  const { dispatch, extra, signal } = queryApi;
  const token = getToken(queryApi);
  const cached = location && getCachedResponse(queryApi, location);

  // A screen that has nothing to show yet does not wait for the reads of a batch.
  const httpRequest = { ...request, token, etag: cached?.etag, queryApi };
  const result = await (cached || isBackground
    ? (extra as ApiDependencies).readLoader.load(httpRequest)
    : sendRequest(httpRequest));

  const { status, failure, clockOffsetMs } = result;
  if (failure?.code !== 'unreachable')
    dispatch(serverResponded({ clockOffsetMs }));
  else if (!signal.aborted) dispatch(serverUnreachable());
  // A late response to an ended session must not reach, or end, the next one.
  if (token && token !== getToken(queryApi))
    return {
      error: { code: 'unauthorized', message: t('failures.sessionEnded') },
    };
  if (token && status === 401)
    dispatch(sessionRejected({ isErased: failure?.code === 'account_erased' }));
  // Without the socket, a rejected request is the first sign of a demotion.
  if (failure?.code === 'manager_required') dispatch(permissionRejected());
  if (location && failure?.code === 'not_found')
    dispatch(recordNotFound({ location }));
  if (failure) return { error: failure };

  const { data, etag } =
    cached && status === NOT_MODIFIED_STATUS ? cached : result;
  if (location)
    dispatch(responseReceived({ location, data, etag, savedAt: Date.now() }));
  return { data };
};

/** generatedApi.ts adds the endpoints. */
export const baseApi = createApi({
  baseQuery,
  refetchOnMountOrArgChange: FRESHNESS_SECONDS,
  // By default, one slow request would delay every live update.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
